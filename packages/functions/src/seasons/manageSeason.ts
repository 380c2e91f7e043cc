import { createSeasonCallable, deleteSeasonCallable, updateSeasonCallable } from "@turncard/lib/callables/seasons";
import { readGroup, requireCaptain } from "../access/roles";
import { implementCallable } from "../callables/implementCallable";
import { findDocument, readDocument } from "../database/documents";
import { getOutingReference } from "../outings/outingDocuments";
import { getSeasonReference, readSeasonOutingIds, runSeasonTransaction } from "./seasonDocuments";

export const createSeason = implementCallable(createSeasonCallable, ({ name, isSim, ...key }, { userId }) =>
  runSeasonTransaction(key.groupId, async (transaction) => {
    requireCaptain(await readGroup(key.groupId, transaction), userId);
    if (await findDocument(getSeasonReference(key), transaction)) return null;
    transaction.create(getSeasonReference(key), {
      id: key.seasonId,
      groupId: key.groupId,
      name,
      isSim,
      status: "active",
      finishedOutingCount: 0,
      players: [],
      createdAt: Date.now(),
    });
    return null;
  }),
);

export const updateSeason = implementCallable(updateSeasonCallable, ({ name, status, ...key }, { userId }) =>
  runSeasonTransaction(key.groupId, async (transaction) => {
    requireCaptain(await readGroup(key.groupId, transaction), userId);
    const season = await readDocument(getSeasonReference(key), transaction);
    transaction.update(getSeasonReference(key), { name: name ?? season.name, status: status ?? season.status });
    return null;
  }),
);

/** Detaches the season's outings, which keep their scores. */
export const deleteSeason = implementCallable(deleteSeasonCallable, (key, { userId }) =>
  runSeasonTransaction(key.groupId, async (transaction) => {
    requireCaptain(await readGroup(key.groupId, transaction), userId);
    for (const outingId of await readSeasonOutingIds(transaction, { groupId: key.groupId, id: key.seasonId })) {
      transaction.update(getOutingReference(outingId), { seasonId: null });
    }
    transaction.delete(getSeasonReference(key));
    return null;
  }),
);
