import { LIMITS } from "@turncard/lib/limits";
import { meanBy, sumBy, uniqBy } from "es-toolkit";
import { getLikeliestValue, getNumberProbability } from "../cells/cellPrediction";
import type { HoleObservation, NineObservation } from "./observations";

interface NumberCell extends HoleObservation {
  value: number;
}

/** Fewer scores than this can match a printed sequence by chance. */
const MIN_NUMBER_COUNT = 6;
/** Allows for misread digits. */
const MIN_MATCH_RATE = 2 / 3;
const MIN_DISTINCT_RATE = 0.85;
/** Neat handwriting passes for print in a few cells, but not in this share of a row. */
const MIN_PRINT_PROBABILITY = 1 / 3;

function getNumberCells({ holes }: NineObservation): NumberCell[] {
  return holes
    .filter(({ prediction }) => getNumberProbability(prediction) > 0.5)
    .map((hole) => ({ ...hole, value: getLikeliestValue(hole.prediction) }));
}

/**
 * Returns whether a row holds yardages, hole numbers, stroke indexes or pars. Some typefaces pass for handwriting, so
 * the values decide, and appearance counts only where a player could have scored those values.
 */
export function isPrintedRow(nines: NineObservation[]): boolean {
  const cellsByNine = nines.map(getNumberCells);
  const cells = cellsByNine.flat();
  if (cells.length < MIN_NUMBER_COUNT) {
    return false;
  }
  const matchesMostCells = (predicate: (cell: NumberCell) => boolean) =>
    cells.filter(predicate).length / cells.length >= MIN_MATCH_RATE;
  const hasYardages = matchesMostCells(({ value }) => value > LIMITS.strokesPerHole);
  const hasHoleNumbers = matchesMostCells(({ value, holeNumber }) => value === holeNumber);
  const hasStrokeIndexes = matchesMostCells(({ value, strokeIndex }) => value === strokeIndex);
  const hasPars = matchesMostCells(({ value, par }) => value === par);
  // The stroke indexes of another tee are unknown, but none repeats within a nine.
  const distinctCount = sumBy(cellsByNine, (nineCells) => uniqBy(nineCells, ({ value }) => value).length);
  const hasDistinctValues = distinctCount / cells.length >= MIN_DISTINCT_RATE;
  const resemblesPrint = meanBy(cells, ({ prediction }) => prediction.kind.printed) >= MIN_PRINT_PROBABILITY;

  return hasYardages || hasHoleNumbers || hasStrokeIndexes || (resemblesPrint && (hasPars || hasDistinctValues));
}
