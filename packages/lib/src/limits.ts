/** Product limits. A request past one is refused with a message that names it. */
export const LIMITS = {
  playersPerOuting: 288,
  playersPerFoursome: 5,
  playersPerScrambleTeam: 4,
  membersPerGroup: 1000,
  daysPerTrip: 14,
  sponsorsPerOuting: 30,
  nameLength: 60,
  messageLength: 500,
  stakeCents: 100_000,
  strokesPerHole: 15,
  uploadBytes: 10 * 1024 * 1024,
  uploadPixels: 50_000_000,
  signInCodeMinutes: 10,
  signInCodeAttempts: 5,
  signInCodesPerHour: 5,
  signInCodesPerDay: 15,
  // A full field signs up from one clubhouse network, with resends.
  signInCodesPerAddressPerHour: 1000,
  wrongJoinCodesPerHour: 20,
  cardReadsPerHour: 120,
  uploadsPerHour: 200,
} as const;
