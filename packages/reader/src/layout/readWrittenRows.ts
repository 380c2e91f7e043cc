import { difference, median, sumBy } from "es-toolkit";
import type { CellPrediction } from "../cells/cellPrediction";
import type { CellClassifier } from "../cells/createCellClassifier";
import { containsPosition, getCellQuad, getLength, type Interval, type Quad } from "../grid/grid";
import { type Panel, tracePanel } from "../grid/tracePanel";
import type { GrayImage } from "../image/grayImage";
import { alignRows, type RowContent, type RowDescription } from "./alignRows";
import type { LocatedNine } from "./locateNines";
import { PAR_ANCHOR_INDEX, shareColumns } from "./matchNines";

export interface WrittenNine {
  holes: CellPrediction[];
  /** The cells after the ninth hole, nearest first. */
  sums: CellPrediction[];
  holeQuads: Quad[];
  sumQuads: Quad[];
}

export interface WrittenRow {
  /** Indexed by nine. An item is undefined when that nine was not found. */
  nines: (WrittenNine | undefined)[];
  /** The name and the first nine that has handwriting. */
  namedQuad: Quad;
}

interface PanelRow extends RowDescription {
  nineIndex: number;
  panel: Panel;
  row: Interval;
}

const MIN_INK_CONTRAST = 0.05;
const PROBE_COUNT = 3;
const MIN_PROBE_PROBABILITY = 0.2;
const MIN_WRITTEN_CELL_COUNT = 0.9;
const MIN_PRINTED_CELL_COUNT = 4;

async function classifyContent(quads: Quad[], classifier: CellClassifier): Promise<RowContent> {
  const inkedQuads = quads.filter((quad) => classifier.measureContrast(quad) > MIN_INK_CONTRAST);
  const probeInterval = Math.ceil(inkedQuads.length / PROBE_COUNT);
  const probes = await classifier.classifyCells(inkedQuads.filter((_, index) => index % probeInterval === 0));
  if (probes.some(({ kind }) => kind.written > MIN_PROBE_PROBABILITY)) {
    const predictions = await classifier.classifyCells(inkedQuads);
    const writtenCount = sumBy(predictions, ({ kind }) => kind.written);
    const otherCount = sumBy(predictions, ({ kind }) => kind.printed + kind.text);
    if (writtenCount > Math.max(MIN_WRITTEN_CELL_COUNT, otherCount / 2)) {
      return "written";
    }
  }
  const printedCount = probeInterval * sumBy(probes, ({ kind }) => kind.printed + kind.text);
  return printedCount > MIN_PRINTED_CELL_COUNT ? "printed" : "empty";
}

async function describeRows(
  panel: Panel,
  nineIndex: number,
  isSideBySide: boolean,
  classifier: CellClassifier,
): Promise<PanelRow[]> {
  const medianHeight = median(panel.rows.map(getLength));
  const panelRows: PanelRow[] = [];
  for (const row of panel.rows) {
    const quads = panel.holeColumns.map((column) => getCellQuad(panel, column, row));
    const anchorIndex = panel.anchors.findIndex((anchor) => anchor !== undefined && containsPosition(row, anchor));
    // A good player's scores can match the pars, but not the hole numbers or stroke indexes.
    const isPrinted = anchorIndex >= 0 && anchorIndex !== PAR_ANCHOR_INDEX;
    panelRows.push({
      nineIndex,
      panel,
      row,
      content: isPrinted ? "printed" : await classifyContent(quads, classifier),
      relativeHeight: getLength(row) / medianHeight,
      anchorIndex,
      sharedSpan: isSideBySide ? { start: panel.getPlaneY(row.start), end: panel.getPlaneY(row.end) } : undefined,
    });
  }
  return panelRows;
}

async function readNine({ nineIndex, panel, row }: PanelRow, classifier: CellClassifier): Promise<WrittenNine> {
  const holeQuads = panel.holeColumns.map((column) => getCellQuad(panel, column, row));
  const sumColumns = nineIndex === 0 ? panel.sumColumns.slice(0, 1) : panel.sumColumns;
  const sumQuads = sumColumns.map((column) => getCellQuad(panel, column, row));
  return {
    holes: await classifier.classifyCellsWithAugmentation(holeQuads),
    sums: await classifier.classifyCellsWithAugmentation(sumQuads),
    holeQuads,
    sumQuads,
  };
}

/** Classifies every row that has handwriting in either nine. Rows are in the card's order. */
export async function readWrittenRows(
  photo: GrayImage,
  nines: LocatedNine[],
  classifier: CellClassifier,
): Promise<WrittenRow[]> {
  const [firstNine, secondNine] = nines;
  const isSideBySide = !!firstNine && firstNine.plane === secondNine?.plane && !shareColumns(firstNine, secondNine);
  const describeNine = (nine: LocatedNine) =>
    describeRows(tracePanel(photo, nine), nine.nineIndex, isSideBySide, classifier);
  const firstRows = firstNine ? await describeNine(firstNine) : [];
  const secondRows = secondNine ? await describeNine(secondNine) : [];
  const pairs = alignRows(firstRows, secondRows);
  const cardRows = [
    ...firstRows.map((row) => pairs.find(([first]) => first === row) ?? [row]),
    ...difference(secondRows, pairs.flat()).map((row) => [row]),
  ];

  const writtenRows: WrittenRow[] = [];
  for (const parts of cardRows) {
    const writtenPart = parts.find(({ content }) => content === "written");
    if (writtenPart) {
      const { panel, row } = writtenPart;
      const writtenRow: WrittenRow = {
        nines: [undefined, undefined],
        namedQuad: getCellQuad(panel, panel.namedSpan, row),
      };
      for (const part of parts) {
        writtenRow.nines[part.nineIndex] = await readNine(part, classifier);
      }
      writtenRows.push(writtenRow);
    }
  }
  return writtenRows;
}
