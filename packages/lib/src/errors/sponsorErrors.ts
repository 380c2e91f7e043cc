import { LIMITS } from "../limits";

export const SPONSOR_ERRORS = {
  sponsorLimit: `An outing can have up to ${LIMITS.sponsorsPerOuting} sponsors.`,
  invalidLogo: "A sponsor's logo has expired or didn't upload. Open that sponsor and choose it again.",
} as const;
