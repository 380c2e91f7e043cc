import { mergeScrambleTeam } from "../scoring/competitors";
import { getScore, groupPlayers, hasStarted, type Round, type RoundPlayer } from "../scoring/round";

export type CardStatus = "notStarted" | "incomplete" | "complete" | "withdrawn";

export interface CardProgress {
  /** In a scramble, the whole team as one player. */
  player: RoundPlayer;
  status: CardStatus;
  thru: number;
  /** Hole numbers, ascending. */
  missingHoles: number[];
}

export function getStartedEntryIds({ players, holes }: Round): Set<string> {
  return new Set(players.filter((player) => hasStarted(player, holes)).map((player) => player.entryId));
}

function getCardStatus(player: RoundPlayer, thru: number, holeCount: number): CardStatus {
  if (player.isWithdrawn) return "withdrawn";
  if (thru === 0) return "notStarted";
  return thru === holeCount ? "complete" : "incomplete";
}

/** Returns the progress of each scorecard: one a player, or one a team in a scramble. */
export function computeCardProgress({ format, players, holes }: Round): CardProgress[] {
  const cardHolders =
    format === "scramble" ? groupPlayers(players, (player) => player.foursome).map(mergeScrambleTeam) : players;
  return cardHolders.map((player) => {
    const missingHoles = holes.filter((hole) => getScore(player, hole) === null).map((hole) => hole.number);
    const thru = holes.length - missingHoles.length;
    return { player, status: getCardStatus(player, thru, holes.length), thru, missingHoles };
  });
}

/** Returns the holes that a rain finish ignores. Withdrawn players and players with no score do not affect them. */
export function findRainIgnoredHoles(round: Round): number[] {
  const incompleteCards = computeCardProgress(round).filter((card) => card.status === "incomplete");
  const missingHoles = new Set(incompleteCards.flatMap((card) => card.missingHoles));
  return round.holes.map((hole) => hole.number).filter((holeNumber) => missingHoles.has(holeNumber));
}
