import { RequestError } from "@turncard/lib/errors/RequestError";
import type { Entry } from "@turncard/lib/schema/entry";
import type { Outing } from "@turncard/lib/schema/outing";
import type { User } from "@turncard/lib/schema/user";
import { getNameKey } from "@turncard/lib/text/names";

function findGuestEntries(entries: readonly Entry[], nameKey: string): Entry[] {
  return entries.filter((entry) => entry.userId === null && getNameKey(entry.displayName) === nameKey);
}

/** Returns the unclaimed entries under the user's sign-up name. */
export function findGuestSpots(entries: readonly Entry[], user: User): Entry[] {
  return findGuestEntries(entries, user.signUpNameKey);
}

export function requireJoinable(outing: Outing): void {
  if (outing.status !== "open") throw new RequestError("joinClosed", `outing ${outing.id} has status ${outing.status}`);
}

/** Refuses an edited `displayName` that equals a guest's: it cannot take that spot and would duplicate it. */
export function requireUnreservedName(displayName: string, entries: readonly Entry[], user: User): void {
  const nameKey = getNameKey(displayName);
  if (nameKey !== user.signUpNameKey && findGuestEntries(entries, nameKey).length > 0) {
    throw new RequestError("nameReserved", `displayName "${displayName}" belongs to an unclaimed entry`);
  }
}
