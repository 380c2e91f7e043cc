import { sortBy, zip } from "es-toolkit";
import type { EntryChange } from "../callables/outings";
import { computePlayingHandicap } from "../handicap/playingHandicap";
import { type Entry, sortByRosterOrder } from "../schema/entry";
import type { OutingDetails } from "../schema/outing";
import { fitStartHole } from "./foursomeArrangement";

type StrokeSettings = Pick<OutingDetails, "course" | "holeRange">;

/** Applies `change`. Once the entry has a score, only setting or clearing an override changes its strokes. */
export function applyEntryChange(
  entry: Entry,
  change: EntryChange,
  { course, holeRange, hasScore }: StrokeSettings & { hasScore: boolean },
): Entry {
  const {
    name: displayName = entry.displayName,
    handicapIndex = entry.handicapIndex,
    playingHandicapOverride = entry.isHandicapOverridden ? entry.playingHandicap : null,
    foursome = entry.foursome,
    startHole = entry.startHole,
    team = entry.team,
    isInMoney = entry.isInMoney,
    isWithdrawn = entry.status === "withdrawn",
  } = change;
  const isRecomputed = entry.isHandicapOverridden || (handicapIndex !== entry.handicapIndex && !hasScore);
  const derivedHandicap = isRecomputed
    ? computePlayingHandicap(handicapIndex, course, holeRange)
    : entry.playingHandicap;
  return {
    ...entry,
    displayName,
    handicapIndex,
    playingHandicap: playingHandicapOverride ?? derivedHandicap,
    isHandicapOverridden: playingHandicapOverride !== null,
    foursome,
    startHole,
    team,
    isInMoney,
    status: isWithdrawn ? "withdrawn" : "active",
  };
}

/** Gives the entries of `entryIds` their own `rosterIndex` values in that order. An unknown or repeated id is ignored. */
export function reorderEntries(entries: readonly Entry[], entryIds: readonly string[]): Entry[] {
  const listedEntries = sortByRosterOrder(entries.filter(({ id }) => entryIds.includes(id)));
  const reorderedEntries = sortBy(listedEntries, [({ id }) => entryIds.indexOf(id)]);
  const rosterIndexes = listedEntries.map((entry) => entry.rosterIndex);
  const rosterIndexByEntry = new Map(zip(reorderedEntries, rosterIndexes));
  return entries.map((entry) => ({ ...entry, rosterIndex: rosterIndexByEntry.get(entry) ?? entry.rosterIndex }));
}

function isHoleCountChanged(
  previous: Pick<StrokeSettings, "holeRange">,
  next: Pick<StrokeSettings, "holeRange">,
): boolean {
  return (previous.holeRange === "all") !== (next.holeRange === "all");
}

/**
 * Returns `entry` for an outing whose course or holes changed. Frozen strokes are recomputed only between 9 and 18
 * holes, where keeping them would double or halve the allowance. An override always stays.
 */
export function applyDetailsChange(
  entry: Entry,
  { previous, next, hasScore }: { previous: StrokeSettings; next: StrokeSettings; hasScore: boolean },
): Entry {
  const isKept = entry.isHandicapOverridden || (hasScore && !isHoleCountChanged(previous, next));
  return {
    ...entry,
    startHole: fitStartHole(entry.startHole, next.holeRange),
    playingHandicap: isKept
      ? entry.playingHandicap
      : computePlayingHandicap(entry.handicapIndex, next.course, next.holeRange),
  };
}
