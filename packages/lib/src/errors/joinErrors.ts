import { LIMITS } from "../limits";

export const JOIN_ERRORS = {
  unknownCode: "No outing with that code.",
  joinClosed: "That outing is finished, so it can't be joined. Ask the captain for the next code.",
  removedFromGroup:
    "A captain removed you from this group. To come back, ask them to add you as a player with your email.",
  outingFull: `That outing is full. The limit is ${LIMITS.playersPerOuting} players.`,
  groupFull: `That group is full. The limit is ${LIMITS.membersPerGroup} members.`,
  foursomeFull: `That foursome is full. The limit is ${LIMITS.playersPerFoursome} players, or ${LIMITS.playersPerScrambleTeam} in a scramble.`,
  spotTaken: "That spot is no longer free. Pick a foursome instead.",
  nameReserved: "A guest on the list already has that name. Use another, or ask the captain to link that spot to you.",
  wrongCodeLimit: `That's ${LIMITS.wrongJoinCodesPerHour} wrong codes in an hour. Check the code with your captain and try again later.`,
} as const;
