import type { LadderKey } from "@turncard/lib/callables/ladders";
import type { SeasonKey } from "@turncard/lib/callables/seasons";
import { type Challenge, getChallengeCollection, getLadderCollection, type Ladder } from "@turncard/lib/schema/ladder";
import { getOutingResultCollection, type OutingResult } from "@turncard/lib/schema/outingResult";
import { getSeasonCollection, type Season } from "@turncard/lib/schema/season";
import { TRIP_COLLECTION, type Trip } from "@turncard/lib/schema/trip";
import { createDocumentSource, createOptionalDocumentSource, createQuerySource, type LiveSource } from "./liveSource";

const HOME_TRIP_COUNT = 10;

export function getTripSource(tripId: string): LiveSource<Trip> {
  return createDocumentSource(TRIP_COLLECTION, tripId);
}

/** The latest trips that the user is on or created, newest first. */
export function getUserTripsSource(userId: string): LiveSource<Trip[]> {
  return createQuerySource(TRIP_COLLECTION, {
    filters: [["participantUserIds", "array-contains", userId]],
    order: ["createdAt", "desc"],
    maxCount: HOME_TRIP_COUNT,
  });
}

export function getGroupTripsSource(groupId: string): LiveSource<Trip[]> {
  return createQuerySource(TRIP_COLLECTION, { filters: [["groupId", "==", groupId]], order: ["createdAt", "desc"] });
}

/** Null while the outing is open. */
export function getOutingResultSource(groupId: string, outingId: string): LiveSource<OutingResult | null> {
  return createOptionalDocumentSource(getOutingResultCollection(groupId), outingId);
}

export function getSeasonSource({ groupId, seasonId }: SeasonKey): LiveSource<Season> {
  return createDocumentSource(getSeasonCollection(groupId), seasonId);
}

export function getSeasonsSource(groupId: string): LiveSource<Season[]> {
  return createQuerySource(getSeasonCollection(groupId), { order: ["createdAt", "desc"] });
}

export function getActiveSeasonsSource(groupId: string): LiveSource<Season[]> {
  return createQuerySource(getSeasonCollection(groupId), { filters: [["status", "==", "active"]] });
}

export function getLadderSource({ groupId, ladderId }: LadderKey): LiveSource<Ladder> {
  return createDocumentSource(getLadderCollection(groupId), ladderId);
}

export function getLaddersSource(groupId: string): LiveSource<Ladder[]> {
  return createQuerySource(getLadderCollection(groupId), { order: ["createdAt", "desc"] });
}

export function getActiveLaddersSource(groupId: string): LiveSource<Ladder[]> {
  return createQuerySource(getLadderCollection(groupId), { filters: [["status", "==", "active"]] });
}

export function getOpenChallengesSource({ groupId, ladderId }: LadderKey): LiveSource<Challenge[]> {
  return createQuerySource(getChallengeCollection(groupId, ladderId), { filters: [["status", "==", "issued"]] });
}

/** The played challenges of the ladder's current edition. */
export function getMatchesSource({ groupId, id, edition }: Ladder): LiveSource<Challenge[]> {
  return createQuerySource(getChallengeCollection(groupId, id), {
    filters: [
      ["edition", "==", edition],
      ["status", "==", "played"],
    ],
  });
}
