import { HOLES_PER_NINE } from "@turncard/lib/scoring/holes";
import { range, zip } from "es-toolkit";
import type { CellPrediction } from "../cells/cellPrediction";
import { getNineCount, sliceNine } from "../course";
import type { WrittenRow } from "../layout/readWrittenRows";

export interface HoleObservation {
  prediction: CellPrediction;
  holeNumber: number;
  par: number;
}

/** Both arrays are empty when the nine is not in the photo. */
export interface NineObservation {
  holes: HoleObservation[];
  /** The cells after the ninth hole, nearest first. */
  sums: CellPrediction[];
}

/** Returns one item per nine of `pars`. */
export function getObservations({ nines }: WrittenRow, pars: readonly number[]): NineObservation[] {
  return range(getNineCount({ pars })).map((nineIndex) => {
    const nine = nines[nineIndex];
    if (!nine) {
      return { holes: [], sums: [] };
    }
    const holes = zip(nine.holes, sliceNine(pars, nineIndex)).map(([prediction, par], position) => ({
      prediction,
      holeNumber: nineIndex * HOLES_PER_NINE + position + 1,
      par,
    }));
    return { holes, sums: nine.sums };
  });
}
