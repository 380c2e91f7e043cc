import { z } from "zod";
import { formatDollarAmount } from "../text/dollarAmounts";

const USERNAME_MESSAGE = "A Venmo username has up to 30 letters, numbers, hyphens or underscores.";

const usernameTextSchema = z
  .string()
  .overwrite((text) => text.trim().replace(/^@/, ""))
  .regex(/^[A-Za-z0-9_-]{0,30}$/, USERNAME_MESSAGE);

/** Parses typed text to a username without its leading `@`. */
export const venmoUsernameSchema = usernameTextSchema.min(1, "Enter a Venmo username.");

/** Like `venmoUsernameSchema`, but parses blank text to null. */
export const optionalVenmoUsernameSchema = usernameTextSchema.transform((username) => username || null);

export interface VenmoPayment {
  username: string;
  amountCents: number;
  note: string;
}

/** Returns the link that opens the Venmo app, and the web page for a phone without it. */
export function createVenmoLinks({ username, amountCents, note }: VenmoPayment): { appUrl: string; webUrl: string } {
  const recipient = venmoUsernameSchema.parse(username);
  // Venmo shows the `+` that URLSearchParams writes for a space, so spaces must be `%20`.
  const details = `amount=${formatDollarAmount(amountCents)}&note=${encodeURIComponent(note)}`;
  return {
    appUrl: `venmo://paycharge?txn=pay&recipients=${recipient}&${details}`,
    webUrl: `https://venmo.com/${recipient}?txn=pay&${details}`,
  };
}
