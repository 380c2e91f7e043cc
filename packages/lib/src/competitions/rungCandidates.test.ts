import { expect, test } from "vitest";
import { buildMemberIndex, buildRungs } from "../testing/buildCompetitions";
import { listRungCandidates } from "./rungCandidates";

test("orders members by outdoor handicap, with the unrated last", () => {
  const members = [...buildMemberIndex({ ann: {}, bob: {}, cal: {} }).values()];
  const handicaps = [
    { memberId: "ann", isSim: true, index: 1 },
    { memberId: "bob", isSim: false, index: 18 },
    { memberId: "cal", isSim: false, index: 4 },
  ];

  expect(listRungCandidates([], members, handicaps).map(({ name }) => name)).toEqual(["cal", "bob", "ann"]);
});

test("does not offer a member who holds a rung through a merged guest", () => {
  const members = [...buildMemberIndex({ guest: { mergedIntoMemberId: "ann" }, ann: {} }).values()];

  expect(listRungCandidates(buildRungs("guest"), members, []).map(({ memberId }) => memberId)).toEqual(["guest"]);
});
