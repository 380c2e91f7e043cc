import type { TripPreview } from "@turncard/lib/callables/tripPreview";
import { findGuestPlayers } from "@turncard/lib/competitions/tripRoster";
import { USER_COLLECTION, type User } from "@turncard/lib/schema/user";
import { getFullName } from "@turncard/lib/text/names";
import { findDocument, openCollection } from "../database/documents";
import { readTrip } from "./tripDocuments";

export async function previewTrip(tripId: string, user: User): Promise<TripPreview> {
  const { name, days, players, createdBy } = await readTrip(tripId);
  const captain = await findDocument(openCollection(USER_COLLECTION).doc(createdBy));
  return {
    kind: "trip",
    tripId,
    name,
    days,
    playerCount: players.length,
    captainName: captain ? getFullName(captain) : null,
    hasJoined: players.some((player) => player.userId === user.id),
    guestMemberId: findGuestPlayers(players, user.signUpNameKey)[0]?.entryMemberId ?? null,
  };
}
