import { getPositionByValue } from "../scoring/positions";
import { getSortKey } from "../text/names";

export interface Ranking {
  /** "1" or "T3"; null for an unranked player. */
  position: string | null;
  rank: number | null;
}

interface RankingRule<Player> {
  isRanked(player: Player): boolean;
  /** The lowest value ranks first. */
  getValue(player: Player): number;
  /** Orders the players who share a value, highest first. */
  getHoleCount(player: Player): number;
}

/** Returns `players` in display order, with the unranked last. */
export function rankPlayers<Player extends { name: string }>(
  players: readonly Player[],
  { isRanked, getValue, getHoleCount }: RankingRule<Player>,
): (Player & Ranking)[] {
  const positionByValue = getPositionByValue(players.filter(isRanked).map(getValue));
  const rows = players.map((player) => ({
    player,
    position: isRanked(player) ? positionByValue.get(getValue(player)) : undefined,
    value: getValue(player),
    holeCount: getHoleCount(player),
    sortKey: getSortKey(player.name),
  }));
  rows.sort(
    (first, second) =>
      Number(!first.position) - Number(!second.position) ||
      first.value - second.value ||
      second.holeCount - first.holeCount ||
      Number(first.sortKey > second.sortKey) - Number(first.sortKey < second.sortKey),
  );
  return rows.map(({ player, position }) => ({
    position: position?.label ?? null,
    rank: position?.rank ?? null,
    ...player,
  }));
}
