export const GROUP_ERRORS = {
  lastCaptain: "A group needs a captain. Make someone else a captain first.",
  guestClaimed: "Someone else has already claimed those rounds. If they're yours, ask the captain.",
  claimNotOffered: "Those rounds aren't under your name. Ask the captain to link them to you.",
  claimConflict: "Both played in the same outing, so they can't be the same golfer.",
  claimClosed: "That request is no longer open.",
} as const;
