import { sortBy } from "es-toolkit";
import type { Outing } from "../schema/outing";

type ListedOuting = Pick<Outing, "date" | "status" | "createdAt">;

export interface HomeOutings<Item> {
  /** The outing being played: today's newest open one, otherwise the latest that was never finished. */
  current: Item | undefined;
  /** The outing on Home's first card: `current`, otherwise today's finished one, otherwise the next one. */
  featured: Item | undefined;
  /** The open outings other than `featured`, soonest first. */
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
  const finished = outingsByDate.filter((outing) => outing.status === "finished").reverse();
  const featured = current ?? finished.find((outing) => outing.date === today) ?? openOutings[0];
  return { current, featured, open: openOutings.filter((outing) => outing !== featured), finished };
}
