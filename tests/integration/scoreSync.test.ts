import { getOutingReference, readEntries, readScores } from "@turncard/functions/outings/outingDocuments";
import type { Entry } from "@turncard/lib/schema/entry";
import { getScoreCollection, getScoreValue, type ScoreValue } from "@turncard/lib/schema/score";
import type { User } from "@turncard/lib/schema/user";
import { createMemoryStorage } from "@turncard/lib/testing/createMemoryStorage";
import { range } from "es-toolkit";
import { setLogLevel } from "firebase/firestore";
import { getFirestore } from "firebase-admin/firestore";
import { expect, onTestFinished, test, vi } from "vitest";
import { createAccount } from "../../dev/fixtures/accounts";
import { createTestOuting, joinGuestSpot, readEntryByName } from "../../dev/fixtures/outings";
import { connectScorer, type Scorer } from "../../dev/fixtures/scorers";

const HOUR_MS = 3_600_000;

setLogLevel("silent");

interface Scenario {
  maya: User;
  sam: User;
  /** Sam's entry. */
  entry: Entry;
  mayaEntry: Entry;
  otherFoursomeEntry: Entry;
}

/** Maya is the captain. Sam plays with her; Cal is in another foursome. */
async function createScenario(): Promise<Scenario> {
  const [maya, sam] = [await createAccount("Maya Ortiz"), await createAccount("Sam Whitlock")];
  const outing = await createTestOuting({
    captain: maya,
    players: ["Maya Ortiz", "Sam Whitlock", { name: "Cal Foster", foursome: 2 }],
  });
  await joinGuestSpot(outing, sam);
  return {
    maya,
    sam,
    entry: await readEntryByName(outing, "Sam Whitlock"),
    mayaEntry: await readEntryByName(outing, "Maya Ortiz"),
    otherFoursomeEntry: await readEntryByName(outing, "Cal Foster"),
  };
}

async function openScorer(...scorerArguments: Parameters<typeof connectScorer>): Promise<Scorer> {
  const scorer = await connectScorer(...scorerArguments);
  onTestFinished(() => scorer.close());
  return scorer;
}

async function postScore(user: User, entry: Entry, hole: number, score: ScoreValue): Promise<unknown[]> {
  const scorer = await openScorer(user);
  await scorer.saveScores([{ entry, hole, score }]);
  return scorer.drainQueue();
}

async function postScoreWithClockError(
  clockErrorMs: number,
  ...postArguments: Parameters<typeof postScore>
): Promise<void> {
  const getRealTime = Date.now;
  const clockSpy = vi.spyOn(Date, "now").mockImplementation(() => getRealTime() + clockErrorMs);
  await postScore(...postArguments).finally(() => clockSpy.mockRestore());
}

async function readStoredScores(entry: Entry, holeCount: number): Promise<ScoreValue[]> {
  const scores = (await readScores(entry.outingId)).get(entry.id);
  return range(holeCount).map((index) => getScoreValue(scores?.[index]));
}

test("two phones on one account keep each other's holes", async () => {
  const { sam, entry } = await createScenario();
  const [firstPhone, secondPhone] = [await openScorer(sam), await openScorer(sam)];

  await Promise.all([
    firstPhone.saveScores([{ entry, hole: 1, score: 5 }]),
    secondPhone.saveScores([{ entry, hole: 2, score: 6 }]),
  ]);
  await Promise.all([firstPhone.drainQueue(), secondPhone.drainQueue()]);

  expect(await readStoredScores(entry, 2)).toEqual([5, 6]);
});

test("a whole card of five players is committed at once", async () => {
  const maya = await createAccount("Maya Ortiz");
  const players = range(5).map((index) => ({ name: `Player ${index}`, foursome: 1 }));
  const outing = await createTestOuting({ captain: maya, players });
  const entries = await readEntries(outing.id);
  const scorer = await openScorer(maya);

  await scorer.saveScores(entries.flatMap((entry) => range(1, 19).map((hole) => ({ entry, hole, score: 5 }))));
  await scorer.drainQueue();

  const { docs } = await getFirestore().collection(getScoreCollection(outing.id).path).get();
  const commitTimes = docs.map(({ updateTime }) => updateTime.valueOf());
  expect(commitTimes).toEqual(Array(10).fill(commitTimes[0]));
});

test("a captain's offline scores for a whole field are all sent", async () => {
  const maya = await createAccount("Maya Ortiz");
  const outing = await createTestOuting({ captain: maya, players: range(24).map((index) => `Player ${index}`) });
  const scorer = await openScorer(maya);

  await scorer.saveScores((await readEntries(outing.id)).map((entry) => ({ entry, hole: 1, score: 5 })));
  await scorer.drainQueue();

  expect((await readScores(outing.id)).size).toBe(24);
});

