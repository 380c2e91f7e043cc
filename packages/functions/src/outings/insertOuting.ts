import { randomBytes } from "node:crypto";
import type { NewPlayer } from "@turncard/lib/callables/outings";
import { type Course, getCourseCollection } from "@turncard/lib/schema/course";
import type { Outing, OutingDetails } from "@turncard/lib/schema/outing";
import { getNameKey } from "@turncard/lib/text/names";
import type { Transaction } from "firebase-admin/firestore";
import { hashText } from "../access/hashText";
import { openCollection } from "../database/documents";
import { generateJoinCode, getJoinCodeReference } from "../join/joinCodes";
import { createPlayerEntries } from "./createPlayerEntries";
import { getOutingReference } from "./outingDocuments";
import { writeRoster } from "./roster";

const SHARE_TOKEN_BYTES = 12;

export interface NewOuting extends Pick<Outing, "id" | "groupId" | "tripId" | "seasonId" | "sponsors" | "createdBy"> {
  details: OutingDetails;
  players: readonly NewPlayer[];
}

/** Saves `course` for reuse, replacing the group's saved course of the same name. */
export function saveCourse(transaction: Transaction, groupId: string, course: Course): void {
  const reference = openCollection(getCourseCollection(groupId)).doc(hashText(getNameKey(course.name)));
  transaction.set(reference, { ...course, id: reference.id });
}

/** Creates an outing with its join code and entries. It reads and then writes, so the caller's reads come first. */
export async function insertOuting(
  transaction: Transaction,
  { details, players, ...fields }: NewOuting,
): Promise<Pick<Outing, "id" | "groupId" | "code">> {
  const outing: Outing = {
    ...details,
    ...fields,
    code: await generateJoinCode(transaction),
    shareToken: randomBytes(SHARE_TOKEN_BYTES).toString("hex"),
    status: "open",
    ignoredHoles: [],
    notice: null,
    lastBeerCart: null,
    playerCount: 0,
    foursomeByUserId: {},
    participantUserIds: [],
    createdAt: Date.now(),
    finishedAt: null,
  };
  const entries = await createPlayerEntries(transaction, {
    outing,
    storedEntries: [],
    players,
    callerId: outing.createdBy,
  });

  transaction.create(getOutingReference(outing.id), outing);
  transaction.create(getJoinCodeReference(outing.code), { id: outing.code, kind: "outing", targetId: outing.id });
  writeRoster(transaction, outing, [], entries);
  saveCourse(transaction, outing.groupId, outing.course);
  return outing;
}
