import { isEqual, isNotNil, range, sum } from "es-toolkit";
import { z } from "zod";
import { type Course, describeDuplicateStrokeIndex } from "../schema/course";
import { HOLES_PER_COURSE, HOLES_PER_NINE } from "../scoring/holes";
import { joinDetails } from "../text/phrases";

export const CARD_ROWS = ["pars", "strokeIndexes"] as const;
export type CardRow = (typeof CARD_ROWS)[number];

export const CARD_ROW_LABELS: Record<CardRow, string> = { pars: "par", strokeIndexes: "stroke index" };

export type CourseHoles = Pick<Course, CardRow>;

const cardRowSchema = z.array(z.int().nullable());

/** A scorecard being entered. Each row has 18 items, of which the first `holeCount` are used; null is an empty cell. */
export const courseCardSchema = z.object({ holeCount: z.int(), pars: cardRowSchema, strokeIndexes: cardRowSchema });
export type CourseCard = z.infer<typeof courseCardSchema>;

export interface CardCell {
  row: CardRow;
  holeIndex: number;
}

/** Returns a nine played twice, with the odd stroke indexes on the front nine and the even ones on the back. */
function repeatNine({ pars, strokeIndexes }: CourseHoles): CourseHoles {
  const ranks = strokeIndexes.map((strokeIndex) => strokeIndexes.filter((other) => other <= strokeIndex).length);
  return {
    pars: [...pars, ...pars],
    strokeIndexes: [...ranks.map((rank) => rank * 2 - 1), ...ranks.map((rank) => rank * 2)],
  };
}

function getFrontNine({ pars, strokeIndexes }: CourseHoles): CourseHoles {
  return { pars: pars.slice(0, HOLES_PER_NINE), strokeIndexes: strokeIndexes.slice(0, HOLES_PER_NINE) };
}

export function isNineHoleCourse({ pars, strokeIndexes }: CourseHoles): boolean {
  const holes = { pars, strokeIndexes };
  return isEqual(repeatNine(getFrontNine(holes)), holes);
}

/** Returns "Par 72 · 71.2 / 128", or "9 holes · Par 35". */
export function describeCourse(course: Course): string {
  const isNineHoles = isNineHoleCourse(course);
  const par = sum((isNineHoles ? getFrontNine(course) : course).pars);
  return joinDetails(
    isNineHoles && "9 holes",
    `Par ${par}`,
    [course.rating, course.slope].filter(isNotNil).join(" / "),
  );
}

/** Returns a card that holds `holes`. It is a nine-hole card when the longer row has nine items. */
export function createCourseCard({ pars, strokeIndexes }: CourseHoles): CourseCard {
  const padRow = (values: number[]): (number | null)[] => range(HOLES_PER_COURSE).map((index) => values[index] ?? null);
  return {
    holeCount: Math.max(pars.length, strokeIndexes.length) === HOLES_PER_NINE ? HOLES_PER_NINE : HOLES_PER_COURSE,
    pars: padRow(pars),
    strokeIndexes: padRow(strokeIndexes),
  };
}

export function toCourseCard(course: CourseHoles): CourseCard {
  return createCourseCard(isNineHoleCourse(course) ? getFrontNine(course) : course);
}

/** Returns the 18 holes of a card for which `findCardError` returns null. */
export function toCourseHoles({ holeCount, pars, strokeIndexes }: CourseCard): CourseHoles {
  const holes = {
    pars: pars.slice(0, holeCount).filter(isNotNil),
    strokeIndexes: strokeIndexes.slice(0, holeCount).filter(isNotNil),
  };
  return holeCount === HOLES_PER_NINE ? repeatNine(holes) : holes;
}

/** Returns the cells in entry order: every par, then every stroke index. */
function listCells({ holeCount }: CourseCard): CardCell[] {
  return CARD_ROWS.flatMap((row) => range(holeCount).map((holeIndex) => ({ row, holeIndex })));
}

export function findEmptyCell(card: CourseCard): CardCell | null {
  return listCells(card).find(({ row, holeIndex }) => card[row][holeIndex] === null) ?? null;
}

/** Returns the cell after `cell` in entry order, or null after the last. */
export function findNextCell(card: CourseCard, cell: CardCell): CardCell | null {
  const cells = listCells(card);
  return cells[cells.findIndex((other) => isEqual(other, cell)) + 1] ?? null;
}

export function setCellValue(card: CourseCard, { row, holeIndex }: CardCell, value: number): CourseCard {
  return { ...card, [row]: card[row].map((storedValue, index) => (index === holeIndex ? value : storedValue)) };
}

export function getCardStrokeIndexes({ strokeIndexes, holeCount }: CourseCard): (number | null)[] {
  return strokeIndexes.slice(0, holeCount);
}

/** Returns the user's message for the card's first duplicate stroke index or empty cell. */
export function findCardError(card: CourseCard): string | null {
  const emptyCell = findEmptyCell(card);
  return (
    describeDuplicateStrokeIndex(getCardStrokeIndexes(card)) ??
    (emptyCell && `Hole ${emptyCell.holeIndex + 1} needs a ${CARD_ROW_LABELS[emptyCell.row]}.`)
  );
}
