import { mapValues, omit } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { buildCardReading } from "../testing/buildCardReading";
import { buildRound } from "../testing/buildRound";
import { type CardReading, cardReadingSchema } from "./cardReading";
import { matchRows } from "./matchRows";
import { assignCandidate, createRowDraft, type RowDrafts } from "./rowDrafts";

type CandidateIndexes = Record<string, number | null>;

function getCandidateIndexes(drafts: RowDrafts): CandidateIndexes {
  return mapValues(drafts, ({ candidateIndex }) => candidateIndex);
}

function matchReading(reading: CardReading, postedScoresByName: Record<string, number[]>): CandidateIndexes {
  const scorecardRows = buildRound(postedScoresByName).players.map((player) => ({ player, entryIds: [] }));
  return getCandidateIndexes(matchRows(reading, scorecardRows));
}

function matchCard(cardRows: number[][], postedScoresByName: Record<string, number[]>): CandidateIndexes {
  return matchReading(buildCardReading(cardRows.map((cells) => ({ cells }))), postedScoresByName);
}

describe("matchRows", () => {
  test("gives the first rows to the players in roster order", () => {
    expect(matchCard([[4], [5], [6]], { ann: [], bob: [] })).toEqual({ ann: 0, bob: 1 });
  });

  test("leaves a player without a row when the card has too few", () => {
    expect(matchCard([[4]], { ann: [], bob: [] })).toEqual({ ann: 0, bob: null });
  });

  test("gives a spare row to nobody", () => {
    const reading = buildCardReading([{ cells: [4] }, { cells: [2], isSpare: true }]);

    expect(matchReading(reading, { ann: [], bob: [] })).toEqual({ ann: 0, bob: null });
  });

  test("matches a reading from 1.0.0, which has no isSpare", () => {
    const { rows, ...layout } = buildCardReading([{ cells: [4] }]);
    const reading = cardReadingSchema.parse({ ...layout, rows: rows.map((row) => omit(row, ["isSpare"])) });

    expect(matchReading(reading, { ann: [] })).toEqual({ ann: 0 });
  });

  test("gives a player the row that repeats their posted scores", () => {
    const cardRows = [
      [4, 5, 3, 6],
      [7, 7, 7, 7],
    ];

    expect(matchCard(cardRows, { ann: [], bob: [4, 5, 3, 6] })).toEqual({ ann: 1, bob: 0 });
  });

  test("ignores agreement on only two holes", () => {
    expect(
      matchCard(
        [
          [4, 5],
          [7, 7],
        ],
        { ann: [], bob: [4, 5] },
      ),
    ).toEqual({ ann: 0, bob: 1 });
  });
});

describe("assignCandidate", () => {
  const DRAFTS = {
    ann: createRowDraft(0),
    bob: { ...createRowDraft(1), answerByHole: { 3: 6 } },
    cal: createRowDraft(null),
  };

  test("swaps rows with the player who had the row", () => {
    expect(getCandidateIndexes(assignCandidate(DRAFTS, "ann", 1))).toEqual({ ann: 1, bob: 0, cal: null });
  });

  test("moves a row's answers with it", () => {
    expect(assignCandidate(DRAFTS, "ann", 1).ann?.answerByHole).toEqual({ 3: 6 });
  });

  test("takes a spare row without affecting anyone else", () => {
    expect(getCandidateIndexes(assignCandidate(DRAFTS, "ann", 2))).toEqual({ ann: 2, bob: 1, cal: null });
  });

  test("gives an ignored row to nobody", () => {
    expect(getCandidateIndexes(assignCandidate(DRAFTS, "ann", null))).toEqual({ ann: null, bob: 1, cal: null });
  });
});
