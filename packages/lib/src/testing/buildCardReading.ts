import { range } from "es-toolkit";
import type { CardReading, CellReading, PhotoBox, RowInterpretation, RowReading } from "../review/cardReading";
import { HOLES_PER_COURSE } from "../scoring/holes";

const COLUMN_WIDTH = 0.04;
const ROW_HEIGHT = 0.08;
const NAME_COLUMN_COUNT = 3;

/** Strokes or a blank, read with full confidence, or the fields of a less certain reading. */
export type CellFixture = number | null | Partial<CellReading>;

export interface RowFixture extends Partial<Omit<RowInterpretation, "cells">> {
  /** From hole 1. */
  cells: readonly CellFixture[];
  /** The gross strokes when the row is switched to to-par notation. */
  toParCells?: readonly CellFixture[];
  isSpare?: boolean;
}

function buildInterpretation({
  cells,
  writtenOut = null,
  writtenIn = null,
  writtenTotal = null,
}: RowFixture): RowInterpretation {
  const cellReadings = range(HOLES_PER_COURSE).map((holeIndex): CellReading => {
    const cell = cells[holeIndex];
    return { strokes: null, confidence: 1, alternatives: [], ...(typeof cell === "number" ? { strokes: cell } : cell) };
  });
  return { cells: cellReadings, writtenOut, writtenIn, writtenTotal };
}

function buildRow(fixture: RowFixture, rowIndex: number): RowReading {
  const { toParCells = [], isSpare = false } = fixture;
  const buildBox = (columnIndex: number, columnCount = 1): PhotoBox => ({
    x: columnIndex * COLUMN_WIDTH,
    y: (rowIndex + 1) * ROW_HEIGHT,
    width: columnCount * COLUMN_WIDTH,
    height: ROW_HEIGHT,
  });
  const outColumnIndex = NAME_COLUMN_COUNT + HOLES_PER_COURSE;
  return {
    notation: "strokes",
    isSpare,
    interpretations: { strokes: buildInterpretation(fixture), toPar: buildInterpretation({ cells: toParCells }) },
    box: buildBox(0, NAME_COLUMN_COUNT + 9),
    cellBoxes: range(HOLES_PER_COURSE).map((holeIndex) => buildBox(NAME_COLUMN_COUNT + holeIndex)),
    outBox: buildBox(outColumnIndex),
    inBox: buildBox(outColumnIndex + 1),
    totalBox: buildBox(outColumnIndex + 2),
  };
}

/** Builds the reading of an upright card for tests. `rows` are its candidates, from the top. */
export function buildCardReading(rows: readonly RowFixture[]): CardReading {
  return { photoWidth: 800, photoHeight: 400, rotationDegrees: 0, rows: rows.map(buildRow) };
}
