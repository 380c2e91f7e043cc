import { mergeScrambleTeam } from "../scoring/competitors";
import { getScore, groupPlayers, hasStarted, type Round, type RoundPlayer } from "../scoring/round";

export interface IncompleteCard {
  /** In a scramble, the whole team as one player. */
  player: RoundPlayer;
  /** Hole numbers, ascending. */
  missingHoles: number[];
}

export function getStartedEntryIds({ players, holes }: Round): Set<string> {
  return new Set(players.filter((player) => hasStarted(player, holes)).map((player) => player.entryId));
}

function getCardHolders({ format, players }: Round): readonly RoundPlayer[] {
  return format === "scramble" ? groupPlayers(players, (player) => player.foursome).map(mergeScrambleTeam) : players;
}

/** Returns the cards with unscored holes. Withdrawn players and players with no score are not expected to finish. */
export function findIncompleteCards(round: Round): IncompleteCard[] {
  return getCardHolders(round)
    .filter((player) => !player.isWithdrawn && hasStarted(player, round.holes))
    .map((player) => ({
      player,
      missingHoles: round.holes.filter((hole) => getScore(player, hole) === null).map((hole) => hole.number),
    }))
    .filter((card) => card.missingHoles.length > 0);
}

/** Returns the numbers of the holes that a rain finish ignores: those missing from any incomplete card. */
export function findRainIgnoredHoles(round: Round): number[] {
  const missingHoles = new Set(findIncompleteCards(round).flatMap((card) => card.missingHoles));
  return round.holes.map((hole) => hole.number).filter((holeNumber) => missingHoles.has(holeNumber));
}
