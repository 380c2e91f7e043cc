import { describe, expect, test } from "vitest";
import { buildFoursomes, buildRosterPlayer } from "../testing/buildRosterPlayers";
import {
  addCandidates,
  assignStartHoles,
  balanceFoursomes,
  groupFoursomes,
  movePlayer,
  swapPlayers,
} from "./foursomeArrangement";
import type { PlayerCandidate, RosterPlayer } from "./rosterPlayer";

const STROKE_PLAY = { format: "strokePlay", holeRange: "all" } as const;

function buildCandidate(name: string, overrides: Partial<PlayerCandidate> = {}): PlayerCandidate {
  return {
    id: `new-${name}`,
    name,
    memberId: null,
    userId: null,
    email: null,
    handicapIndex: null,
    foursome: null,
    ...overrides,
  };
}

function getSizes(players: readonly RosterPlayer[]): number[] {
  return groupFoursomes(players).map((foursome) => foursome.players.length);
}

function getStartHoles(players: readonly RosterPlayer[]): number[] {
  return groupFoursomes(players).map((foursome) => foursome.startHole);
}

describe("addCandidates", () => {
  test("fills each foursome to four before starting another", () => {
    const candidates = ["ann", "bob", "cal"].map((name) => buildCandidate(name));

    expect(getSizes(addCandidates(buildFoursomes(3, 3), candidates, STROKE_PLAY))).toEqual([4, 4, 1]);
  });

  test("updates a listed player instead of adding them again", () => {
    const candidates = [buildCandidate("ANN", { handicapIndex: 9.2, foursome: 2 })];

    expect(addCandidates([buildRosterPlayer("ann")], candidates, STROKE_PLAY)).toMatchObject([
      { id: "ann", handicapIndex: 9.2, foursome: 2 },
    ]);
  });

  test("keeps two members with one name apart", () => {
    const players = [buildRosterPlayer("ann", { memberId: "first" })];

    expect(addCandidates(players, [buildCandidate("ann", { memberId: "second" })], STROKE_PLAY)).toHaveLength(2);
  });

  test("does not overfill a requested scramble team", () => {
    const players = addCandidates(buildFoursomes(4), [buildCandidate("ann", { foursome: 1 })], {
      ...STROKE_PLAY,
      format: "scramble",
    });

    expect(getSizes(players)).toEqual([4, 1]);
  });

  test("starts a new foursome on a free hole in a shotgun", () => {
    const players = assignStartHoles(buildFoursomes(4, 4), "all", true);

    expect(getStartHoles(addCandidates(players, [buildCandidate("ann")], STROKE_PLAY))).toEqual([1, 2, 3]);
  });
});

test("a shotgun doubles up once every hole has a foursome", () => {
  const players = assignStartHoles(buildFoursomes(1, 1, 1, 1, 1, 1, 1, 1, 1, 1), "back", true);

  expect(getStartHoles(players)).toEqual([10, 11, 12, 13, 14, 15, 16, 17, 18, 10]);
});

test.each([
  { sizes: [4, 1], expected: [3, 2] },
  { sizes: [4, 4, 1], expected: [3, 3, 3] },
  { sizes: [4, 4, 4, 2], expected: [4, 4, 3, 3] },
  { sizes: [1, 3], expected: [4] },
])("balances foursomes of $sizes to $expected", ({ sizes, expected }) => {
  expect(getSizes(balanceFoursomes(buildFoursomes(...sizes), "all"))).toEqual(expected);
});

describe("changing foursome", () => {
  const ann = buildRosterPlayer("ann", { team: 1 });
  const bob = buildRosterPlayer("bob", { foursome: 2, startHole: 10, team: 4 });

  test("a moved player takes the starting hole and has no team", () => {
    expect(movePlayer([ann, bob], ann, 2, "all")[0]).toMatchObject({ foursome: 2, startHole: 10, team: null });
  });

  test("swapped players exchange foursomes, teams and turns in the tee order", () => {
    expect(swapPlayers([ann, bob], ann, bob)).toMatchObject([
      { id: "bob", foursome: 1, startHole: 1, team: 1 },
      { id: "ann", foursome: 2, startHole: 10, team: 4 },
    ]);
  });
});
