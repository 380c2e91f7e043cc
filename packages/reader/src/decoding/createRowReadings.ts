import type { Notation, PhotoBox, RowReading } from "@turncard/lib/review/cardReading";
import { clamp, round } from "es-toolkit";
import { HOLES_PER_NINE } from "../course";
import type { Quad } from "../grid/grid";
import type { WrittenRow } from "../layout/readWrittenRows";
import { classifyRow, type RowClassification } from "./classifyRow";
import { interpretRow } from "./interpretRow";
import { getObservations } from "./observations";

interface RowReadingContext {
  pars: readonly number[];
  playerCount: number;
  /** The size of the image to which the rows' quads refer. */
  imageSize: { width: number; height: number };
}

const MAX_SPARE_ROW_COUNT = 6;
/** When the card has fewer players than the outing, a stray row must not be ordered among theirs. */
const MIN_RELATIVE_PLAYER_RANK = 0.25;

function getBoundingBox(quad: Quad, { imageSize }: RowReadingContext): PhotoBox {
  const xs = quad.map((corner) => round(clamp(corner.x / imageSize.width, 0, 1), 4));
  const ys = quad.map((corner) => round(clamp(corner.y / imageSize.height, 0, 1), 4));
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: round(Math.max(...xs) - x, 4), height: round(Math.max(...ys) - y, 4) };
}

function createRowReading(row: WrittenRow, classification: RowClassification, context: RowReadingContext): RowReading {
  const { pars } = context;
  const [front, back] = row.nines;
  // The other notation is shown only once the user has chosen it, so it is then certain.
  const interpretAs = (notation: Notation) =>
    interpretRow(
      getObservations(row, pars),
      notation,
      notation === classification.notation ? classification.notationProbability : 1,
    );
  const results = { strokes: interpretAs("strokes"), toPar: interpretAs("toPar") };
  const getOptionalBox = (quad: Quad | undefined) => (quad ? getBoundingBox(quad, context) : null);
  return {
    notation: classification.notation,
    interpretations: { strokes: results.strokes.interpretation, toPar: results.toPar.interpretation },
    box: getBoundingBox(row.namedQuad, context),
    cellBoxes: pars.map((_, holeIndex) =>
      getOptionalBox(row.nines[Math.floor(holeIndex / HOLES_PER_NINE)]?.holeQuads[holeIndex % HOLES_PER_NINE]),
    ),
    outBox: getOptionalBox(front?.sumQuads[0]),
    inBox: getOptionalBox(back?.sumQuads[0]),
    totalBox: getOptionalBox(back?.sumQuads[results[classification.notation].totalIndex]),
  };
}

function hasScore({ interpretations, notation }: RowReading): boolean {
  return interpretations[notation].cells.some(({ strokes, confidence }) => strokes !== null && confidence > 0.5);
}

/** Returns the `playerCount` likeliest score rows in the card's order, then the other rows, most likely first. */
export function createRowReadings(rows: WrittenRow[], context: RowReadingContext): RowReading[] {
  const candidates = rows
    .map((row, cardIndex) => {
      const classification = classifyRow(getObservations(row, context.pars));
      const rank = Math.sqrt(classification.scoreRowProbability) * classification.legibleCellCount;
      return { reading: createRowReading(row, classification, context), cardIndex, rank };
    })
    .filter(({ reading }) => hasScore(reading))
    .sort((first, second) => second.rank - first.rank);
  const minPlayerRank = MIN_RELATIVE_PLAYER_RANK * (candidates[0]?.rank ?? 0);
  const players = candidates
    .slice(0, context.playerCount)
    .filter(({ rank }) => rank >= minPlayerRank)
    .sort((first, second) => first.cardIndex - second.cardIndex);
  const spares = candidates.slice(players.length, context.playerCount + MAX_SPARE_ROW_COUNT);
  return [...players, ...spares].map(({ reading }) => reading);
}
