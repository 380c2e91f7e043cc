import { LIMITS } from "../limits";

export const SPONSOR_ERRORS = {
  sponsorLimit: `An outing can have up to ${LIMITS.sponsorsPerOuting} sponsors.`,
  invalidLogo: "That logo didn't upload properly. Choose it again.",
} as const;
