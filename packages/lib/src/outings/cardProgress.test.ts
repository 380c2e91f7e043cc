import { describe, expect, test } from "vitest";
import { buildRound, repeatScore } from "../testing/buildRound";
import { computeCardProgress, findRainIgnoredHoles } from "./cardProgress";

const FRONT_NINE = { holeRange: "front" } as const;

describe("computeCardProgress", () => {
  test("classifies each card", () => {
    const round = buildRound({ ann: repeatScore(4, 9), bob: [4], cal: [], dev: { isWithdrawn: true } }, FRONT_NINE);

    expect(computeCardProgress(round).map((card) => card.status)).toEqual([
      "complete",
      "incomplete",
      "notStarted",
      "withdrawn",
    ]);
  });

  test("counts a pickup as a score", () => {
    const round = buildRound({ ann: [4, null, "X", 4, 4, 4, 4, 4] }, FRONT_NINE);

    expect(computeCardProgress(round)).toMatchObject([{ missingHoles: [2, 9] }]);
  });

  test("gives a scramble team one card", () => {
    const round = buildRound({ ann: [4, 4], bob: [4] }, { format: "scramble" });

    expect(computeCardProgress(round)).toMatchObject([{ player: { name: "ann & bob" }, thru: 2 }]);
  });
});

describe("findRainIgnoredHoles", () => {
  test("ignores every hole that some player missed", () => {
    const round = buildRound({ ann: repeatScore(4, 7), bob: [null, ...repeatScore(4, 8)] }, FRONT_NINE);

    expect(findRainIgnoredHoles(round)).toEqual([1, 8, 9]);
  });

  test("disregards withdrawn players and players with no score", () => {
    const round = buildRound({ ann: repeatScore(4, 9), bob: { scores: [4], isWithdrawn: true }, cal: [] }, FRONT_NINE);

    expect(findRainIgnoredHoles(round)).toEqual([]);
  });
});
