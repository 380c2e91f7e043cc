import { finishOutingCallable } from "@turncard/lib/callables/outings";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { findRainIgnoredHoles } from "@turncard/lib/outings/cardProgress";
import { createRound, type Round } from "@turncard/lib/scoring/round";
import { implementCallable } from "../callables/implementCallable";
import { writeOutingLedger } from "../settlement/outingLedger";
import {
  getOutingReference,
  readEntries,
  readOutingAsCaptain,
  readScores,
  runOutingTransaction,
} from "./outingDocuments";
import { writeOutingResult } from "./outingResults";
import { refreshOutingDependents } from "./refreshOutingDependents";

function selectRainIgnoredHoles(round: Round): number[] {
  const ignoredHoles = findRainIgnoredHoles(round);
  if (ignoredHoles.length === round.holes.length) {
    throw new RequestError("noCommonHoles", `a rain finish would ignore all ${ignoredHoles.length} holes`);
  }
  return ignoredHoles;
}

/**
 * Scores are read in the transaction that sets `status`, and rules refuse a score once it is set, so a concurrent score
 * is either in the result or rejected. A repeated request keeps the first result.
 */
export const finishOuting = implementCallable(finishOutingCallable, async ({ outingId, isRainFinish }, { userId }) => {
  const { outing, entries } = await runOutingTransaction(outingId, async (transaction) => {
    const outing = await readOutingAsCaptain(outingId, userId, transaction);
    const entries = await readEntries(outingId, transaction);
    if (outing.status === "finished") return { outing, entries };

    const scores = await readScores(outingId, transaction);
    const ignoredHoles = isRainFinish ? selectRainIgnoredHoles(createRound(outing, entries, scores)) : [];
    const changes = { status: "finished" as const, ignoredHoles, finishedAt: Date.now() };
    const finishedOuting = { ...outing, ...changes };
    const finished = { outing: finishedOuting, entries, round: createRound(finishedOuting, entries, scores) };

    await writeOutingLedger(transaction, finished);
    writeOutingResult(transaction, finished);
    transaction.update(getOutingReference(outingId), changes);
    return finished;
  });

  await refreshOutingDependents(outing, entries);
  return null;
});
