export const OUTING_ERRORS = {
  duplicatePlayer: "The same player is on the list twice.",
  invalidStartHole: "Each foursome needs one starting hole, among the holes being played.",
} as const;
