import { LIMITS } from "../limits";

export const OUTING_ERRORS = {
  tooManyPlayers: `That's too many. The limit is ${LIMITS.playersPerOuting} players.`,
  duplicatePlayer: "The same player is on the list twice.",
  invalidStartHole: "Each foursome needs one starting hole, among the holes being played.",
  noCommonHoles: "There is no hole that everyone finished. Fill in scores or withdraw a player first.",
  scoredHolesExcluded: "That would leave out holes that already have scores. Clear those scores first.",
  formatLocked: "Scores are in, so this outing can't change to or from a scramble.",
  unsentWrites: "This phone has updates that haven't sent yet. Find some signal, then finish.",
  scrambleTeamLocked: "That player's card holds the team's scores. Remove them, then add them to the other team.",
} as const;
