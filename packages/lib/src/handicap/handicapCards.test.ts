import { expect, test } from "vitest";
import { createOutingResult } from "../outings/createOutingResult";
import type { Outing } from "../schema/outing";
import type { HandicapCard } from "../schema/personalHandicap";
import { PICKUP, type ScoreValue } from "../schema/score";
import { createRound } from "../scoring/round";
import { resolveScores } from "../sync/resolveScores";
import { buildEntry, buildOuting, buildScoreDocuments } from "../testing/buildDocuments";
import { PAR_FOUR_COURSE } from "../testing/buildRound";
import { collectHandicapCards } from "./handicapCards";

function buildBogeys(holeCount: number): number[] {
  return new Array<number>(holeCount).fill(5);
}

function collectCards(scores: readonly ScoreValue[], overrides: Partial<Outing> = {}): HandicapCard[] {
  const outing = buildOuting({ status: "finished", ...overrides });
  const entries = [buildEntry("ann", { playingHandicap: 18 })];
  const round = createRound(outing, entries, resolveScores(buildScoreDocuments("ann", scores)));
  return collectHandicapCards([createOutingResult(outing, entries, round)]).get("ann") ?? [];
}

test("rates an unrated course at par and slope 113", () => {
  expect(collectCards(buildBogeys(18))).toMatchObject([{ grossStrokes: 90, rating: 72, slope: 113 }]);
});

test("rates a nine at half the course rating", () => {
  const course = { ...PAR_FOUR_COURSE, rating: 71.3, slope: 125 };

  expect(collectCards(buildBogeys(9), { course, holeRange: "front" })).toMatchObject([{ rating: 35.65 }]);
});

test("rates an unrated nine at its own par", () => {
  const course = { ...PAR_FOUR_COURSE, pars: [3, ...PAR_FOUR_COURSE.pars.slice(1)] };

  expect(collectCards(buildBogeys(9), { course, holeRange: "front" })).toMatchObject([{ rating: 35 }]);
});

test("counts a pickup as net double bogey", () => {
  expect(collectCards([PICKUP, ...buildBogeys(17)])).toMatchObject([{ grossStrokes: 92 }]);
});

test("omits an incomplete round", () => {
  expect(collectCards(buildBogeys(17))).toEqual([]);
});

test("omits a scramble", () => {
  expect(collectCards(buildBogeys(18), { format: "scramble" })).toEqual([]);
});
