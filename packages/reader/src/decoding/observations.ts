import { HOLES_PER_NINE } from "@turncard/lib/scoring/holes";
import { range, zip } from "es-toolkit";
import type { CellPrediction } from "../cells/cellPrediction";
import { type Course, getNineCount, sliceNine } from "../course";
import type { WrittenRow } from "../layout/readWrittenRows";

export interface HoleObservation {
  prediction: CellPrediction;
  holeNumber: number;
  par: number;
  strokeIndex: number;
}

/** Both arrays are empty when the nine is not in the photo. */
export interface NineObservation {
  holes: HoleObservation[];
  /** The cells after the ninth hole, nearest first. */
  sums: CellPrediction[];
}

/** Returns one item per nine of `course`. */
export function getObservations({ nines }: WrittenRow, course: Course): NineObservation[] {
  return range(getNineCount(course)).map((nineIndex) => {
    const nine = nines[nineIndex];
    if (!nine) {
      return { holes: [], sums: [] };
    }
    const columns = zip(nine.holes, sliceNine(course.pars, nineIndex), sliceNine(course.strokeIndexes, nineIndex));
    const holes = columns.map(([prediction, par, strokeIndex], position) => ({
      prediction,
      holeNumber: nineIndex * HOLES_PER_NINE + position + 1,
      par,
      strokeIndex,
    }));
    return { holes, sums: nine.sums };
  });
}
