import { describe, expect, test } from "vitest";
import { addCounts, compareCard, type LabelledRow, type ReadRow } from "./metrics";

type Strokes = (number | null)[];

function buildLabelledRow(strokes: Strokes, unsureHoles: number[] = []): LabelledRow {
  return { strokes, unsureHoles };
}

function buildReadRow(strokes: Strokes, confidence = 1): ReadRow {
  return { strokes, confidences: strokes.map(() => confidence) };
}

const ZERO_COUNTS = { scoreCount: 0, correctCount: 0, silentErrorCount: 0, questionCount: 0, missedCount: 0 };

describe("one cell", () => {
  test.each([
    { labelled: 4, read: 4, confidence: 1, expectedCounts: { scoreCount: 1, correctCount: 1 } },
    { labelled: 4, read: 4, confidence: 0.84, expectedCounts: { scoreCount: 1, correctCount: 1, questionCount: 1 } },
    { labelled: 4, read: 5, confidence: 0.85, expectedCounts: { scoreCount: 1, silentErrorCount: 1 } },
    { labelled: 4, read: 5, confidence: 0.84, expectedCounts: { scoreCount: 1, questionCount: 1 } },
    { labelled: 4, read: null, confidence: 1, expectedCounts: { scoreCount: 1, missedCount: 1 } },
    { labelled: null, read: 4, confidence: 1, expectedCounts: { silentErrorCount: 1 } },
    { labelled: null, read: 4, confidence: 0.84, expectedCounts: {} },
    { labelled: null, read: null, confidence: 1, expectedCounts: {} },
  ])("labelled $labelled and read as $read at $confidence", ({ labelled, read, confidence, expectedCounts }) => {
    const counts = compareCard([buildLabelledRow([labelled])], [buildReadRow([read], confidence)]);

    expect(counts).toEqual({ ...ZERO_COUNTS, ...expectedCounts });
  });

  test("is not counted when its hole number is in unsureHoles", () => {
    const counts = compareCard([buildLabelledRow([4, 5], [2])], [buildReadRow([4, 9])]);

    expect(counts).toEqual({ ...ZERO_COUNTS, scoreCount: 1, correctCount: 1 });
  });
});

describe("pairing", () => {
  const labelledRows = [buildLabelledRow([4, 4]), buildLabelledRow([6, 7])];

  test("ignores the order of the rows", () => {
    expect(compareCard(labelledRows, [buildReadRow([6, 7]), buildReadRow([4, 4])]).correctCount).toBe(4);
  });

  test("uses a read row once", () => {
    const equalRows = [buildLabelledRow([4, 4]), buildLabelledRow([4, 4])];

    expect(compareCard(equalRows, [buildReadRow([4, 4])]).correctCount).toBe(2);
  });

  test("counts the scores of a row that was not found as missed", () => {
    expect(compareCard(labelledRows, [buildReadRow([6, 7])])).toMatchObject({ correctCount: 2, missedCount: 2 });
  });

  test("counts the scores of a wrong row as silent errors", () => {
    const counts = compareCard(labelledRows, [buildReadRow([2, 2]), buildReadRow([6, 7])]);

    expect(counts).toMatchObject({ silentErrorCount: 2, missedCount: 0 });
  });

  test("counts every score of a card that was not found as missed", () => {
    expect(compareCard(labelledRows, [])).toEqual({ ...ZERO_COUNTS, scoreCount: 4, missedCount: 4 });
  });
});

test("addCounts adds each field", () => {
  const counts = { scoreCount: 9, correctCount: 6, silentErrorCount: 1, questionCount: 3, missedCount: 2 };

  expect(addCounts([counts, counts])).toEqual({
    scoreCount: 18,
    correctCount: 12,
    silentErrorCount: 2,
    questionCount: 6,
    missedCount: 4,
  });
});
