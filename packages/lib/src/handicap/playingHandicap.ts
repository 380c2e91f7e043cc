import { sum } from "es-toolkit";
import type { Course } from "../schema/course";
import type { HoleRange } from "../schema/outing";
import { divideAndRound, toTenths } from "./rounding";

export const STANDARD_SLOPE = 113;

/** Returns `index × slope / 113 + rating − par`, halved for nine holes and then rounded; 0 when there is no index. */
export function computePlayingHandicap(handicapIndex: number | null, course: Course, holeRange: HoleRange): number {
  if (handicapIndex === null) return 0;
  const par = sum(course.pars);
  const ratingOverParTenths = toTenths(course.rating ?? par) - toTenths(par);
  const numerator = toTenths(handicapIndex) * (course.slope ?? STANDARD_SLOPE) + ratingOverParTenths * STANDARD_SLOPE;
  return divideAndRound(numerator, 10 * STANDARD_SLOPE * (holeRange === "all" ? 1 : 2));
}
