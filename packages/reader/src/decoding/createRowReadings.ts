import type { Notation, PhotoBox, RowReading } from "@turncard/lib/review/cardReading";
import { HOLES_PER_NINE } from "@turncard/lib/scoring/holes";
import { clamp, round } from "es-toolkit";
import type { Course } from "../course";
import type { Quad } from "../grid/grid";
import type { WrittenRow } from "../layout/readWrittenRows";
import { interpretRow } from "./interpretRow";
import { getObservations } from "./observations";
import { type RankedRow, rankRows } from "./rankRows";

interface RowReadingContext extends Course {
  playerCount: number;
  /** The size of the image to which the rows' quads refer. */
  imageSize: { width: number; height: number };
}

function getBoundingBox(quad: Quad, { imageSize }: RowReadingContext): PhotoBox {
  const xs = quad.map((corner) => round(clamp(corner.x / imageSize.width, 0, 1), 4));
  const ys = quad.map((corner) => round(clamp(corner.y / imageSize.height, 0, 1), 4));
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: round(Math.max(...xs) - x, 4), height: round(Math.max(...ys) - y, 4) };
}

function createRowReading(row: WrittenRow, rankedRow: RankedRow, context: RowReadingContext): RowReading {
  const [front, back] = row.nines;
  // The other notation is shown only once the user has chosen it, so it is then certain.
  const interpretAs = (notation: Notation) =>
    interpretRow(getObservations(row, context), notation, notation === rankedRow.notation ? rankedRow.probability : 1);
  const results = { strokes: interpretAs("strokes"), toPar: interpretAs("toPar") };
  const getOptionalBox = (quad: Quad | undefined) => (quad ? getBoundingBox(quad, context) : null);
  return {
    notation: rankedRow.notation,
    isSpare: rankedRow.isSpare,
    interpretations: { strokes: results.strokes.interpretation, toPar: results.toPar.interpretation },
    box: getBoundingBox(row.namedQuad, context),
    cellBoxes: context.pars.map((_, holeIndex) =>
      getOptionalBox(row.nines[Math.floor(holeIndex / HOLES_PER_NINE)]?.holeQuads[holeIndex % HOLES_PER_NINE]),
    ),
    outBox: getOptionalBox(front?.sumQuads[0]),
    inBox: getOptionalBox(back?.sumQuads[0]),
    totalBox: getOptionalBox(back?.sumQuads[results[rankedRow.notation].totalIndex]),
  };
}

export function createRowReadings(rows: WrittenRow[], context: RowReadingContext): RowReading[] {
  const observations = rows.map((row) => getObservations(row, context));
  return rankRows(observations, context, context.playerCount).flatMap((rankedRow) => {
    const row = rows[rankedRow.rowIndex];
    return row ? [createRowReading(row, rankedRow, context)] : [];
  });
}
