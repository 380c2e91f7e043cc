import { assert, describe, expect, test } from "vitest";
import type { ScoreValue } from "../schema/score";
import type { CellFixture } from "../testing/buildCardReading";
import { buildReview, type ReviewFixture } from "../testing/buildReview";
import {
  answerQuestion,
  getOpenQuestions,
  getPostedDifferences,
  getScoresToPost,
  isReviewCell,
  keepPostedScores,
  type ReviewQuestion,
  type RowReview,
} from "./reviewCard";
import { describeProgress, describeQuestion, getQuestionTitle } from "./reviewText";
import { getScoreChoices } from "./scoreChoices";

/** Returns `holeCount` fives, except on the holes in `cellByHole`. */
function buildCells(cellByHole: Record<number, CellFixture> = {}, holeCount = 9): CellFixture[] {
  return Array.from({ length: holeCount }, (_, index) => {
    const cell = cellByHole[index + 1];
    return cell === undefined ? 5 : cell;
  });
}

function getReviewHoles(rows: RowReview[]): number[] {
  return rows.flatMap((row) => row.cells.filter((cell) => isReviewCell(row, cell)).map(({ hole }) => hole.number));
}

function getQuestionTitles(rows: RowReview[]): string[] {
  return getOpenQuestions(rows).map(getQuestionTitle);
}

function getFirstQuestion(ann: ReviewFixture): ReviewQuestion {
  const [question] = getOpenQuestions(buildReview({ ann }));
  assert(question, "the review has no open question");
  return question;
}

function answerFirstQuestion(ann: ReviewFixture, score: ScoreValue): RowReview[] {
  return buildReview({ ann: { ...ann, draft: answerQuestion(getFirstQuestion(ann), score) } });
}

test("a question distinguishes two players with one first name", () => {
  const rows = buildReview({
    "Sam Park": { cells: [{ strokes: 5, confidence: 0.6 }] },
    "Sam Whitlock": { cells: [4] },
  });

  expect(getQuestionTitles(rows)).toEqual(["Sam P., hole 1"]);
});

describe("confidence", () => {
  test("a cell under 0.85 is a review cell and one at 0.85 is not", () => {
    const cells = buildCells({ 2: { strokes: 5, confidence: 0.84 }, 3: { strokes: 5, confidence: 0.85 } });

    expect(getReviewHoles(buildReview({ ann: { cells, writtenOut: 45 } }))).toEqual([2]);
  });

  test("an answer replaces the read score", () => {
    const rows = answerFirstQuestion({ cells: [{ strokes: 5, confidence: 0.6 }] }, 3);

    expect(getScoresToPost(rows)).toEqual([{ entryIds: ["ann"], hole: 1, score: 3 }]);
  });

  test("the progress line counts the clear scores and the questions", () => {
    const rows = buildReview({ ann: { cells: buildCells({ 2: { strokes: 5, confidence: 0.6 } }) } });

    expect(describeProgress(rows)).toBe("8 of 9 scores read · 1 to check");
  });

  test("the chips include a distant alternative", () => {
    const reading = { strokes: 4, confidence: 0.6, alternatives: [{ strokes: 9, confidence: 0.3 }] };
    const { cell } = getFirstQuestion({ cells: [reading] });
    assert(cell);

    expect(getScoreChoices(cell, undefined).map(({ strokes }) => strokes)).toEqual([2, 3, 4, 5, 9]);
  });
});

describe("a nine that does not add up", () => {
  const MISMATCHED_NINE = { cells: buildCells({ 4: { strokes: 4, confidence: 0.9 } }), writtenOut: 45 };

  test("makes all nine cells review cells", () => {
    expect(getReviewHoles(buildReview({ ann: MISMATCHED_NINE }))).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9]);
  });

  test("asks once, about the least certain cell", () => {
    expect(getQuestionTitles(buildReview({ ann: MISMATCHED_NINE }))).toEqual(["ann, hole 4"]);
  });

  test("proposes the balancing value", () => {
    expect(describeQuestion(getFirstQuestion(MISMATCHED_NINE))).toBe(
      "The holes add up to 44, but the card says 45. A 5 here makes it match.",
    );
  });

  test("prefers a cell whose alternative balances it to a less certain one", () => {
    const cells = buildCells({
      2: { strokes: 5, confidence: 0.86, alternatives: [{ strokes: 3, confidence: 0.1 }] },
      7: { strokes: 5, confidence: 0.95, alternatives: [{ strokes: 6, confidence: 0.04 }] },
    });

    expect(getQuestionTitles(buildReview({ ann: { cells, writtenOut: 46 } }))).toEqual(["ann, hole 7"]);
  });

  test("prefers the cell whose posted score balances it", () => {
    const rows = buildReview({ ann: { ...MISMATCHED_NINE, postedScores: [5, 6] } });

    expect(getQuestionTitles(rows)).toEqual(["ann, hole 2"]);
  });

  test("proposes nothing when no valid score balances it", () => {
    expect(describeQuestion(getFirstQuestion({ cells: buildCells(), writtenOut: 95 }))).toBe(
      "The holes add up to 45, but the card says 95. Tap the right score for this hole.",
    );
  });

  test.each([
    ["the balancing value", 5],
    ["the value as read", 4],
    ["another value", 7],
  ])("is cleared by an answer of %s", (_, score) => {
    expect(getReviewHoles(answerFirstQuestion(MISMATCHED_NINE, score))).toEqual([]);
  });

  test.each([
    ["clears", 5, []],
    ["keeps", 4, [6]],
  ])("%s a second unsure cell after an answer of %i where 5 balances", (_, score, expectedHoles) => {
    const cells = buildCells({ 4: { strokes: 4, confidence: 0.5 }, 6: { strokes: 5, confidence: 0.8 } });

    expect(getReviewHoles(answerFirstQuestion({ cells, writtenOut: 45 }, score))).toEqual(expectedHoles);
  });

  test("leaves the other nine alone", () => {
    const rows = buildReview({ ann: { cells: buildCells({}, 18), writtenOut: 45, writtenIn: 44, writtenTotal: 89 } });

    expect(getReviewHoles(rows)).toEqual([10, 11, 12, 13, 14, 15, 16, 17, 18]);
  });

  test("is not flagged when it has a pickup", () => {
    const rows = buildReview({ ann: { cells: buildCells({ 1: null }), writtenOut: 48, postedScores: ["X"] } });

    expect(getReviewHoles(rows)).toEqual([]);
  });
});

