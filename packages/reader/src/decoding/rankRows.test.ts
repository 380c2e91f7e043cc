import { expect, test } from "vitest";
import { buildNine } from "../testing/buildPrediction";
import { type RankedRow, rankRows } from "./rankRows";

const COURSE = { pars: [4, 4, 4, 4, 4, 4, 4, 4, 4], strokeIndexes: [1, 2, 3, 4, 5, 6, 7, 8, 9] };

function rankTexts(rowTexts: string[], playerCount: number): RankedRow[] {
  return rankRows(
    rowTexts.map((text) => [buildNine(text)]),
    COURSE,
    playerCount,
  );
}

test("lists the players in the card's order and then the spare rows", () => {
  const rows = rankTexts(["2 2 1 2 3 2 2 1 2", "5 5 6 4 5 7 . . .", "4 6 4 4 6 5 7 4 5"], 2);

  expect(rows.map(({ rowIndex }) => rowIndex)).toEqual([1, 2, 0]);
});

test("ranks a second player above the first player's net scores", () => {
  const rows = rankTexts(["5 6 6 5 4 7 4 5 5", "4 5 5 4 4 7 4 5 5", "6 4 4 6 5 5 7 4 ."], 2);

  expect(rows.map(({ rowIndex }) => rowIndex)).toEqual([0, 2, 1]);
});

test("ranks strokes with gaps above a full row of points", () => {
  expect(rankTexts(["1 0 0 2 1 0 2 1 0", "5 - 6 4 5 7 4 5 6"], 1)[0]?.rowIndex).toBe(1);
});

test("makes a stray mark a spare row even when the card has fewer rows than players", () => {
  const rows = rankTexts([". . 5 . . . . . .", "4 6 4 4 6 5 7 4 5"], 2);

  expect(rows).toMatchObject([
    { rowIndex: 1, isSpare: false },
    { rowIndex: 0, isSpare: true },
  ]);
});

test("omits a printed row", () => {
  expect(rankTexts(["1 2 3 4 5 6 7 8 9", "4 6 4 4 6 5 7 4 5"], 2)).toMatchObject([{ rowIndex: 1 }]);
});

test("is unsure of a row when a spare row resembles scores as much", () => {
  expect(rankTexts(["1 2 1 2 0 2 2 1 2", "2 1 2 2 2 0 1 2 1"], 1)[0]?.probability).toBeLessThan(0.85);
});

test("drops a row without any score", () => {
  expect(rankTexts(["x x x x x x x x x"], 1)).toEqual([]);
});
