import { expect, test } from "vitest";
import type { Member } from "../schema/group";
import { buildEntry } from "../testing/buildDocuments";
import { repeatRoster } from "./repeatRoster";

function buildMember(id: string, mergedIntoMemberId: string | null = null): Member {
  return { id, groupId: "group", name: id, nameKey: id, userId: null, mergedIntoMemberId };
}

test("keeps the foursome and drops the earlier handicap and withdrawal", () => {
  const entry = buildEntry("ann", { foursome: 2, handicapIndex: 9, status: "withdrawn", isInMoney: false });

  expect(repeatRoster([entry], [buildMember("ann")])).toMatchObject([
    { foursome: 2, handicapIndex: null, isWithdrawn: false, isInMoney: true },
  ]);
});

test("follows a guest who was merged into another member", () => {
  const members = [buildMember("mike", "michael"), buildMember("michael")];

  expect(repeatRoster([buildEntry("mike")], members)).toMatchObject([{ name: "michael", memberId: "michael" }]);
});
