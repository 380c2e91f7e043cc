import { LIMITS } from "../limits";

export const COMPETITION_ERRORS = {
  tripFull: `That trip is full. The limit is ${LIMITS.playersPerOuting} players.`,
  tripSpotTaken: "That spot on the trip is no longer free. Join as a new player instead.",
  tripDayLimit: `A trip can have up to ${LIMITS.daysPerTrip} days.`,
  tripDayOpened: "That day has been opened. Change or delete it from its Manage tab.",
  tripHasOpenedDays: "This trip has rounds in it. Delete each opened day from its Manage tab first.",
  tripPlayerEntered: "That player is in a day that's been opened. They can sit out the days that are left.",
  seasonEnded: "That season has ended. Reopen it to add outings.",
  seasonKindMismatch: "Simulator rounds and outdoor rounds can't share a season.",
  seasonExcludesScramble: "A scramble has no individual scores, so it can't count toward a season.",
  ladderCrowned: "This ladder has crowned its champion. A captain can relaunch it.",
  ladderChanged: "The rungs changed while you were editing. Go back and start from the new order.",
  notRungAbove: "You can only challenge the player one rung above.",
  challengeAlreadyOpen: "One of you already has a match to play. It's one challenge at a time.",
  challengeVoided: "That challenge was called off.",
  matchAlreadyReported: "A result is already in for that match. A captain can correct it.",
  notLatestMatch: "Only the latest result can be corrected. You can still reorder the rungs.",
} as const;
