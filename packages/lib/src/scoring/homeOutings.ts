import { sortBy } from "es-toolkit";
import type { Outing } from "../schema/outing";

type ListedOuting = Pick<Outing, "date" | "status" | "createdAt">;

export interface HomeOutings<Item> {
  /** The outing being played: today's newest open one, otherwise the latest that was never finished. */
  current: Item | undefined;
  /** The other open outings, soonest first. */
  open: Item[];
  /** Newest first. */
  finished: Item[];
}

export function groupHomeOutings<Item extends ListedOuting>(
  outings: readonly Item[],
  today: string,
): HomeOutings<Item> {
  const outingsByDate = sortBy(outings, ["date", "createdAt"]);
  const openOutings = outingsByDate.filter((outing) => outing.status === "open");
  const current = openOutings.filter((outing) => outing.date <= today).pop();
  return {
    current,
    open: openOutings.filter((outing) => outing !== current),
    finished: outingsByDate.filter((outing) => outing.status === "finished").reverse(),
  };
}
