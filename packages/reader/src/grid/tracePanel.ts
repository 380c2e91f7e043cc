import { HOLES_PER_NINE } from "@turncard/lib/scoring/holes";
import { dropRightWhile, dropWhile, median } from "es-toolkit";
import { type GrayImage, renderView, transposeImage, type View } from "../image/grayImage";
import { alignStrips, straightenProjection, sumAlongLines } from "./alignStrips";
import { findEdges, fitHoleEdges, fitSumColumns, repairRows } from "./fitLines";
import { containsPosition, createIntervals, getCenter, getLength, type Interval, type Plane } from "./grid";
import { getStripCenter, measureStrips, STRIP_STEP } from "./measureStrips";

/** The table of one nine. Holes run along x, whichever way they run on the card. */
export interface Panel extends Plane {
  holeColumns: Interval[];
  /** The columns after the ninth hole, nearest first. */
  sumColumns: Interval[];
  /** From the players' names to the nine's sum. */
  namedSpan: Interval;
  rows: Interval[];
  /** The location's anchors in this panel's coordinates. */
  anchors: (number | undefined)[];
  /** Converts a y of this panel to a y of the location's plane. */
  getPlaneY(y: number): number;
}

export interface PanelLocation {
  /** Upright, with holes along x. */
  plane: Plane;
  /** From the start of the first hole's column to the end of the ninth's. */
  span: Interval;
  /** The range of y that the table may occupy. */
  rowSpan: Interval;
  /** The y of printed rows in which `span` is known to be right. At least one is defined. */
  anchors: (number | undefined)[];
}

/** The width of a hole's column in the panel's coordinates. */
const PITCH = 44;
const HOLE_SPAN: Interval = { start: PITCH, end: (1 + HOLES_PER_NINE) * PITCH };
const TRACED_SPAN: Interval = { start: HOLE_SPAN.start - PITCH / 2, end: HOLE_SPAN.end + PITCH / 2 };
const VIEW_WIDTH = HOLE_SPAN.end + 5 * PITCH;
const NAME_WIDTH = 4 * PITCH;
const MIN_ROW_HEIGHT = 0.35 * PITCH;
const MAX_RISE = 6;
/** A fraction of the evidence for column lines in the best ruled row. */
const MIN_RELATIVE_RULING = 0.1;

/** Drops the rows before the first and after the last that the hole columns' lines cross. */
function trimUnruledRows(rows: Interval[], measureRuling: (row: Interval) => number): Interval[] {
  const minRuling = MIN_RELATIVE_RULING * Math.max(...rows.map(measureRuling));
  const isUnruled = (row: Interval) => measureRuling(row) < minRuling;
  return dropRightWhile(dropWhile(rows, isUnruled), isUnruled);
}

/** Traces the lines of one nine on their own, so that a fold or the other nine cannot displace them. */
export function tracePanel(photo: GrayImage, location: PanelLocation): Panel {
  const { plane, span, rowSpan } = location;
  const scale = getLength(span) / getLength(HOLE_SPAN);
  const getPlaneY = (y: number) => rowSpan.start + y * scale;
  const view: View = {
    project: (x, y) => plane.project(span.start + (x - HOLE_SPAN.start) * scale, getPlaneY(y)),
    width: VIEW_WIDTH,
    height: Math.round(getLength(rowSpan) / scale),
  };
  const image = renderView(photo, view);
  const anchors = location.anchors.map((y) => (y === undefined ? undefined : (y - rowSpan.start) / scale));
  const anchorYs = anchors.filter((y) => y !== undefined);

  const rowStrips = measureStrips(image, MAX_RISE).map((strip, index) =>
    containsPosition(TRACED_SPAN, getStripCenter(index)) ? strip : strip.map((value) => value / 4),
  );
  const rowLines = alignStrips(rowStrips);
  const rowEdges = findEdges(sumAlongLines(rowStrips, rowLines), MIN_ROW_HEIGHT);
  // When holes run down the card, these rows are its columns, which differ in width.
  const rows = plane.isTransposed ? createIntervals(rowEdges) : repairRows(rowEdges);

  const columnStrips = measureStrips(transposeImage(image), MAX_RISE);
  const columnLines = alignStrips(
    columnStrips.map((strip) => strip.map((value, x) => (containsPosition(TRACED_SPAN, x) ? value : 0))),
    { start: Math.min(...anchorYs) - 2 * PITCH, end: Math.max(...anchorYs) + 2 * PITCH },
  );
  const columnProfile = sumAlongLines(columnStrips, columnLines);
  const holeEdges = fitHoleEdges(columnProfile, HOLE_SPAN);
  const sumColumns = fitSumColumns(columnProfile, holeEdges.at(-1) ?? HOLE_SPAN.end, PITCH);

  function measureRuling(row: Interval): number {
    const y = getCenter(row);
    const strip = columnStrips[Math.round(y / STRIP_STEP) - 1];
    return median(holeEdges.map((x) => strip?.[Math.round(columnLines(y, x))] ?? 0));
  }

  return {
    project: straightenProjection(view.project, rowLines, columnLines),
    isTransposed: plane.isTransposed,
    holeColumns: createIntervals(holeEdges),
    sumColumns,
    namedSpan: { start: HOLE_SPAN.start - NAME_WIDTH, end: sumColumns[0]?.end ?? HOLE_SPAN.end },
    rows: trimUnruledRows(rows, measureRuling),
    anchors,
    getPlaneY,
  };
}