describe("the written total", () => {
  test("is asked about by itself when both nines add up", () => {
    const rows = buildReview({ ann: { cells: buildCells({}, 18), writtenOut: 45, writtenIn: 45, writtenTotal: 91 } });

    expect(getQuestionTitles(rows)).toEqual(["ann, total"]);
  });

  test("makes review cells of a nine that has no written sum", () => {
    const rows = buildReview({ ann: { cells: buildCells({}, 18), writtenOut: 45, writtenTotal: 91 } });

    expect(getReviewHoles(rows)).toEqual([10, 11, 12, 13, 14, 15, 16, 17, 18]);
  });

  test("is not asked about when it carries over a wrong OUT", () => {
    const ann = { cells: buildCells({}, 18), writtenOut: 46, writtenIn: 45, writtenTotal: 91 };

    expect(getQuestionTitles(answerFirstQuestion(ann, 5))).toEqual([]);
  });

  test("is ignored when only one nine is in the photo", () => {
    const rows = buildReview({ ann: { cells: buildCells(), writtenOut: 45, writtenTotal: 90 } });

    expect(getQuestionTitles(rows)).toEqual([]);
  });
});

describe("a blank cell", () => {
  test("is asked about between two scores", () => {
    expect(getReviewHoles(buildReview({ ann: { cells: [5, null, 5] } }))).toEqual([2]);
  });

  test("is asked about on a hole that a partner played", () => {
    expect(getQuestionTitles(buildReview({ ann: { cells: [5] }, bob: { cells: [4, 4] } }))).toEqual(["ann, hole 2"]);
  });

  test("is not asked about in a nine that the player skipped", () => {
    const rows = buildReview({ ann: { cells: buildCells() }, bob: { cells: buildCells({}, 18) } });

    expect(getReviewHoles(rows)).toEqual([]);
  });

  test("is not asked about when a shotgun start has yet to reach it", () => {
    const rows = buildReview({ ann: { cells: buildCells({ 3: null, 4: null }, 18) } }, { startHole: 5 });

    expect(getReviewHoles(rows)).toEqual([]);
  });

  test("gets its balancing value from the written sum", () => {
    expect(describeQuestion(getFirstQuestion({ cells: buildCells({ 9: null }), writtenOut: 48 }))).toBe(
      "The holes add up to 40, but the card says 48. An 8 here makes it match.",
    );
  });
});

describe("posting", () => {
  test("omits blanks and scores that are already posted", () => {
    const rows = buildReview({ ann: { cells: [4, null, 6], postedScores: [4, 5] } });

    expect(getScoresToPost(rows)).toEqual([{ entryIds: ["ann"], hole: 3, score: 6 }]);
  });

  test("omits holes outside the outing's range", () => {
    const rows = buildReview({ ann: { cells: buildCells({}, 10) } }, { holeRange: "back" });

    expect(getScoresToPost(rows)).toEqual([{ entryIds: ["ann"], hole: 10, score: 5 }]);
  });

  test("uses the notation that the user chose", () => {
    const rows = buildReview({ ann: { cells: [1], toParCells: [5], draft: { notation: "toPar" } } });

    expect(getScoresToPost(rows)).toEqual([{ entryIds: ["ann"], hole: 1, score: 5 }]);
  });

  test("lists the posted scores that would change", () => {
    const rows = buildReview({ ann: { cells: [4, 6, 5], postedScores: [4, 5] } });

    expect(getPostedDifferences(rows).map(getQuestionTitle)).toEqual(["ann, hole 2"]);
  });

  test("posts only new holes after the posted scores are kept", () => {
    const ann = { cells: [3, 6, 5], postedScores: [4, 5] };

    const rows = buildReview({ ann: { ...ann, draft: keepPostedScores(buildReview({ ann })).ann } });

    expect(getScoresToPost(rows)).toEqual([{ entryIds: ["ann"], hole: 3, score: 5 }]);
  });

  test("does not ask about an unsure digit that equals the posted score", () => {
    const rows = buildReview({ ann: { cells: [{ strokes: 4, confidence: 0.6 }], postedScores: [4] } });

    expect(getReviewHoles(rows)).toEqual([]);
  });
});
