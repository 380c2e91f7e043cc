import type { Entry } from "@turncard/lib/schema/entry";
import type { Outing } from "@turncard/lib/schema/outing";
import { refreshBoard } from "../board/refreshBoard";
import { recomputeHandicaps } from "../handicaps/recomputeHandicaps";
import { refreshSeason } from "../seasons/refreshSeason";
import { refreshTrip } from "../trips/refreshTrip";

/** Refreshes the documents that copy an outing's details and roster: its public board and its trip. */
export async function refreshOutingViews({ id, tripId }: Pick<Outing, "id" | "tripId">): Promise<void> {
  await Promise.all([refreshBoard(id), tripId !== null && refreshTrip(tripId)]);
}

/** Recomputes everything derived from an outing's result. Idempotent, so a retried request repairs a partial run. */
export async function refreshOutingDependents(
  outing: Outing,
  entries: readonly Pick<Entry, "memberId">[],
): Promise<void> {
  const { groupId, isSim, seasonId } = outing;
  await Promise.all([
    refreshOutingViews(outing),
    recomputeHandicaps({ groupId, isSim, memberIds: entries.map((entry) => entry.memberId) }),
    seasonId !== null && refreshSeason(groupId, seasonId),
  ]);
}
