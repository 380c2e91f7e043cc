import { findDocument } from "@turncard/functions/database/documents";
import { readEntries } from "@turncard/functions/outings/outingDocuments";
import { getOutingResultReference } from "@turncard/functions/outings/outingResults";
import { findLedger } from "@turncard/functions/settlement/ledgerDocuments";
import { finishOutingCallable, reopenOutingCallable } from "@turncard/lib/callables/outings";
import type { Outing } from "@turncard/lib/schema/outing";
import type { OutingResult } from "@turncard/lib/schema/outingResult";
import type { ScoreValue } from "@turncard/lib/schema/score";
import { repeatScore } from "@turncard/lib/testing/buildRound";
import { range } from "es-toolkit";
import { setLogLevel } from "firebase/firestore";
import { describe, expect, onTestFinished, test } from "vitest";
import { createAccount } from "../../dev/fixtures/accounts";
import { HERON_POINT } from "../../dev/fixtures/courses";
import { finishTestOuting, reopenTestOuting } from "../../dev/fixtures/finishOuting";
import { createTestOuting, joinGuestSpot, type OutingFixture } from "../../dev/fixtures/outings";
import { connectScorer } from "../../dev/fixtures/scorers";
import { writeScores } from "../../dev/fixtures/scores";
import { callAs } from "../../dev/fixtures/server";

setLogLevel("silent");

/** The captain does not play. */
async function createScoredOuting(
  scoresByName: Record<string, ScoreValue[]>,
  details?: OutingFixture["details"],
): Promise<Outing> {
  const outing = await createTestOuting({
    captain: await createAccount("Maya Ortiz"),
    players: Object.keys(scoresByName),
    details,
  });
  await writeScores(outing, scoresByName);
  return outing;
}

function findResult(outing: Outing): Promise<OutingResult | undefined> {
  return findDocument(getOutingResultReference(outing));
}

async function readBalances({ id }: Outing): Promise<number[] | undefined> {
  return (await findLedger({ kind: "outing", id }))?.accounts.map((account) => account.balanceCents);
}

describe("finishOuting", () => {
  test("stores the totals of the players who have a score", async () => {
    const outing = await createScoredOuting({ Sam: HERON_POINT.pars, Cal: [5, 6], Jo: [] });

    await finishTestOuting(outing);

    expect((await findResult(outing))?.players).toMatchObject([
      { name: "Sam", grossStrokes: 72, grossToPar: 0, thru: 18, isComplete: true },
      { name: "Cal", grossStrokes: 11, grossToPar: 2, thru: 2, isComplete: false },
    ]);
  });

  test("stores no individual totals for a scramble", async () => {
    const outing = await createScoredOuting({ Sam: [4], Cal: [4] }, { format: "scramble" });

    await finishTestOuting(outing);

    expect(await findResult(outing)).toMatchObject({ players: [], memberIds: [] });
  });

  test("a rain finish counts only the holes that everyone scored", async () => {
    const outing = await createScoredOuting({ Sam: repeatScore(4, 18), Cal: repeatScore(5, 16) });

    await finishTestOuting(outing, { isRainFinish: true });

    expect(await findResult(outing)).toMatchObject({
      countedHoleCount: 16,
      players: [
        { grossStrokes: 64, isComplete: false },
        { grossStrokes: 80, isComplete: false },
      ],
    });
  });

  test("refuses a rain finish that would count no hole", async () => {
    const outing = await createScoredOuting({ Sam: [4], Cal: [null, 4] });

    await expect(finishTestOuting(outing, { isRainFinish: true })).rejects.toMatchObject({ code: "noCommonHoles" });
  });

  test("a repeated request changes nothing", async () => {
    const outing = await createScoredOuting({ Sam: [4, 4], Cal: [5] });
    const finishedOuting = await finishTestOuting(outing);

    expect(await finishTestOuting(outing, { isRainFinish: true })).toEqual(finishedOuting);
  });

  test("each score that races it is either in the result or rejected", async () => {
    const outing = await createScoredOuting({ Sam: [4], Cal: [4], Jo: [4], Dev: [4] });
    const entries = await readEntries(outing.id);
    const scorer = await connectScorer({ id: outing.createdBy });
    onTestFinished(() => scorer.close());
    async function postHoles(holes: readonly number[]): Promise<void> {
      for (const hole of holes) {
        await scorer.saveScores(entries.map((entry) => ({ entry, hole, score: 4 })));
        await scorer.drainQueue();
      }
    }
    await postHoles([2]);

    await Promise.all([postHoles(range(3, 18)), finishTestOuting(outing)]);
    await postHoles([18]);

    const rejectedWrites = (await scorer.drainQueue()).filter((write) => write.rejectionCode === "outingFinished");
    const accountedHoleCounts = (await findResult(outing))?.players.map(
      ({ entryId, thru }) => thru + rejectedWrites.filter((write) => write.key.includes(entryId)).length,
    );
    expect(accountedHoleCounts).toEqual([18, 18, 18, 18]);
  });
});

describe("reopenOuting", () => {
  const SKINS = { game: { type: "skins", stakeCents: 500 } } as const;

  test("restores the holes that a rain finish ignored", async () => {
    const outing = await finishTestOuting(await createScoredOuting({ Sam: [4, 4], Cal: [5] }), { isRainFinish: true });

    expect(await reopenTestOuting(outing)).toMatchObject({ status: "open", ignoredHoles: [], finishedAt: null });
  });

  test("removes the result and the ledger", async () => {
    const outing = await finishTestOuting(await createScoredOuting({ Sam: [4], Cal: [5] }, SKINS));

    await reopenTestOuting(outing);

    expect([await findResult(outing), await readBalances(outing)]).toEqual([undefined, undefined]);
  });

  test("the next Finish uses a corrected score", async () => {
    const outing = await finishTestOuting(await createScoredOuting({ Sam: [4], Cal: [5] }, SKINS));
    await reopenTestOuting(outing);
    await writeScores(outing, { Cal: [3] });

    await finishTestOuting(outing);

    expect(await readBalances(outing)).toEqual([-500, 500]);
  });
});

test.each([finishOutingCallable, reopenOutingCallable])(
  "$name refuses a player who is not a captain",
  async (callable) => {
    const outing = await createScoredOuting({ "Sam Whitlock": [4] });
    const sam = await createAccount("Sam Whitlock");
    await joinGuestSpot(outing, sam);

    await expect(callAs(sam, callable, { outingId: outing.id })).rejects.toMatchObject({ code: "notCaptain" });
  },
);
