import { HOLES_PER_NINE } from "@turncard/lib/scoring/holes";
import { maxBy, median, range, uniq } from "es-toolkit";
import { createIntervals, getLength, type Interval } from "./grid";
import { findPeaks, type Profile } from "./profile";

interface EdgePath {
  edges: number[];
  score: number;
}

/** How far a hole edge may lie from its evenly spaced position, in column widths. */
const MAX_EDGE_OFFSET = 0.75;
const SPACING_PENALTY = 4;
const OFFSET_PENALTY = 0.3;
/** OUT or IN, and two more columns, one of which may be the total. */
const SUM_COLUMN_COUNT = 3;
const MAX_RESTORED_ROW_COUNT = 4;
/** Fractions of the highest peak of a profile. */
const STRONG_LINE_HEIGHT = 0.33;
const WEAK_LINE_HEIGHT = 0.14;

function getMedianSpacing(edges: number[]): number {
  return median(createIntervals(edges).map(getLength));
}

/**
 * Returns the ten edges of the hole columns near `span`, by Viterbi search. Edges prefer even spacing, which restores a
 * missing line, but follow the evidence through perspective or a fold.
 */
export function fitHoleEdges(profile: Profile, span: Interval): number[] {
  const pitch = getLength(span) / HOLES_PER_NINE;
  const maxEvidence = Math.max(...profile) || 1;
  const maxOffset = Math.round(MAX_EDGE_OFFSET * pitch);
  const emptyPath: EdgePath = { edges: [], score: 0 };
  const scoreStep = ({ edges, score }: EdgePath, edge: number) =>
    score - SPACING_PENALTY * ((edge - (edges.at(-1) ?? edge - pitch)) / pitch - 1) ** 2;

  let paths = [emptyPath];
  for (const edgeIndex of range(HOLES_PER_NINE + 1)) {
    const previousPaths = paths;
    paths = range(-maxOffset, maxOffset + 1).map((offset) => {
      const edge = Math.round(span.start + edgeIndex * pitch) + offset;
      const previous = maxBy(previousPaths, (path) => scoreStep(path, edge)) ?? emptyPath;
      const evidence = (profile[edge] ?? 0) / maxEvidence - OFFSET_PENALTY * (offset / pitch) ** 2;
      return { edges: [...previous.edges, edge], score: scoreStep(previous, edge) + evidence };
    });
  }
  return maxBy(paths, ({ score }) => score)?.edges ?? [];
}

/** Returns the columns that follow the ninth hole's edge at `lastHoleEdge`. */
export function fitSumColumns(profile: Profile, lastHoleEdge: number, pitch: number): Interval[] {
  const peaks = findPeaks(profile, { minDistance: 0.3 * pitch, minRelativeHeight: 0.25 });
  const columns: Interval[] = [];
  while (columns.length < SUM_COLUMN_COUNT) {
    const start = columns.at(-1)?.end ?? lastHoleEdge;
    const end = peaks.find((peak) => peak > start + 0.7 * pitch && peak < start + 2.8 * pitch);
    columns.push({ start, end: end ?? start + 1.2 * pitch });
  }
  return columns;
}

/** Drops an edge that divides one row of the usual height in two. */
function removeExtraEdges(edges: number[], rowHeight: number): number[] {
  const keptEdges: number[] = [];
  for (const [index, edge] of edges.entries()) {
    const mergedHeight =
      (edges[index + 1] ?? Number.POSITIVE_INFINITY) - (keptEdges.at(-1) ?? Number.NEGATIVE_INFINITY);
    if (mergedHeight > 1.2 * rowHeight) {
      keptEdges.push(edge);
    }
  }
  return keptEdges;
}

/** Divides a row whose height is a multiple of the usual height. */
function restoreMissingEdges(row: Interval, rowHeight: number): Interval[] {
  const rowCount = Math.floor(getLength(row) / rowHeight + 0.25);
  if (rowCount < 2 || rowCount > MAX_RESTORED_ROW_COUNT) {
    return [row];
  }
  return createIntervals(range(rowCount + 1).map((index) => row.start + (index * getLength(row)) / rowCount));
}

/**
 * Returns the positions of lines at least `minDistance` apart. A weak line counts only where the strong ones leave
 * room for it. One more is added at each end, where a table may have no border or leave the photo.
 */
export function findEdges(profile: Profile, minDistance: number): number[] {
  const strongPeaks = findPeaks(profile, { minDistance, minRelativeHeight: STRONG_LINE_HEIGHT });
  if (strongPeaks.length < 2) {
    return [];
  }
  const spacing = getMedianSpacing(strongPeaks);
  const weakPeaks = findPeaks(profile, { minDistance: 0.58 * spacing, minRelativeHeight: WEAK_LINE_HEIGHT });
  const hasRoom = (peak: number) => strongPeaks.every((strongPeak) => Math.abs(peak - strongPeak) >= minDistance);
  const peaks = [...strongPeaks, ...weakPeaks.filter(hasRoom)].sort((first, second) => first - second);
  return [Math.min(...peaks) - spacing, ...peaks, Math.max(...peaks) + spacing];
}

/** Returns the intervals between `edges`, corrected on the assumption that most rows have the same height. */
export function repairRows(edges: number[]): Interval[] {
  const rowHeight = getMedianSpacing(edges);
  return createIntervals(removeExtraEdges(edges, rowHeight)).flatMap((row) => restoreMissingEdges(row, rowHeight));
}

/** Returns the intervals between `edges`, each followed by its parts where a line inside it may be missing. */
export function createCandidateIntervals(edges: number[]): Interval[] {
  const spacing = getMedianSpacing(edges);
  return createIntervals(edges).flatMap((interval) => uniq([interval, ...restoreMissingEdges(interval, spacing)]));
}
