import { RequestError } from "@turncard/lib/errors/RequestError";
import { computePlayingHandicap } from "@turncard/lib/handicap/playingHandicap";
import { LIMITS } from "@turncard/lib/limits";
import { type Entry, getEntryCollection } from "@turncard/lib/schema/entry";
import type { Outing } from "@turncard/lib/schema/outing";
import { getFoursomeCapacity } from "@turncard/lib/scoring/foursomes";
import { getHoles } from "@turncard/lib/scoring/holes";
import { groupBy, isEqual, uniq, uniqBy } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";
import { openCollection } from "../database/documents";
import { getOutingReference } from "./outingDocuments";

type RequiredEntryField =
  "memberId" | "userId" | "displayName" | "rosterIndex" | "foursome" | "startHole" | "handicapIndex";

interface NewEntryFields extends Pick<Entry, RequiredEntryField> {
  team?: number | null;
  isInMoney?: boolean;
  playingHandicapOverride?: number | null;
}

export function buildEntry(outing: Outing, fields: NewEntryFields): Entry {
  const { team = null, isInMoney = true, playingHandicapOverride = null, ...requiredFields } = fields;
  return {
    ...requiredFields,
    id: openCollection(getEntryCollection(outing.id)).doc().id,
    outingId: outing.id,
    team,
    isInMoney,
    playingHandicap:
      playingHandicapOverride ?? computePlayingHandicap(fields.handicapIndex, outing.course, outing.holeRange),
    isHandicapOverridden: playingHandicapOverride !== null,
    status: "active",
  };
}

export function getNextRosterIndex(entries: readonly Entry[]): number {
  return Math.max(-1, ...entries.map((entry) => entry.rosterIndex)) + 1;
}

export function requirePlayerCapacity(playerCount: number): void {
  if (playerCount > LIMITS.playersPerOuting) {
    throw new RequestError("outingFull", `playerCount ${playerCount} exceeds ${LIMITS.playersPerOuting}`);
  }
}

function requireValidRoster(outing: Outing, entries: readonly Entry[]): void {
  requirePlayerCapacity(entries.length);
  if (uniqBy(entries, (entry) => entry.memberId).length < entries.length) {
    throw new RequestError("duplicatePlayer", `outing ${outing.id} would have two entries with one memberId`);
  }
  const holes = getHoles(outing.course, outing.holeRange);
  for (const [foursome, foursomeEntries] of Object.entries(groupBy(entries, (entry) => entry.foursome))) {
    // A new foursome is numbered after the highest one, and an entry past the limit would fail `entrySchema` when read.
    if (Number(foursome) > LIMITS.playersPerOuting) {
      throw new RequestError("invalidRequest", `foursome ${foursome} exceeds ${LIMITS.playersPerOuting}`);
    }
    if (foursomeEntries.length > getFoursomeCapacity(outing.format)) {
      throw new RequestError("foursomeFull", `foursome ${foursome} would have ${foursomeEntries.length} players`);
    }
    const startHoles = uniq(foursomeEntries.map((entry) => entry.startHole));
    if (startHoles.length > 1 || !holes.some((hole) => hole.number === startHoles[0])) {
      throw new RequestError("invalidStartHole", `foursome ${foursome} has startHole values ${startHoles.join(", ")}`);
    }
  }
}

/**
 * Validates `entries` as the outing's whole roster, writes their difference from `storedEntries`, and updates the
 * outing's derived fields. Every change to entries goes through this function.
 */
export function writeRoster(
  transaction: Transaction,
  outing: Outing,
  storedEntries: readonly Entry[],
  entries: readonly Entry[],
): void {
  requireValidRoster(outing, entries);
  const collection = openCollection(getEntryCollection(outing.id));
  const removedEntryById = new Map(storedEntries.map((entry) => [entry.id, entry]));
  for (const entry of entries) {
    if (!isEqual(entry, removedEntryById.get(entry.id))) transaction.set(collection.doc(entry.id), entry);
    removedEntryById.delete(entry.id);
  }
  for (const entryId of removedEntryById.keys()) transaction.delete(collection.doc(entryId));

  const foursomeByUserId = Object.fromEntries(
    entries.flatMap(({ userId, foursome }) => (userId === null ? [] : [[userId, foursome]])),
  );
  transaction.update(getOutingReference(outing.id), {
    playerCount: entries.length,
    foursomeByUserId,
    participantUserIds: uniq([outing.createdBy, ...Object.keys(foursomeByUserId)]),
  });
}
