import { type EntryChange, type RosterChanges, updateRosterCallable } from "@turncard/lib/callables/outings";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { getStartedEntryIds } from "@turncard/lib/outings/cardProgress";
import { applyEntryChange, reorderEntries } from "@turncard/lib/roster/entryChanges";
import { createPlayerLookup, toRosterPlayers } from "@turncard/lib/roster/rosterPlayer";
import type { Entry } from "@turncard/lib/schema/entry";
import type { Member } from "@turncard/lib/schema/group";
import type { Outing } from "@turncard/lib/schema/outing";
import { createRound } from "@turncard/lib/scoring/round";
import { zip } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";
import { implementCallable } from "../callables/implementCallable";
import { findDocuments } from "../database/documents";
import { getMemberReference } from "../groups/groupDocuments";
import { refreshMemberDependents } from "../groups/memberEntries";
import { seedMissingHandicaps } from "../handicaps/seedMissingHandicaps";
import { applyFrozenIndex } from "../trips/frozenHandicaps";
import { readTrip } from "../trips/tripDocuments";
import { createPlayerEntries } from "./createPlayerEntries";
import { writeGuestDetails } from "./guestDetails";
import {
  readEntries,
  readOutingAsCaptain,
  readScores,
  requireOpenOuting,
  runOutingTransaction,
} from "./outingDocuments";
import { refreshOutingViews } from "./refreshOutingDependents";
import { writeRoster } from "./roster";

interface EntryEdit {
  entry: Entry;
  change: EntryChange;
}

function matchEntryEdits(entries: readonly Entry[], changes: readonly EntryChange[]): EntryEdit[] {
  return changes.map((change) => {
    const entry = entries.find(({ id }) => id === change.entryId);
    if (!entry) throw new RequestError("playerRemoved", `entry ${change.entryId} does not exist`);
    return { entry, change };
  });
}

/** Reading scores locks them against scorers, so they are read only for a change that depends on them. */
async function applyEntryEdits(
  transaction: Transaction,
  outing: Outing,
  entries: readonly Entry[],
  edits: readonly EntryEdit[],
): Promise<Entry[]> {
  const scrambleMoves = edits.filter(
    ({ entry, change }) => outing.format === "scramble" && (change.foursome ?? entry.foursome) !== entry.foursome,
  );
  const needsScores = scrambleMoves.length > 0 || edits.some(({ change }) => change.handicapIndex !== undefined);
  const scores = needsScores ? await readScores(outing.id, transaction) : new Map();
  const startedEntryIds = getStartedEntryIds(createRound(outing, entries, scores));
  if (scrambleMoves.some(({ entry }) => startedEntryIds.has(entry.id))) {
    throw new RequestError("scrambleTeamLocked", "an entry that holds its team's scores cannot change foursome");
  }

  const changeByEntry = new Map(edits.map(({ entry, change }) => [entry, change]));
  return entries.map((entry) => {
    const change = changeByEntry.get(entry);
    return change ? applyEntryChange(entry, change, { ...outing, hasScore: startedEntryIds.has(entry.id) }) : entry;
  });
}

async function readMemberEdits(
  transaction: Transaction,
  groupId: string,
  edits: readonly EntryEdit[],
): Promise<{ member: Member; change: EntryChange }[]> {
  const memberEdits = edits.filter(({ change }) => change.name || change.email);
  const references = memberEdits.map(({ entry }) => getMemberReference(groupId, entry.memberId));
  const members = await findDocuments(references, transaction);
  return zip(members, memberEdits).flatMap(([member, { change }]) => (member ? { member, change } : []));
}

async function writeRosterChanges(
  transaction: Transaction,
  outing: Outing,
  { addedPlayers, entryChanges, removedEntryIds, reorderedEntryIds }: RosterChanges,
  callerId: string,
): Promise<{ renamedMemberIds: string[] }> {
  const storedEntries = await readEntries(outing.id, transaction);
  const keptEntries = storedEntries.filter((entry) => !removedEntryIds.includes(entry.id));
  const edits = matchEntryEdits(keptEntries, entryChanges);
  const entries = await applyEntryEdits(transaction, outing, keptEntries, edits);
  const memberEdits = await readMemberEdits(transaction, outing.groupId, edits);

  const findListedPlayer = createPlayerLookup(toRosterPlayers(entries));
  const unlistedPlayers = addedPlayers.filter((player) => !findListedPlayer(player));
  if (unlistedPlayers.length > 0) {
    const tripPlayers = outing.tripId === null ? [] : (await readTrip(outing.tripId, transaction)).players;
    const players = unlistedPlayers.map((player) => applyFrozenIndex(player, tripPlayers, outing.isSim));
    entries.push(...(await createPlayerEntries(transaction, { outing, storedEntries, players, callerId })));
  }
  for (const { member, change } of memberEdits) writeGuestDetails(transaction, member, change);
  writeRoster(transaction, outing, storedEntries, reorderEntries(entries, reorderedEntryIds));
  return { renamedMemberIds: memberEdits.filter(({ change }) => change.name).map(({ member }) => member.id) };
}

/** Applies all of the changes or none. A retry adds nobody twice: players who are already listed are skipped. */
export const updateRoster = implementCallable(updateRosterCallable, async ({ outingId, ...changes }, { userId }) => {
  const { outing, renamedMemberIds } = await runOutingTransaction(outingId, async (transaction) => {
    const outing = await readOutingAsCaptain(outingId, userId, transaction);
    requireOpenOuting(outing);
    return { outing, ...(await writeRosterChanges(transaction, outing, changes, userId)) };
  });

  const { addedPlayers, entryChanges } = changes;
  const hasTypedIndex = [...addedPlayers, ...entryChanges].some(
    ({ handicapIndex }) => typeof handicapIndex === "number",
  );
  if (hasTypedIndex) await seedMissingHandicaps(outingId);
  if (renamedMemberIds.length > 0) await refreshMemberDependents(outing.groupId, renamedMemberIds);
  await refreshOutingViews(outing);
  return null;
});
