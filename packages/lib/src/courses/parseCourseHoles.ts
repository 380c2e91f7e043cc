import { unzip } from "es-toolkit";
import { PAR_VALUES } from "../schema/course";
import { HOLES_PER_COURSE, HOLES_PER_NINE } from "../scoring/holes";
import type { CourseHoles } from "./courseCard";

/** One row or column of a pasted scorecard. */
interface Series {
  label: string;
  values: number[];
}

function parseLine(line: string): Series {
  return {
    label: line.replace(/\b(out|in|tot|total)\b|[^a-z]/gi, "").toLowerCase(),
    values: (line.match(/\d+(\.\d+)?/g) ?? []).map(Number),
  };
}

function isHoleCount(count: number): boolean {
  return count === HOLES_PER_NINE || count === HOLES_PER_COURSE;
}

/** Returns the columns of a card that has a line for each hole. */
function readColumns(lines: readonly Series[]): Series[] {
  const holeLines: number[][] = [];
  for (const { values } of lines) {
    if (values[0] === holeLines.length + 1) holeLines.push(values);
  }
  if (!isHoleCount(holeLines.length)) return [];
  return unzip(holeLines).map((values, columnIndex) => ({ label: String(columnIndex), values }));
}

function isHoleNumbers({ label, values }: Series): boolean {
  const isConsecutive = values.every((value, index) => index === 0 || value - 1 === values[index - 1]);
  return isConsecutive && !/index|handicap|hcp|hdcp|^si$/.test(label);
}

function isPars({ values }: Series): boolean {
  return values.every((value) => PAR_VALUES.includes(value));
}

/** Returns the first series, continued by the next of the same label when the card is in two nines. */
function joinNines(candidates: readonly Series[]): number[] {
  return candidates
    .filter(({ label }) => label === candidates[0]?.label)
    .flatMap(({ values }) => values)
    .slice(0, HOLES_PER_COURSE);
}

/**
 * Finds the pars and stroke indexes in a scorecard copied as rows or as a line for each hole. Hole numbers, yardages
 * and totals are skipped. A row that is not found is empty.
 */
export function parseCourseHoles(text: string): CourseHoles {
  const lines = text.split(/[\r\n]+/).map(parseLine);
  const candidates = [...readColumns(lines), ...lines]
    .map(({ label, values }) => ({ label, values: values.filter((value) => value >= 1 && value <= HOLES_PER_COURSE) }))
    .filter((series) => isHoleCount(series.values.length) && series.values.every(Number.isInteger))
    .filter((series) => !isHoleNumbers(series));
  return {
    pars: joinNines(candidates.filter(isPars)),
    strokeIndexes: joinNines(candidates.filter((series) => !isPars(series) && !series.label.endsWith("par"))),
  };
}
