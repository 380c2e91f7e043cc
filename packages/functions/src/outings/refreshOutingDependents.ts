import type { Entry } from "@turncard/lib/schema/entry";
import type { Outing } from "@turncard/lib/schema/outing";
import { idSchema } from "@turncard/lib/schema/primitives";
import { z } from "zod";
import { refreshBoard } from "../board/refreshBoard";
import { recomputeHandicaps } from "../handicaps/recomputeHandicaps";
import { refreshSeason } from "../seasons/refreshSeason";
import { refreshTrip } from "../trips/refreshTrip";

/** Names everything that an outing's result feeds. The id is the outing id. */
export const resultScopeSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  isSim: z.boolean(),
  seasonId: idSchema.nullable(),
  tripId: idSchema.nullable(),
  memberIds: z.array(idSchema),
});
type ResultScope = z.infer<typeof resultScopeSchema>;

export function getResultScope(
  { id, groupId, isSim, seasonId, tripId }: Outing,
  entries: readonly Entry[],
): ResultScope {
  return { id, groupId, isSim, seasonId, tripId, memberIds: entries.map((entry) => entry.memberId) };
}

/** Refreshes the documents that copy an outing's details and roster: its public board and its trip. */
export async function refreshOutingViews({ id, tripId }: Pick<Outing, "id" | "tripId">): Promise<void> {
  await Promise.all([refreshBoard(id), tripId !== null && refreshTrip(tripId)]);
}

/** Recomputes everything derived from an outing's result. Idempotent, so a retried request repairs a partial run. */
export async function refreshOutingDependents(scope: ResultScope): Promise<void> {
  const { groupId, isSim, memberIds, seasonId } = scope;
  await Promise.all([
    refreshOutingViews(scope),
    recomputeHandicaps({ groupId, isSim, memberIds }),
    seasonId !== null && refreshSeason(groupId, seasonId),
  ]);
}
