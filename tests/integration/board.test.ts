import type { PushSender } from "@turncard/functions/alerts/pushSender";
import { getBoardReference } from "@turncard/functions/board/boardDocument";
import { findSharedBoard } from "@turncard/functions/board/findSharedBoard";
import { handleScoreWritten } from "@turncard/functions/board/handleScoreWritten";
import { refreshBoard } from "@turncard/functions/board/refreshBoard";
import { openCollection } from "@turncard/functions/database/documents";
import { getOutingReference, readEntries, readScores } from "@turncard/functions/outings/outingDocuments";
import { getAlertPreferenceCollection } from "@turncard/lib/schema/alerts";
import type { Entry } from "@turncard/lib/schema/entry";
import type { Outing } from "@turncard/lib/schema/outing";
import { getScoreCollection, type ScoreDocument } from "@turncard/lib/schema/score";
import type { User } from "@turncard/lib/schema/user";
import { buildScoreDocuments } from "@turncard/lib/testing/buildDocuments";
import { PAR_FOUR_COURSE } from "@turncard/lib/testing/buildRound";
import { chunk, range, sortBy } from "es-toolkit";
import { FieldValue, getFirestore, type QueryDocumentSnapshot, Timestamp } from "firebase-admin/firestore";
import { describe, expect, test } from "vitest";
import { createRandom } from "../../dev/fixtures/generatePlayers";
import { createSharedOuting, type SharedOuting } from "../../dev/fixtures/messages";
import { readEntryByName } from "../../dev/fixtures/outings";
import { readPushes } from "../../dev/fixtures/pushes";
import { DEVELOPMENT_SERVICES } from "../../dev/fixtures/server";

// The emulator's trigger also handles each write, as a second instance would, so a push can be recorded by either.
const POLL_OPTIONS = { timeout: 30_000 };

/** Maya keeps the scores and Sam receives the alerts. Every hole is a par 4. */
async function createOuting(guestNames: string[] = []): Promise<SharedOuting & { mayaEntry: Entry }> {
  const sharedOuting = await createSharedOuting(guestNames, { course: PAR_FOUR_COURSE });
  return { ...sharedOuting, mayaEntry: await readEntryByName(sharedOuting.outing, "Maya Ortiz") };
}

/** Writes each entry's front nine as `ownerId`, and returns the snapshots that the events carry. */
async function saveScores(
  ownerId: string,
  cards: readonly [Entry, number[]][],
  syncedAt: FieldValue | Timestamp = FieldValue.serverTimestamp(),
): Promise<QueryDocumentSnapshot[]> {
  const batch = getFirestore().batch();
  const references = cards.map(([entry, scores]) => {
    const [{ id, ...fields }] = buildScoreDocuments(entry.id, scores, { ownerId, updatedAt: Date.now() }) as [
      ScoreDocument,
    ];
    const reference = getFirestore().collection(getScoreCollection(entry.outingId).path).doc(id);
    batch.set(reference, { ...fields, syncedAt });
    return reference;
  });
  await batch.commit();
  return (await getFirestore().getAll(...references)) as QueryDocumentSnapshot[];
}

async function deliverEvents(
  outing: Outing,
  snapshots: readonly QueryDocumentSnapshot[],
  pushSender: PushSender = DEVELOPMENT_SERVICES.pushSender,
): Promise<void> {
  await Promise.all(snapshots.map((snapshot) => handleScoreWritten(outing.id, snapshot, pushSender)));
}

async function readPushTitles(user: User): Promise<string[]> {
  return (await readPushes(user)).map(({ title }) => title);
}

async function readFirstHoleStrokes(outing: Outing, entry: Entry): Promise<number | null | undefined> {
  return (await findSharedBoard(outing.shareToken))?.scoresByEntryId.get(entry.id)?.[0]?.strokes;
}

function shuffleItems<Item>(items: readonly Item[]): Item[] {
  const getRandom = createRandom(7);
  return sortBy(
    items.map((item) => ({ item, order: getRandom() })),
    ["order"],
  ).map(({ item }) => item);
}

describe("refreshBoard", () => {
  test("copies the roster to the board", async () => {
    const { outing } = await createOuting();

    const board = await findSharedBoard(outing.shareToken);

    expect(board?.entries.map(({ displayName }) => displayName)).toEqual(["Maya Ortiz", "Sam Whitlock"]);
  });

  test("deletes the board of a deleted outing", async () => {
    const { outing } = await createOuting();
    await getOutingReference(outing.id).delete();

    await refreshBoard(outing.id);

    expect(await findSharedBoard(outing.shareToken)).toBeNull();
  });

  test("leaves a save's alert to its trigger", async () => {
    const { outing, maya, sam, mayaEntry } = await createOuting();
    const events = await saveScores(maya.id, [[mayaEntry, [3]]]);

    await refreshBoard(outing.id);
    await deliverEvents(outing, events);

    await expect.poll(() => readPushTitles(sam), POLL_OPTIONS).toEqual(["Birdie for Maya Ortiz"]);
  });
});

