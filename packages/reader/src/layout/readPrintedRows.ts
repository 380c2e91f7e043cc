import { range, sumBy } from "es-toolkit";
import { type CellPrediction, getValueProbability } from "../cells/cellPrediction";
import type { CellClassifier } from "../cells/createCellClassifier";
import { type Grid, getCellQuad, type Interval, type Quad } from "../grid/grid";

/** A row that may hold hole numbers, pars or stroke indexes. */
export interface PrintedRow {
  row: Interval;
  /** One item per column of the grid; undefined for an empty cell. */
  predictions: (CellPrediction | undefined)[];
}

const MIN_PRINT_CONTRAST = 0.12;
const PROBE_INTERVAL = 4;
const MIN_PROBE_MATCH_COUNT = 1.2;
const ROTATION_SAMPLE_COUNT = 32;
const SMALL_NUMBERS = range(1, 19);

/** Probes lie on diagonals, so the transposed grid has the same ones and reuses their predictions. */
function getProbeQuads(grid: Grid, classifier: CellClassifier): Quad[][] {
  return grid.rows.map((row, rowIndex) =>
    grid.columns
      .filter((_, columnIndex) => (rowIndex + columnIndex) % PROBE_INTERVAL === 0)
      .map((column) => getCellQuad(grid, column, row))
      .filter((quad) => classifier.measureContrast(quad) > MIN_PRINT_CONTRAST),
  );
}

function getSmallNumberProbability(prediction: CellPrediction, includesHandwriting: boolean): number {
  const { printed, written } = prediction.kind;
  const numberProbability = includesHandwriting ? printed + written : printed;
  return numberProbability * sumBy(SMALL_NUMBERS, (value) => getValueProbability(prediction, value));
}

/** Returns the numbers of clockwise quarter turns that may make the card upright, most likely first. */
export async function rankRotations(grid: Grid, classifier: CellClassifier): Promise<number[]> {
  const quads = getProbeQuads(grid, classifier).flat();
  const sampleInterval = Math.ceil(quads.length / ROTATION_SAMPLE_COUNT);
  const predictions = await classifier.classifyCells(quads.filter((_, index) => index % sampleInterval === 0));
  const countVotes = (quarterTurnCount: number) =>
    sumBy(predictions, ({ rotation }) => rotation[(4 - quarterTurnCount) % 4] ?? 0);
  return range(4).sort((first, second) => countVotes(second) - countVotes(first));
}

/** Classifies a sample of each row's cells, and the whole row when the sample holds printed numbers up to 18. */
export async function readPrintedRows(grid: Grid, classifier: CellClassifier, { includesHandwriting }: { includesHandwriting: boolean }): Promise<PrintedRow[]> {
  const probeQuads = getProbeQuads(grid, classifier);
  const printedRows: PrintedRow[] = [];
  for (const [rowIndex, row] of grid.rows.entries()) {
    const probes = await classifier.classifyCells(probeQuads[rowIndex] ?? []);
    if (sumBy(probes, (probe) => getSmallNumberProbability(probe, includesHandwriting)) < MIN_PROBE_MATCH_COUNT) {
      continue;
    }
    const quads = grid.columns.map((column) => getCellQuad(grid, column, row));
    const inkedQuads = quads.filter((quad) => classifier.measureContrast(quad) > MIN_PRINT_CONTRAST);
    const predictions = await classifier.classifyCells(inkedQuads);
    printedRows.push({ row, predictions: quads.map((quad) => predictions[inkedQuads.indexOf(quad)]) });
  }
  return printedRows;
}
