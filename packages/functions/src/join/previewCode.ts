import { type FoursomePreview, type OutingPreview, previewCodeCallable } from "@turncard/lib/callables/join";
import type { Entry } from "@turncard/lib/schema/entry";
import { USER_COLLECTION, type User } from "@turncard/lib/schema/user";
import { getFoursomeCapacity } from "@turncard/lib/scoring/foursomes";
import { getFullName } from "@turncard/lib/text/names";
import { sortBy, uniqBy } from "es-toolkit";
import { readUser } from "../access/roles";
import { implementCallable } from "../callables/implementCallable";
import { findDocument, openCollection } from "../database/documents";
import { readEntries, readOuting } from "../outings/outingDocuments";
import { requirePlayerCapacity } from "../outings/roster";
import { previewTrip } from "../trips/previewTrip";
import { findGuestSpots, requireJoinable } from "./joinChecks";
import { resolveJoinCode } from "./joinCodes";

/** Describes the foursome of `entry`, listing those of its players who are in `listedEntries`. */
function previewFoursome({ foursome, startHole }: Entry, listedEntries: readonly Entry[]): FoursomePreview {
  const playerNames = listedEntries.filter((entry) => entry.foursome === foursome).map((entry) => entry.displayName);
  return { foursome, startHole, playerNames };
}

async function previewOuting(outingId: string, user: User): Promise<OutingPreview> {
  const [outing, entries] = await Promise.all([readOuting(outingId), readEntries(outingId)]);
  const hasJoined = entries.some((entry) => entry.userId === user.id);
  const guestSpots = findGuestSpots(entries, user);
  if (!hasJoined) requireJoinable(outing);
  if (!hasJoined && guestSpots.length === 0) requirePlayerCapacity(entries.length + 1);

  const captain = await findDocument(openCollection(USER_COLLECTION).doc(outing.createdBy));
  const foursomes = uniqBy(entries, (entry) => entry.foursome).map((entry) => previewFoursome(entry, entries));
  const capacity = getFoursomeCapacity(outing.format);
  return {
    kind: "outing",
    outingId,
    name: outing.name,
    courseName: outing.course.name,
    date: outing.date,
    holeRange: outing.holeRange,
    isSim: outing.isSim,
    gameConfig: { format: outing.format, game: outing.game, junk: outing.junk },
    captainName: captain ? getFullName(captain) : null,
    hasJoined,
    guestSpots: guestSpots.map((spot) => {
      const otherEntries = entries.filter((entry) => entry !== spot);
      return {
        ...previewFoursome(spot, otherEntries),
        entryId: spot.id,
        playingHandicap: outing.format === "scramble" ? null : spot.playingHandicap,
      };
    }),
    openFoursomes: sortBy(foursomes, ["foursome"]).filter(({ playerNames }) => playerNames.length < capacity),
  };
}

export const previewCode = implementCallable(previewCodeCallable, async ({ code }, { userId }) => {
  const user = await readUser(userId);
  const { kind, id } = await resolveJoinCode(code, user);
  return kind === "trip" ? previewTrip(id, user) : previewOuting(id, user);
});
