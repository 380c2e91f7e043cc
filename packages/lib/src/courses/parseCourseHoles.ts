import { groupBy, uniq, unzip } from "es-toolkit";
import { PAR_VALUES } from "../schema/course";
import { HOLES_PER_COURSE, HOLES_PER_NINE } from "../scoring/holes";
import type { CourseHoles } from "./courseCard";

const PAR_LABEL_PATTERN = /par$/;
const STROKE_INDEX_LABEL_PATTERN = /index|handicap|hcp|hdcp|^si$/;
/** The break before a line that holds one number. A table copied from a web page can have a line for each cell. */
const CELL_BREAK_PATTERN = /[\r\n]+(?= *\d+ *$)/gm;

/** One row or column of a pasted scorecard. */
interface Series {
  label: string;
  /** The numbers that can be a hole number, a par or a stroke index, which excludes yardages and totals. */
  values: number[];
}

function parseLine(line: string): Series {
  const numbers = (line.match(/\d+(\.\d+)?/g) ?? []).map(Number);
  return {
    label: line.replace(/\b(out|in|front|back|nine|tot|total)\b|[^a-z]/gi, "").toLowerCase(),
    values: numbers.filter((value) => Number.isInteger(value) && value >= 1 && value <= HOLES_PER_COURSE),
  };
}

function isHoleCount(count: number): boolean {
  return count === HOLES_PER_NINE || count === HOLES_PER_COURSE;
}

function isConsecutive(values: readonly number[]): boolean {
  return values.every((value, index) => index === 0 || value - 1 === values[index - 1]);
}

/** Returns the columns of a card that has a line for each hole: 9 or 18 lines with the same number of values. */
function readColumns(lines: readonly Series[]): Series[] {
  const rows = lines.map(({ values }) => values).filter((values) => values.length > 0);
  const holeRows = Object.values(groupBy(rows, (values) => values.length)).find(({ length }) => isHoleCount(length));
  const columns = unzip(holeRows ?? []);
  // Equal labels make `joinNines` continue a front-nine column with the back-nine column beside it.
  const hasNinesSideBySide = columns.some((values) => values[0] === HOLES_PER_NINE + 1 && isConsecutive(values));
  return columns.map((values, columnIndex) => ({ label: hasNinesSideBySide ? "" : String(columnIndex), values }));
}

function canBePars({ values }: Series): boolean {
  return values.every((value) => PAR_VALUES.includes(value));
}

/** A labelled row is accepted with a duplicate, which the course editor then names. */
function canBeStrokeIndexes({ label, values }: Series): boolean {
  return STROKE_INDEX_LABEL_PATTERN.test(label) || (uniq(values).length === values.length && !isConsecutive(values));
}

/**
 * Returns the first series whose label matches `labelPattern`, or the first of all. On a card in two nines, the second
 * half of the series with that label is the back nine.
 */
function joinNines(candidates: readonly Series[], labelPattern: RegExp): number[] {
  const firstSeries = candidates.find(({ label }) => labelPattern.test(label)) ?? candidates[0];
  if (!firstSeries) return [];
  const sameLabelSeries = candidates.filter(({ label }) => label === firstSeries.label);
  const backNine = sameLabelSeries[Math.ceil(sameLabelSeries.length / 2)]?.values ?? [];
  return [...firstSeries.values, ...backNine].slice(0, HOLES_PER_COURSE);
}

/**
 * Finds the pars and stroke indexes in a scorecard copied as rows, as a line for each hole or as a line for each cell.
 * Hole numbers, yardages and totals are skipped. A row that is not found is empty.
 */
export function parseCourseHoles(text: string): CourseHoles {
  const lines = text
    .replace(CELL_BREAK_PATTERN, " ")
    .split(/[\r\n]+/)
    .map(parseLine);
  const rows = lines.filter(({ values }) => isHoleCount(values.length));
  const candidates = rows.some(canBePars) ? rows : [...readColumns(lines), ...rows];
  return {
    pars: joinNines(candidates.filter(canBePars), PAR_LABEL_PATTERN),
    strokeIndexes: joinNines(candidates.filter(canBeStrokeIndexes), STROKE_INDEX_LABEL_PATTERN),
  };
}
