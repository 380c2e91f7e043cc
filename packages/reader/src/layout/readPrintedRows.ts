import { range, sum, sumBy, zip } from "es-toolkit";
import { type CellPrediction, getNumberProbability, getValueProbability } from "../cells/cellPrediction";
import type { CellClassifier } from "../cells/createCellClassifier";
import { type Grid, getCellQuad, type Interval, type Quad, rotateQuad, transposeGrid } from "../grid/grid";

/** A row that may hold hole numbers, pars or stroke indexes. */
export interface PrintedRow {
  row: Interval;
  /** One item per column of the grid; undefined for an empty cell. */
  predictions: (CellPrediction | undefined)[];
}

interface RowFilter {
  includesHandwriting: boolean;
}

const MIN_PRINT_CONTRAST = 0.12;
const PROBE_INTERVAL = 4;
/** A grid with more inked probes than this is a fabric or a mesh, not a scorecard. */
const MAX_PROBE_COUNT = 400;
const MIN_PROBE_MATCH_COUNT = 1.2;
const MAX_PRINTED_ROW_COUNT = 8;
const ROTATION_SAMPLE_COUNT = 40;
const QUARTER_TURN_COUNTS = [0, 1, 2, 3];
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

/** Returns the numbers of clockwise quarter turns that may make the card upright, most likely first. */
export async function rankRotations(grid: Grid, classifier: CellClassifier): Promise<number[]> {
  const quads = getProbeQuads(grid, classifier).flat();
  if (quads.length > MAX_PROBE_COUNT) {
    return [];
  }
  // The classifier calls anything without printed digits upright, so that answer is no evidence. Each sample is
  // therefore shown at another rotation, and only answers other than "upright" vote.
  const sampleInterval = Math.ceil(quads.length / ROTATION_SAMPLE_COUNT);
  const samples = quads.filter((_, index) => index % sampleInterval === 0);
  const predictions = await classifier.classifyCells(samples.map((quad, index) => rotateQuad(quad, index % 4)));
  const countVotes = (quarterTurnCount: number) =>
    sum(
      predictions.map(({ rotation }, index) => {
        const expectedRotation = (index + 4 - quarterTurnCount) % 4;
        return expectedRotation === 0 ? 0 : (rotation[expectedRotation] ?? 0) ** 2;
      }),
    );
  return [...QUARTER_TURN_COUNTS].sort((first, second) => countVotes(second) - countVotes(first));
}

/** Returns, for each row, how many of its probes hold a number from 1 to 18. */
async function countSmallNumbers(
  grid: Grid,
  classifier: CellClassifier,
  { includesHandwriting }: RowFilter,
): Promise<number[]> {
  const getProbability = (prediction: CellPrediction) =>
    (includesHandwriting ? getNumberProbability(prediction) : prediction.kind.printed) *
    sumBy(SMALL_NUMBERS, (value) => getValueProbability(prediction, value));
  const counts: number[] = [];
  for (const quads of getProbeQuads(grid, classifier)) {
    counts.push(sumBy(await classifier.classifyCells(quads), getProbability));
  }
  return counts;
}

/** Returns `grid` and its transpose. The one whose small numbers line up in a row comes first. */
export async function rankOrientations(grid: Grid, classifier: CellClassifier): Promise<Grid[]> {
  const transposedGrid = transposeGrid(grid);
  const rowCounts = await countSmallNumbers(grid, classifier, { includesHandwriting: false });
  const columnCounts = await countSmallNumbers(transposedGrid, classifier, { includesHandwriting: false });
  return Math.max(...rowCounts) >= Math.max(...columnCounts) ? [grid, transposedGrid] : [transposedGrid, grid];
}

/** Classifies a sample of each row's cells, and the whole row when the sample holds numbers up to 18. */
export async function readPrintedRows(
  grid: Grid,
  classifier: CellClassifier,
  filter: RowFilter,
): Promise<PrintedRow[]> {
  const likelyRows = zip(grid.rows, await countSmallNumbers(grid, classifier, filter))
    .filter(([, count]) => count >= MIN_PROBE_MATCH_COUNT)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, filter.includesHandwriting ? 2 * MAX_PRINTED_ROW_COUNT : MAX_PRINTED_ROW_COUNT);
  const printedRows: PrintedRow[] = [];
  for (const [row] of likelyRows) {
    const quads = grid.columns.map((column) => getCellQuad(grid, column, row));
    const inkedQuads = quads.filter((quad) => classifier.measureContrast(quad) > MIN_PRINT_CONTRAST);
    const predictions = await classifier.classifyCells(inkedQuads);
    printedRows.push({ row, predictions: quads.map((quad) => predictions[inkedQuads.indexOf(quad)]) });
  }
  return printedRows;
}
