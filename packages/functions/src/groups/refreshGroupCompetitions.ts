import { getLadderCollection } from "@turncard/lib/schema/ladder";
import { getSeasonCollection } from "@turncard/lib/schema/season";
import { TRIP_COLLECTION } from "@turncard/lib/schema/trip";
import { openCollection, readDocuments } from "../database/documents";
import { refreshLadder } from "../ladders/manageLadder";
import { refreshSeason } from "../seasons/refreshSeason";
import { refreshTrip } from "../trips/refreshTrip";

/** Updates the copies of member data in the group's trips, seasons and ladders after a member changes. Idempotent. */
export async function refreshGroupCompetitions(groupId: string): Promise<void> {
  const [trips, seasons, ladders] = await Promise.all([
    readDocuments(openCollection(TRIP_COLLECTION).where("groupId", "==", groupId)),
    readDocuments(openCollection(getSeasonCollection(groupId))),
    readDocuments(openCollection(getLadderCollection(groupId))),
  ]);
  await Promise.all([
    ...trips.map((trip) => refreshTrip(trip.id)),
    ...seasons.map((season) => refreshSeason(groupId, season.id)),
    ...ladders.map((ladder) => refreshLadder({ groupId, ladderId: ladder.id })),
  ]);
}
