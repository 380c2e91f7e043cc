import { computePlayerTotals } from "@turncard/lib/scoring/playerTotals";
import type { Round, RoundPlayer } from "@turncard/lib/scoring/round";
import { findCardPlayer } from "@turncard/lib/scoring/scorecardRows";
import type { BoardView, Standing } from "@turncard/lib/scoring/standings";
import { uniqBy } from "es-toolkit";

/** A best-ball team has a card for each player; a scramble team has one card. */
export function listCardPlayers({ entryIds }: Pick<Standing, "entryIds">, round: Round): RoundPlayer[] {
  const players = entryIds.flatMap((entryId) => findCardPlayer(round, entryId) ?? []);
  return uniqBy(players, ({ entryId }) => entryId);
}

/** Returns the strokes that count for `standing` on each of `round.holes`; null where it has no score. */
export function getCountedStrokes(
  standing: Pick<Standing, "entryIds">,
  round: Round,
  view: BoardView,
): (number | null)[] {
  const players = listCardPlayers(standing, round);
  return round.holes.map((hole) => {
    const strokeCounts = players.flatMap((player) => computePlayerTotals(player, round, [hole])?.[view] ?? []);
    return strokeCounts.length > 0 ? Math.min(...strokeCounts) : null;
  });
}
