import type { Format } from "../schema/gameConfig";
import { mergeScrambleTeam } from "./competitors";
import type { FoursomeProgress } from "./foursomes";
import { groupPlayers, type Round, type RoundPlayer } from "./round";

/** One line of a foursome's scorecard. A score entered on it is saved to each of `entryIds`. */
export interface ScorecardRow {
  player: RoundPlayer;
  entryIds: string[];
}

/** Returns a row for each active player, or one row for a scramble team. */
export function getScorecardRows({ players }: FoursomeProgress, format: Format): ScorecardRow[] {
  const activePlayers = players.filter((player) => !player.isWithdrawn);
  if (format === "scramble" && activePlayers.length > 0) {
    return [{ player: mergeScrambleTeam(players), entryIds: activePlayers.map((player) => player.entryId) }];
  }
  return activePlayers.map((player) => ({ player, entryIds: [player.entryId] }));
}

/** Returns the player whose card `entryId` is scored on: the entry itself, or its scramble team. */
export function findCardPlayer({ players, format }: Round, entryId: string): RoundPlayer | undefined {
  const player = players.find((candidate) => candidate.entryId === entryId);
  if (!player || format !== "scramble") return player;
  const team = groupPlayers(players, ({ foursome }) => foursome).find((foursome) => foursome.includes(player));
  return team && mergeScrambleTeam(team);
}