describe("handleScoreWritten", () => {
  test("produces the right board and each alert once from shuffled, duplicated and concurrent events", async () => {
    const { outing, sam } = await createOuting(range(3, 25).map((number) => `Guest ${number}`));
    const events: QueryDocumentSnapshot[] = [];
    for (const [index, foursome] of chunk(await readEntries(outing.id), 4).entries()) {
      // Two players in each foursome birdie hole 2, so nobody is ever the sole leader.
      for (const thru of [1, 2, 3]) {
        const cards = foursome.map((entry): [Entry, number[]] => [
          entry,
          [4, 3 + (entry.rosterIndex % 2), 5].slice(0, thru),
        ]);
        events.push(...(await saveScores(`scorer-${index}`, cards)));
      }
    }

    await deliverEvents(outing, shuffleItems([...events, ...events]));

    expect((await findSharedBoard(outing.shareToken))?.scoresByEntryId).toEqual(await readScores(outing.id));
    await expect
      .poll(async () => (await readPushes(sam)).map(({ body }) => body).sort(), POLL_OPTIONS)
      .toEqual([
        "Saturday Skins · Guest 13 on 2 and Guest 15 on 2.",
        "Saturday Skins · Guest 17 on 2 and Guest 19 on 2.",
        "Saturday Skins · Guest 21 on 2 and Guest 23 on 2.",
        "Saturday Skins · Guest 5 on 2 and Guest 7 on 2.",
        "Saturday Skins · Guest 9 on 2 and Guest 11 on 2.",
        "Saturday Skins · Maya Ortiz on 2 and Guest 3 on 2.",
      ]);
  }, 180_000);

  test("keeps a correction when the event of the earlier score arrives last", async () => {
    const { outing, maya, mayaEntry } = await createOuting();
    const earlierEvents = await saveScores(maya.id, [[mayaEntry, [6]]]);
    await deliverEvents(outing, await saveScores(maya.id, [[mayaEntry, [5]]]));

    await deliverEvents(outing, earlierEvents);

    expect(await readFirstHoleStrokes(outing, mayaEntry)).toBe(5);
  });

  test("addresses an alert to every player except its author", async () => {
    const { outing, maya, sam, mayaEntry } = await createOuting();

    await deliverEvents(outing, await saveScores(maya.id, [[mayaEntry, [3]]]));

    await expect
      .poll(() => readPushes(sam), POLL_OPTIONS)
      .toMatchObject([{ userIds: [sam.id], target: { kind: "outing", outingId: outing.id } }]);
  });

  test("skips a player who turned alerts off", async () => {
    const { outing, maya, sam, mayaEntry } = await createOuting();
    await openCollection(getAlertPreferenceCollection(outing.id))
      .doc(sam.id)
      .set({ id: sam.id, ownerId: sam.id, isEnabled: false });

    await deliverEvents(outing, await saveScores("scorer", [[mayaEntry, [3]]]));

    await expect.poll(() => readPushes(maya), POLL_OPTIONS).toMatchObject([{ userIds: [maya.id] }]);
  });

  test("sends no alert for an event that is retried an hour late", async () => {
    const { outing, maya, sam, mayaEntry } = await createOuting();
    const hourAgo = Timestamp.fromMillis(Date.now() - 3_600_000);

    await deliverEvents(outing, await saveScores(maya.id, [[mayaEntry, [3]]], hourAgo));
    await deliverEvents(outing, await saveScores(maya.id, [[mayaEntry, [3, 2]]]));

    await expect.poll(() => readPushTitles(sam), POLL_OPTIONS).toEqual(["Eagle for Maya Ortiz"]);
  });

  test("updates the board when delivery fails", async () => {
    const { outing, maya, mayaEntry } = await createOuting();
    const failingSender = { send: () => Promise.reject(new Error("relay is unavailable")) };

    await deliverEvents(outing, await saveScores(maya.id, [[mayaEntry, [3]]]), failingSender);

    expect(await readFirstHoleStrokes(outing, mayaEntry)).toBe(3);
  });

  test("rebuilds a missing board", async () => {
    const { outing, maya, mayaEntry } = await createOuting();
    await getBoardReference(outing.id).delete();

    await deliverEvents(outing, await saveScores(maya.id, [[mayaEntry, [5]]]));

    expect(await readFirstHoleStrokes(outing, mayaEntry)).toBe(5);
  });

  test("does not restore the board of a deleted outing", async () => {
    const { outing, maya, mayaEntry } = await createOuting();
    const events = await saveScores(maya.id, [[mayaEntry, [5]]]);
    await getOutingReference(outing.id).delete();
    await refreshBoard(outing.id);

    await deliverEvents(outing, events);

    expect(await findSharedBoard(outing.shareToken)).toBeNull();
  });
});
