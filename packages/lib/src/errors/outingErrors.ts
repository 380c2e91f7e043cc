export const OUTING_ERRORS = {
  duplicatePlayer: "The same player is on the list twice.",
  invalidStartHole: "Each foursome needs one starting hole, among the holes being played.",
  noCommonHoles: "There is no hole that everyone finished. Fill in scores or withdraw a player first.",
} as const;
