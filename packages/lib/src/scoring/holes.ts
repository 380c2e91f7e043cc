import type { Course } from "../schema/course";
import type { HoleRange } from "../schema/outing";
import type { Nine } from "../schema/score";

export const HOLES_PER_NINE = 9;
export const HOLES_PER_COURSE = 18;

export interface Hole {
  number: number;
  par: number;
  strokeIndex: number;
  /** 1-based rank of `strokeIndex` among the holes being played. */
  strokeIndexRank: number;
}

export function getNine(holeNumber: number): Nine {
  return holeNumber <= HOLES_PER_NINE ? "front" : "back";
}

/** Returns the holes of `holeRange` in hole-number order. */
export function getHoles(course: Pick<Course, "pars" | "strokeIndexes">, holeRange: HoleRange): Hole[] {
  const holes = course.pars
    .map((par, index) => ({ number: index + 1, par, strokeIndex: course.strokeIndexes[index] ?? index + 1 }))
    .filter((hole) => holeRange === "all" || getNine(hole.number) === holeRange);
  return holes.map((hole) => ({
    ...hole,
    strokeIndexRank: holes.filter((other) => other.strokeIndex <= hole.strokeIndex).length,
  }));
}

export function getFirstHoleNumber(holeRange: HoleRange): number {
  return holeRange === "back" ? HOLES_PER_NINE + 1 : 1;
}

/** Returns `holes` from `startHole` onward, wrapping. A `startHole` outside `holes` starts at the first hole. */
export function getPlayOrder(holes: readonly Hole[], startHole: number): Hole[] {
  const startIndex = holes.findIndex((hole) => hole.number === startHole);
  return startIndex > 0 ? holes.slice(startIndex).concat(holes.slice(0, startIndex)) : holes.slice();
}
