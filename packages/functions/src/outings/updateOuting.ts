import { updateOutingCallable } from "@turncard/lib/callables/outings";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { getStartedEntryIds } from "@turncard/lib/outings/cardProgress";
import { applyDetailsChange } from "@turncard/lib/roster/entryChanges";
import { listHoleNumbers } from "@turncard/lib/roster/foursomeArrangement";
import type { Outing, OutingDetails } from "@turncard/lib/schema/outing";
import { createRound, getRoundPhase, hasStarted, type Round } from "@turncard/lib/scoring/round";
import { isEqual } from "es-toolkit";
import { implementCallable } from "../callables/implementCallable";
import { requireCompatibleSeason } from "../seasons/requireAttachableSeason";
import { saveCourse } from "./insertOuting";
import {
  getOutingReference,
  readEntries,
  readOutingAsCaptain,
  readScores,
  requireOpenOuting,
  runOutingTransaction,
} from "./outingDocuments";
import { refreshOutingViews } from "./refreshOutingDependents";
import { writeRoster } from "./roster";

/** Refuses `details` that would hide scores, or count them as another kind of round. */
function requireCompatibleDetails(outing: Outing, details: OutingDetails, round: Round): void {
  if (details.isSim !== outing.isSim) {
    throw new RequestError("notAllowed", `isSim of outing ${outing.id} is fixed at ${outing.isSim}`);
  }
  if ((details.format === "scramble") !== (outing.format === "scramble") && getRoundPhase(round) === "live") {
    throw new RequestError("formatLocked", `scored format ${outing.format} cannot become ${details.format}`);
  }
  const holeNumbers = listHoleNumbers(details.holeRange);
  const excludedHoles = round.holes.filter((hole) => !holeNumbers.includes(hole.number));
  if (round.players.some((player) => hasStarted(player, excludedHoles))) {
    throw new RequestError("scoredHolesExcluded", `holeRange ${details.holeRange} excludes scored holes`);
  }
}

export const updateOuting = implementCallable(updateOutingCallable, async ({ outingId, details }, { userId }) => {
  const outing = await runOutingTransaction(outingId, async (transaction) => {
    const previous = await readOutingAsCaptain(outingId, userId, transaction);
    requireOpenOuting(previous);
    const { groupId, seasonId } = previous;
    const storedEntries = await readEntries(outingId, transaction);
    const round = createRound(previous, storedEntries, await readScores(outingId, transaction));
    requireCompatibleDetails(previous, details, round);
    if (seasonId !== null) await requireCompatibleSeason(transaction, { groupId, seasonId, details });

    const next = { ...previous, ...details };
    const startedEntryIds = getStartedEntryIds(round);
    const entries = storedEntries.map((entry) =>
      applyDetailsChange(entry, { previous, next, hasScore: startedEntryIds.has(entry.id) }),
    );
    transaction.set(getOutingReference(outingId), next);
    writeRoster(transaction, next, storedEntries, entries);
    if (!isEqual(next.course, previous.course)) saveCourse(transaction, groupId, next.course);
    return next;
  });

  await refreshOutingViews(outing);
  return null;
});
