import { createOutingCallable } from "@turncard/lib/callables/outings";
import { readGroup, readUser, requireCaptain } from "../access/roles";
import { refreshBoard } from "../board/refreshBoard";
import { implementCallable } from "../callables/implementCallable";
import { findDocument } from "../database/documents";
import { findOrCreateDefaultGroup } from "../groups/insertGroup";
import { seedMissingHandicaps } from "../handicaps/seedMissingHandicaps";
import { retainLogos } from "../media/mediaDocuments";
import { requireAttachableSeason } from "../seasons/requireAttachableSeason";
import { requireStoredLogos } from "../sponsors/requireStoredLogos";
import { insertOuting } from "./insertOuting";
import { getOutingReference, runOutingTransaction } from "./outingDocuments";

export const createOuting = implementCallable(createOutingCallable, async ({ outingId, ...request }, context) => {
  const { userId, services } = context;
  await requireStoredLogos(request.sponsors, services);
  const groupId = request.groupId ?? (await findOrCreateDefaultGroup(await readUser(userId))).id;

  const outing = await runOutingTransaction(outingId, async (transaction) => {
    const existingOuting = await findDocument(getOutingReference(outingId), transaction);
    requireCaptain(await readGroup(existingOuting?.groupId ?? groupId, transaction), userId);
    if (existingOuting) return existingOuting;

    const { seasonId, details } = request;
    if (seasonId !== null) await requireAttachableSeason(transaction, { groupId, seasonId, details });
    const newOuting = await insertOuting(transaction, {
      ...request,
      id: outingId,
      groupId,
      tripId: null,
      createdBy: userId,
    });
    retainLogos(transaction, request.sponsors);
    return newOuting;
  });

  await Promise.all([refreshBoard(outingId), seedMissingHandicaps(outingId)]);
  return { outingId, groupId: outing.groupId, code: outing.code };
});
