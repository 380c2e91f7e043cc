import { HOLES_PER_NINE } from "@turncard/lib/scoring/holes";
import { maxBy, range, sum, sumBy } from "es-toolkit";
import { getValueProbability } from "../cells/cellPrediction";
import { type Course, getNineCount, sliceNine } from "../course";
import { getCenter, getLength, type Interval } from "../grid/grid";
import type { PrintedRow } from "./readPrintedRows";

export interface NineMatch {
  nineIndex: number;
  /** From the start of the first hole's column to the end of the ninth's. */
  span: Interval;
  /** The y of the printed hole numbers, stroke indexes and pars, in that order; undefined when not found. */
  anchors: (number | undefined)[];
  /** Roughly the number of printed values that match, beyond what chance explains. */
  score: number;
}

interface ColumnRun {
  span: Interval;
  /** One grid column per hole; -1 where the grid has none. */
  columnIndexes: number[];
}

export const PAR_ANCHOR_INDEX = 2;

const CHANCE_MATCH_COUNT = 1.5;
/** Half of all pars are 4, so any row of pars matches in part. */
const CHANCE_PAR_MATCH_COUNT = 4.5;
/** Courses with named nines number the back nine from 1 as well. */
const RENUMBERED_WEIGHT = 0.6;
/** Low enough that four scores which happen to equal their hole numbers do not make a player's row an anchor. */
const HANDWRITING_WEIGHT = 0.6;
const MIN_ANCHOR_SCORE = 1;
const READING_ORDER_SCORE = 1.5;
const MIN_SCORE = 3.5;
/** Enough for a nine that continues a printed row of the other nine. */
const MIN_CONTINUATION_SCORE = 1.2;
/** Positions within a nine that two grid columns may have. The outer columns are the likeliest to be lost. */
const REFERENCE_POSITIONS = [
  [0, 8],
  [1, 7],
  [0, 5],
  [3, 8],
] as const;

function hasPitch(column: Interval, pitch: number): boolean {
  return Math.abs(getLength(column) - pitch) < 0.25 * pitch;
}

function createColumnRun(columns: Interval[], firstCenter: number, pitch: number): ColumnRun {
  const columnIndexes = range(HOLES_PER_NINE).map((position) =>
    columns.findIndex((column) => Math.abs(getCenter(column) - firstCenter - position * pitch) < 0.4 * pitch),
  );
  const getRegularColumn = (position: number) => {
    const column = columns[columnIndexes[position] ?? -1];
    return column && hasPitch(column, pitch) ? column : undefined;
  };
  const start = getRegularColumn(0)?.start ?? firstCenter - pitch / 2;
  const end = getRegularColumn(HOLES_PER_NINE - 1)?.end ?? firstCenter + (HOLES_PER_NINE - 0.5) * pitch;
  return { span: { start, end }, columnIndexes };
}

/** Returns every way to lay nine equal columns over `columns`, which tolerates missing and extra grid lines. */
function findColumnRuns(columns: Interval[]): ColumnRun[] {
  const runs: ColumnRun[] = [];
  for (const [firstPosition, lastPosition] of REFERENCE_POSITIONS) {
    for (const first of columns) {
      for (const last of columns) {
        const pitch = (getCenter(last) - getCenter(first)) / (lastPosition - firstPosition);
        if ([first, last].every((column) => hasPitch(column, pitch))) {
          runs.push(createColumnRun(columns, getCenter(first) - firstPosition * pitch, pitch));
        }
      }
    }
  }
  return runs;
}

function countMatches({ predictions }: PrintedRow, { columnIndexes }: ColumnRun, values: number[]): number {
  return sum(
    values.map((value, position) => {
      const prediction = predictions[columnIndexes[position] ?? -1];
      return prediction
        ? (prediction.kind.printed + HANDWRITING_WEIGHT * prediction.kind.written) *
            getValueProbability(prediction, value)
        : 0;
    }),
  );
}

function scoreRun(printedRows: PrintedRow[], run: ColumnRun, course: Course, nineIndex: number): NineMatch {
  function matchSequence(values: number[], chanceMatchCount: number, weight = 1) {
    const best = maxBy(printedRows, (printedRow) => countMatches(printedRow, run, values));
    const score = best ? weight * Math.max(0, countMatches(best, run, values) - chanceMatchCount) : 0;
    return { score, anchor: best && score > MIN_ANCHOR_SCORE ? getCenter(best.row) : undefined };
  }
  const numbered = matchSequence(sliceNine(range(1, 19), nineIndex), CHANCE_MATCH_COUNT);
  const renumbered = matchSequence(range(1, 10), CHANCE_MATCH_COUNT, RENUMBERED_WEIGHT);
  const sequences = [
    numbered.score >= renumbered.score ? numbered : renumbered,
    matchSequence(sliceNine(course.strokeIndexes, nineIndex), CHANCE_MATCH_COUNT),
    matchSequence(sliceNine(course.pars, nineIndex), CHANCE_PAR_MATCH_COUNT),
  ];
  return {
    nineIndex,
    span: run.span,
    anchors: sequences.map(({ anchor }) => anchor),
    score: sumBy(sequences, ({ score }) => score),
  };
}

/** True when the nines use the same columns, as two tables one above the other do. */
export function shareColumns(first: NineMatch, second: NineMatch): boolean {
  const overlap = Math.min(first.span.end, second.span.end) - Math.max(first.span.start, second.span.start);
  return overlap > getLength(first.span) / HOLES_PER_NINE / 2;
}

function isOtherNine(match: NineMatch, other: NineMatch): boolean {
  if (other.nineIndex === match.nineIndex) {
    return false;
  }
  const shareRow = match.anchors.some((anchor, index) => anchor !== undefined && anchor === other.anchors[index]);
  if (shareColumns(match, other)) {
    const haveHoleNumbers = match.anchors[0] !== undefined && other.anchors[0] !== undefined;
    return other.score >= MIN_SCORE && haveHoleNumbers && !shareRow;
  }
  return other.score >= MIN_SCORE || shareRow;
}

/** Two tables numbered 1 to 9 that nothing else tells apart are taken in reading order. */
function scoreSelection([first, second]: NineMatch[]): number {
  const isInReadingOrder = first && second && first.span.start < second.span.start;
  return (first?.score ?? 0) + (second?.score ?? 0) + (isInReadingOrder ? READING_ORDER_SCORE : 0);
}

/** Locates each nine of `course` by its printed hole numbers, stroke indexes and pars. The front nine comes first. */
export function matchNines(columns: Interval[], printedRows: PrintedRow[], course: Course): NineMatch[] {
  const matches = findColumnRuns(columns)
    .flatMap((run) => range(getNineCount(course)).map((nineIndex) => scoreRun(printedRows, run, course, nineIndex)))
    .filter(({ score }) => score >= MIN_CONTINUATION_SCORE)
    .sort((first, second) => second.score - first.score);
  const selections = matches
    .filter(({ score }) => score >= MIN_SCORE)
    .map((match) => {
      const other = matches.find((candidate) => isOtherNine(match, candidate));
      return other ? [match, other].sort((first, second) => first.nineIndex - second.nineIndex) : [match];
    });
  return maxBy(selections, scoreSelection) ?? [];
}
