import { HOLES_PER_NINE } from "@turncard/lib/scoring/holes";

/** What the app knows about the card before a scan. Both arrays have one item per hole. */
export interface Course {
  pars: readonly number[];
  strokeIndexes: readonly number[];
}

export function getNineCount({ pars }: Pick<Course, "pars">): number {
  return pars.length / HOLES_PER_NINE;
}

/** `nineIndex` is 0 for the front nine and 1 for the back nine. */
export function sliceNine<Item>(items: readonly Item[], nineIndex: number): Item[] {
  return items.slice(nineIndex * HOLES_PER_NINE, (nineIndex + 1) * HOLES_PER_NINE);
}
