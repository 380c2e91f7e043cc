import { HOLES_PER_NINE } from "@turncard/lib/scoring/holes";
import { clamp, mean } from "es-toolkit";
import type { CellClassifier } from "../cells/createCellClassifier";
import { type Course, getNineCount } from "../course";
import { createDeskewedView, type Region } from "../grid/createDeskewedView";
import { type Grid, getLength, type Interval, rotateGrid } from "../grid/grid";
import { traceGrid } from "../grid/traceGrid";
import type { PanelLocation } from "../grid/tracePanel";
import { type GrayImage, getDistance, interpolatePoints, type Point } from "../image/grayImage";
import { matchNines, type NineMatch, shareColumns } from "./matchNines";
import { rankOrientations, rankRotations, readPrintedRows } from "./readPrintedRows";

export interface LocatedNine extends NineMatch, PanelLocation {
  /** The clockwise quarter turns that make the photo upright. */
  quarterTurnCount: number;
}

/** The whole photo, then parts of it, in case the card is small or a patterned background hides its lines. */
const SEARCH_REGIONS: Region[] = [
  { x: 0, y: 0, width: 1, height: 1 },
  { x: 0.2, y: 0.2, width: 0.6, height: 0.6 },
  { x: 0, y: 0.1, width: 0.62, height: 0.8 },
  { x: 0.1, y: 0, width: 0.8, height: 0.62 },
];
const ROTATION_ATTEMPT_COUNT = 2;
/** Bounds the time spent on a photo of some other table. */
const MAX_SEARCHED_CELL_COUNT = 2000;
/** The usual distance between the centres of the two nines, in lengths of one nine. */
const NINE_SPACING = 1.35;

function getRowSpan(grid: Grid, match: NineMatch, matches: NineMatch[]): Interval {
  const pitch = getLength(match.span) / HOLES_PER_NINE;
  const start = (grid.rows[0]?.start ?? 0) - 3 * pitch;
  const end = (grid.rows.at(-1)?.end ?? 0) + 3 * pitch;
  const heading = match.anchors[0];
  const otherHeading = matches.find((other) => other !== match && shareColumns(match, other))?.anchors[0];
  if (heading === undefined || otherHeading === undefined) {
    return { start, end };
  }
  return heading < otherHeading ? { start, end: otherHeading } : { start: heading - pitch, end };
}

async function matchGrid(grid: Grid, classifier: CellClassifier, course: Course): Promise<NineMatch[]> {
  const matchRows = async (includesHandwriting: boolean) =>
    matchNines(grid.columns, await readPrintedRows(grid, classifier, { includesHandwriting }), course);
  const matches = await matchRows(false);
  // Some typefaces pass for handwriting. Considering that costs time, so it waits until one nine is missing.
  return matches.length > 0 && matches.length < getNineCount(course) ? matchRows(true) : matches;
}

async function searchGrid(tracedGrid: Grid, classifier: CellClassifier, course: Course): Promise<LocatedNine[]> {
  const quarterTurnCounts = await rankRotations(tracedGrid, classifier);
  for (const quarterTurnCount of quarterTurnCounts.slice(0, ROTATION_ATTEMPT_COUNT)) {
    for (const grid of await rankOrientations(rotateGrid(tracedGrid, quarterTurnCount), classifier)) {
      const matches = await matchGrid(grid, classifier, course);
      if (matches.length > 0) {
        return matches.map((match) => ({
          ...match,
          plane: grid,
          rowSpan: getRowSpan(grid, match, matches),
          quarterTurnCount,
        }));
      }
    }
  }
  return [];
}

function projectAnchorRow({ plane, anchors }: LocatedNine, x: number): Point {
  return plane.project(x, mean(anchors.filter((anchor) => anchor !== undefined)));
}

/** Returns where the other nine of a folded card would be, or null when that is outside the photo. */
function getAdjacentRegion(photo: GrayImage, nine: LocatedNine): Region | null {
  const start = projectAnchorRow(nine, nine.span.start);
  const end = projectAnchorRow(nine, nine.span.end);
  const center = interpolatePoints(start, end, 0.5 + (nine.nineIndex === 0 ? NINE_SPACING : -NINE_SPACING));
  if (center.x < 0 || center.x > photo.width || center.y < 0 || center.y > photo.height) {
    return null;
  }
  const radiusX = Math.abs(end.x - start.x) + 1.6 * Math.abs(end.y - start.y);
  const radiusY = Math.abs(end.y - start.y) + 1.6 * Math.abs(end.x - start.x);
  const x = clamp((center.x - radiusX) / photo.width, 0, 1);
  const y = clamp((center.y - radiusY) / photo.height, 0, 1);
  return {
    x,
    y,
    width: clamp((center.x + radiusX) / photo.width, 0, 1) - x,
    height: clamp((center.y + radiusY) / photo.height, 0, 1) - y,
  };
}

function isAdjacentNine(nine: LocatedNine, other: LocatedNine): boolean {
  const start = projectAnchorRow(nine, nine.span.start);
  const length = getDistance(start, projectAnchorRow(nine, nine.span.end));
  return (
    other.nineIndex !== nine.nineIndex &&
    other.plane.isTransposed === nine.plane.isTransposed &&
    getDistance(start, projectAnchorRow(other, other.span.start)) > 0.8 * length
  );
}

/** Returns the nines that the photo shows, front first. The result is empty when it shows no scorecard. */
export async function locateNines(
  photo: GrayImage,
  classifier: CellClassifier,
  course: Course,
): Promise<LocatedNine[]> {
  const searchRegion = (region: Region) =>
    searchGrid(traceGrid(photo, createDeskewedView(photo, region)), classifier, course);
  for (const region of SEARCH_REGIONS) {
    const nines = await searchRegion(region);
    const [nine] = nines;
    if (nines.length === getNineCount(course)) {
      return nines;
    }
    if (nine) {
      const adjacentRegion = getAdjacentRegion(photo, nine);
      const adjacentNines = adjacentRegion ? await searchRegion(adjacentRegion) : [];
      const otherNines = adjacentNines.filter((other) => isAdjacentNine(nine, other));
      return [nine, ...otherNines].sort((first, second) => first.nineIndex - second.nineIndex);
    }
    if (classifier.getClassifiedCellCount() > MAX_SEARCHED_CELL_COUNT) {
      break;
    }
  }
  return [];
}
