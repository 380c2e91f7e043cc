import { expect, test } from "vitest";
import type { Member } from "../schema/group";
import { resolveDraftMembers } from "./resolveDraftMembers";
import { createDraftPlayer, type RosterPlayer } from "./rosterPlayer";

const MEMBERS: Member[] = [
  { id: "maya", groupId: "group", name: "Maya", nameKey: "maya", userId: "caller", mergedIntoMemberId: null },
  { id: "michael", groupId: "group", name: "Michael", nameKey: "michael", userId: "user", mergedIntoMemberId: null },
  { id: "mike", groupId: "group", name: "Mike", nameKey: "mike", userId: null, mergedIntoMemberId: "michael" },
];

function resolvePlayer(fields: Partial<RosterPlayer>): RosterPlayer | undefined {
  const player = createDraftPlayer({ id: "player", name: "Player", foursome: 1, startHole: 1, ...fields });
  return resolveDraftMembers([player], MEMBERS, "caller")[0];
}

test("keeps a current member's id", () => {
  expect(resolvePlayer({ memberId: "michael" })).toMatchObject({ memberId: "michael", isCaller: false });
});

test("replaces the id of a merged guest", () => {
  expect(resolvePlayer({ memberId: "mike" })).toMatchObject({ memberId: "michael" });
});

test("clears an id of another group", () => {
  expect(resolvePlayer({ memberId: "other" })).toMatchObject({ memberId: null });
});

test("gives the caller their own member", () => {
  expect(resolvePlayer({ userId: "caller" })).toMatchObject({ memberId: "maya", isCaller: true });
});
