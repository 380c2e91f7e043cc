import { describe, expect, test } from "vitest";
import { buildHandicapCard, buildNineHoleCard } from "../testing/buildHandicapCard";
import { combineCards, computeDifferential } from "./handicapRounds";

describe("computeDifferential", () => {
  test("makes 95 on 67.3/111 a 28.2", () => {
    expect(computeDifferential([{ grossStrokes: 95, rating: 67.3, slope: 111 }])).toBe(28.2);
  });

  test("rounds the exact half of 86 on 67.7/122 up to 17.0", () => {
    expect(computeDifferential([{ grossStrokes: 86, rating: 67.7, slope: 122 }])).toBe(17);
  });

  test("is negative for a score below the rating", () => {
    expect(computeDifferential([{ grossStrokes: 69, rating: 71.2, slope: 130 }])).toBe(-1.9);
  });

  test("rates each of two nines against its own course", () => {
    const nines = [
      { grossStrokes: 42, rating: 35.65, slope: 125 },
      { grossStrokes: 44, rating: 36, slope: 113 },
    ];

    expect(computeDifferential(nines)).toBe(13.7);
  });
});

describe("combineCards", () => {
  const threeNines = [
    buildNineHoleCard(50, "2027-03-01"),
    buildNineHoleCard(40, "2027-01-01"),
    buildNineHoleCard(42, "2027-02-01"),
  ];

  test("pairs nines in date order", () => {
    expect(combineCards(threeNines).rounds).toMatchObject([{ differential: 10 }]);
  });

  test("leaves the latest of an odd number of nines unpaired", () => {
    expect(combineCards(threeNines).unpairedNine).toMatchObject({ grossStrokes: 50 });
  });

  test("dates a pair of nines by the second", () => {
    const cards = [...threeNines, buildHandicapCard(90, { date: "2027-01-15" })];

    expect(combineCards(cards).rounds.map((round) => round.date)).toEqual(["2027-01-15", "2027-02-01"]);
  });
});
