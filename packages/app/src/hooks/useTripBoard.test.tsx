import { act } from "@testing-library/react-native";
import type { Trip } from "@turncard/lib/schema/trip";
import type { NewWrite } from "@turncard/lib/sync/writeQueue";
import { buildTripDay, buildTripPlayer } from "@turncard/lib/testing/buildCompetitions";
import { getOutingResultSource } from "@/api/competitionSources";
import { getGroupSource } from "@/api/groupSources";
import { getEntriesSource, getOutingSource, getScoresSource } from "@/api/outingSources";
import { junkEventWrite } from "@/api/writes/gameWrites";
import { scoreWrite } from "@/api/writes/scoreWrite";
import { buildOutingState } from "@/testing/buildOutingState";
import { renderWithSession } from "@/testing/renderWithSession";
import { useTripBoard } from "./useTripBoard";

const { outing, group, entries } = buildOutingState({ Sam: {} });
const TRIP = {
  groupId: outing.groupId,
  days: [buildTripDay("day", { status: "open", outingId: outing.id })],
  players: entries.map(({ memberId }) => buildTripPlayer(memberId)),
} as Trip;
const CHANGE = { outingId: outing.id, entryId: "Sam", savedAt: 1, baseUpdatedAt: 0 };

function TotalRecorder({ totals }: { totals: unknown[] }): null {
  totals.push(useTripBoard(TRIP).value?.leaderboard.gross[0]?.toPar);
  return null;
}

/** Returns Sam's total at each render that queueing `write` causes. */
async function recordRenderedTotals(write: NewWrite): Promise<unknown[]> {
  const totals: unknown[] = [];
  const { writeQueue } = await renderWithSession(<TotalRecorder totals={totals} />, {
    liveValues: [
      [getGroupSource(outing.groupId), group],
      [getOutingSource(outing.id), outing],
      [getEntriesSource(outing.id), entries],
      [getScoresSource(outing.id), []],
      [getOutingResultSource(outing.groupId, outing.id), null],
    ],
  });
  const initialRenderCount = totals.length;
  await act(() => writeQueue.enqueueWrites([write]));
  return totals.slice(initialRenderCount);
}

test("renders a queued score of the open day", async () => {
  const write = scoreWrite.createWrite({ ...CHANGE, hole: 1, score: 3, source: "manual", cardId: null }, "Score");

  expect(await recordRenderedTotals(write)).toEqual([-1]);
});

test("does not render for another kind of write", async () => {
  const value = { type: "sandie", hole: 1, foursome: 1, entryId: "Sam", isRetracted: false } as const;

  expect(await recordRenderedTotals(junkEventWrite.createWrite({ ...CHANGE, value }, "Sandie"))).toEqual([]);
});
