import type { Entry } from "@turncard/lib/schema/entry";
import type { Outing } from "@turncard/lib/schema/outing";
import { refreshBoard } from "../board/refreshBoard";
import { recomputeHandicaps } from "../handicaps/recomputeHandicaps";
import { refreshSeason } from "../seasons/refreshSeason";
import { refreshTrip } from "../trips/refreshTrip";

/** Recomputes everything derived from an outing's result. Idempotent, so a retried request repairs a partial run. */
export async function refreshOutingDependents(outing: Outing, entries: readonly Entry[]): Promise<void> {
  const { id, groupId, isSim, seasonId, tripId } = outing;
  await Promise.all([
    refreshBoard(id),
    recomputeHandicaps({ groupId, isSim, memberIds: entries.map((entry) => entry.memberId) }),
    seasonId !== null && refreshSeason(groupId, seasonId),
    tripId !== null && refreshTrip(tripId),
  ]);
}
