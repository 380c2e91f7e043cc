import { createTripCallable, deleteTripCallable, renameTripCallable } from "@turncard/lib/callables/trips";
import { createTripPlayer } from "@turncard/lib/competitions/tripRoster";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { DEFAULT_TRIP_NAME } from "@turncard/lib/schema/trip";
import { getFirestore } from "firebase-admin/firestore";
import { readGroup, readUser, requireCaptain } from "../access/roles";
import { implementCallable } from "../callables/implementCallable";
import { findDocument } from "../database/documents";
import { findOrCreateDefaultGroup } from "../groups/insertGroup";
import { findUserMember } from "../groups/members";
import { generateJoinCode, getJoinCodeReference } from "../join/joinCodes";
import { getTripReference, runTripTransaction } from "./tripDocuments";
import { updateTripAndDayNames } from "./updateTripAndDayNames";

/** Creates a trip with no days, whose only player is the caller. */
export const createTrip = implementCallable(createTripCallable, async ({ tripId, ...request }, { userId }) => {
  const groupId = request.groupId ?? (await findOrCreateDefaultGroup(await readUser(userId))).id;

  await runTripTransaction(tripId, async (transaction) => {
    const existingTrip = await findDocument(getTripReference(tripId), transaction);
    requireCaptain(await readGroup(existingTrip?.groupId ?? groupId, transaction), userId);
    if (existingTrip) return;

    const member = await findUserMember(groupId, userId, transaction);
    const code = await generateJoinCode(transaction);
    transaction.create(getJoinCodeReference(code), { id: code, kind: "trip", targetId: tripId });
    transaction.create(getTripReference(tripId), {
      id: tripId,
      groupId,
      name: DEFAULT_TRIP_NAME,
      code,
      days: [],
      players: member ? [createTripPlayer(member)] : [],
      participantUserIds: [userId],
      notice: null,
      createdBy: userId,
      createdAt: Date.now(),
    });
  });
  return null;
});

export const renameTrip = implementCallable(renameTripCallable, ({ tripId, name }, { userId }) =>
  updateTripAndDayNames(tripId, userId, () => ({ name })),
);

/** Refused while a day is opened, so that one tap cannot delete several rounds. A retry resumes the cleanup. */
export const deleteTrip = implementCallable(deleteTripCallable, async ({ tripId }, { userId }) => {
  await runTripTransaction(tripId, async (transaction) => {
    const trip = await findDocument(getTripReference(tripId), transaction);
    if (!trip) return;
    requireCaptain(await readGroup(trip.groupId, transaction), userId);
    if (trip.days.some((day) => day.outingId !== null)) {
      throw new RequestError("tripHasOpenedDays", `trip ${tripId} has a day with an outingId`);
    }
    transaction.delete(getJoinCodeReference(trip.code));
    transaction.delete(getTripReference(tripId));
  });
  await getFirestore().recursiveDelete(getTripReference(tripId));
  return null;
});
