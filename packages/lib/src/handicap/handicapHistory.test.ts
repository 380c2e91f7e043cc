import { range } from "es-toolkit";
import fc from "fast-check";
import { expect, test } from "vitest";
import { buildHandicapCard, buildHandicapCards } from "../testing/buildHandicapCard";
import { computeHandicapHistory, selectHistoryCards } from "./handicapHistory";

test("marks the rounds that are averaged", () => {
  const { rounds } = computeHandicapHistory(buildHandicapCards([90, 82, 95, 84]));

  expect(rounds.map((round) => round.isCounted)).toEqual([false, true, false, true]);
});

test("records the index after each round", () => {
  const { rounds } = computeHandicapHistory(buildHandicapCards([90, 82, 95, 84]));

  expect(rounds.map((round) => round.resultingIndex)).toEqual([18, 10, 10, 11]);
});

test("lists the latest 20 rounds", () => {
  const { rounds } = computeHandicapHistory(buildHandicapCards(range(72, 97)));

  expect(rounds.map((round) => round.differential)).toEqual(range(5, 25));
});

test("stores the cards of at most 40 rounds", () => {
  expect(selectHistoryCards(buildHandicapCards(range(72, 132)))).toHaveLength(40);
});

test("computes the same history from the stored cards as from all of them", () => {
  const cardFields = fc.record({
    grossStrokes: fc.integer({ min: 70, max: 110 }),
    holeRange: fc.constantFrom("all", "front"),
  });
  fc.assert(
    fc.property(fc.array(cardFields, { minLength: 60, maxLength: 150 }), (fieldList) => {
      const cards = fieldList.map(({ grossStrokes, holeRange }, index) =>
        buildHandicapCard(grossStrokes, { holeRange, outingCreatedAt: index }),
      );

      expect(computeHandicapHistory(selectHistoryCards(cards))).toEqual(computeHandicapHistory(cards));
    }),
  );
});
