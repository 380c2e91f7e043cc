import { act } from "@testing-library/react-native";
import type { NewWrite } from "@turncard/lib/sync/writeQueue";
import { getJunkEventsSource } from "@/api/gameSources";
import { junkEventWrite } from "@/api/writes/gameWrites";
import { scoreWrite } from "@/api/writes/scoreWrite";
import { buildOutingState } from "@/testing/buildOutingState";
import { renderWithSession } from "@/testing/renderWithSession";
import { useMoneyState } from "./useMoneyState";

const STATE = buildOutingState(
  { Sam: { scores: [4] }, Cal: { scores: [5] } },
  { outing: { junk: [{ type: "sandie", valueCents: 200 }] } },
);
const CHANGE = { outingId: STATE.outing.id, entryId: "Sam", savedAt: 1, baseUpdatedAt: 0 };

function BalanceRecorder({ balances }: { balances: unknown[] }): null {
  balances.push(useMoneyState(STATE).value?.ownAccount?.balanceCents);
  return null;
}

/** Returns the user's balance at each render that queueing `write` causes. */
async function recordRenderedBalances(write: NewWrite): Promise<unknown[]> {
  const balances: unknown[] = [];
  const { writeQueue } = await renderWithSession(<BalanceRecorder balances={balances} />, {
    liveValues: [[getJunkEventsSource(STATE.outing.id), []]],
  });
  const initialRenderCount = balances.length;
  await act(() => writeQueue.enqueueWrites([write]));
  return balances.slice(initialRenderCount);
}

test("renders a queued junk event", async () => {
  const value = { type: "sandie", hole: 1, foursome: 1, entryId: "Sam", isRetracted: false } as const;

  expect(await recordRenderedBalances(junkEventWrite.createWrite({ ...CHANGE, value }, "Sandie"))).toEqual([200]);
});

test("does not render for another kind of write", async () => {
  const write = scoreWrite.createWrite({ ...CHANGE, hole: 2, score: 4, source: "manual", cardId: null }, "Score");

  expect(await recordRenderedBalances(write)).toEqual([]);
});