test("a score that release 1.0.0 queued is sent", async () => {
  const { sam, entry } = await createScenario();
  const storage = createMemoryStorage();
  const { id: entryId, outingId } = entry;
  const write = {
    kind: "score",
    key: `score:${entryId}:1`,
    batchKey: `score:${entryId}:front`,
    scopeId: outingId,
    description: "Sam Whitlock · Hole 1 · Score 5",
    payload: { outingId, entryId, hole: 1, score: 5, source: "manual", cardId: null, savedAt: 1, baseUpdatedAt: 0 },
    state: "pending",
    rejectionCode: null,
  };
  await storage.setItem("queue", JSON.stringify({ version: 1, writes: [write] }));

  await (await openScorer(sam, { storage })).drainQueue();

  expect(await readStoredScores(entry, 1)).toEqual([5]);
});

test("an earlier offline save does not replace a later correction", async () => {
  const { maya, sam, entry } = await createScenario();
  let isOnline = false;
  const offlinePhone = await openScorer(sam, { isOnline: () => isOnline });
  const clockSpy = vi.spyOn(Date, "now").mockReturnValueOnce(Date.now() - 60_000);
  await offlinePhone.saveScores([{ entry, hole: 1, score: 7 }]);
  clockSpy.mockRestore();
  await postScore(maya, entry, 1, 5);

  isOnline = true;
  await offlinePhone.drainQueue();

  expect(await readStoredScores(entry, 1)).toEqual([5]);
});

test("a score from a clock an hour ahead is accepted", async () => {
  const { sam, entry } = await createScenario();

  await postScoreWithClockError(HOUR_MS, sam, entry, 1, 7);

  expect(await readStoredScores(entry, 1)).toEqual([7]);
});

test.each([HOUR_MS, -HOUR_MS])("a clock error of %i ms is removed from updatedAt", async (clockErrorMs) => {
  const { sam, entry } = await createScenario();

  await postScoreWithClockError(clockErrorMs, sam, entry, 1, 7);

  const updatedAt = (await readScores(entry.outingId)).get(entry.id)?.[0]?.updatedAt ?? 0;
  expect(Math.abs(updatedAt - Date.now())).toBeLessThan(HOUR_MS / 12);
});

test("a full queue is sent after the app is killed and restarted", async () => {
  const { sam, entry } = await createScenario();
  const storage = createMemoryStorage();
  const killedApp = await connectScorer(sam, { storage, isOnline: () => false });
  await killedApp.saveScores(range(1, 19).map((hole) => ({ entry, hole, score: 5 })));
  await killedApp.close();

  await (await openScorer(sam, { storage })).drainQueue();

  expect(await readStoredScores(entry, 18)).toEqual(Array(18).fill(5));
});

test("a write whose acknowledgement is lost is sent again without harm", async () => {
  const { sam, entry } = await createScenario();
  let sendCount = 0;
  const scorer = await openScorer(sam, {
    wrapSend: (sendBatch) => async (batch) => {
      const result = await sendBatch(batch);
      sendCount += 1;
      return sendCount === 1 ? { outcome: "deferred" } : result;
    },
  });

  await scorer.saveScores([{ entry, hole: 1, score: 5 }]);
  await scorer.drainQueue();

  expect({ sendCount, scores: await readStoredScores(entry, 2) }).toEqual({ sendCount: 2, scores: [5, null] });
});

test("a score for another foursome stays queued with the reason", async () => {
  const { sam, otherFoursomeEntry } = await createScenario();

  expect(await postScore(sam, otherFoursomeEntry, 1, 5)).toMatchObject([{ rejectionCode: "notInFoursome" }]);
});

test("a score for a finished outing stays queued with the reason", async () => {
  const { sam, entry } = await createScenario();
  await getOutingReference(entry.outingId).update({ status: "finished" });

  expect(await postScore(sam, entry, 1, 5)).toMatchObject([{ rejectionCode: "outingFinished" }]);
});

test("a score for a removed player stays queued with the reason", async () => {
  const { sam, entry } = await createScenario();

  expect(await postScore(sam, { ...entry, id: "removed" }, 1, 5)).toMatchObject([{ rejectionCode: "playerRemoved" }]);
});

test("a removed player's score does not hold back the rest of the save", async () => {
  const { sam, entry, mayaEntry } = await createScenario();
  const scorer = await openScorer(sam);
  const entries = [mayaEntry, { ...entry, id: "removed" }, entry];

  await scorer.saveScores(entries.map((scoredEntry) => ({ entry: scoredEntry, hole: 1, score: 5 })));

  expect(await scorer.drainQueue()).toMatchObject([
    { payload: { entryId: "removed" }, rejectionCode: "playerRemoved" },
  ]);
});
