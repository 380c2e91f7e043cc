import { RequestError } from "@turncard/lib/errors/RequestError";
import type { Entry } from "@turncard/lib/schema/entry";
import type { Member } from "@turncard/lib/schema/group";
import type { Outing } from "@turncard/lib/schema/outing";
import type { User } from "@turncard/lib/schema/user";
import { getNameKey } from "@turncard/lib/text/names";

/** Returns the unclaimed entries under the user's sign-up name. */
export function findGuestSpots(entries: readonly Entry[], user: User): Entry[] {
  return entries.filter((entry) => entry.userId === null && getNameKey(entry.displayName) === user.signUpNameKey);
}

export function requireJoinable(outing: Outing): void {
  if (outing.status !== "open") throw new RequestError("joinClosed", `outing ${outing.id} has status ${outing.status}`);
}

/** Refuses an edited `displayName` that a guest among `players` has: it cannot take that spot and would duplicate it. */
export function requireUnreservedName(
  displayName: string,
  players: readonly Pick<Member, "name" | "userId">[],
  user: User,
): void {
  const nameKey = getNameKey(displayName);
  const isGuestName = players.some(({ name, userId }) => userId === null && getNameKey(name) === nameKey);
  if (isGuestName && nameKey !== user.signUpNameKey) {
    throw new RequestError("nameReserved", `displayName "${displayName}" belongs to a guest`);
  }
}
