import { getPositionByValue } from "../scoring/positions";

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

const nameCollator = new Intl.Collator("en");

/** Returns `players` in display order, with the unranked last. */
export function rankPlayers<Player extends { name: string }>(
  players: readonly Player[],
  { isRanked, getValue, getHoleCount }: RankingRule<Player>,
): (Player & Ranking)[] {
  const positionByValue = getPositionByValue(players.filter(isRanked).map(getValue));
  const comparePlayers = (first: Player, second: Player): number =>
    Number(isRanked(second)) - Number(isRanked(first)) ||
    getValue(first) - getValue(second) ||
    getHoleCount(second) - getHoleCount(first) ||
    nameCollator.compare(first.name, second.name);

  return [...players].sort(comparePlayers).map((player) => {
    const position = isRanked(player) ? positionByValue.get(getValue(player)) : undefined;
    return { position: position?.label ?? null, rank: position?.rank ?? null, ...player };
  });
}
