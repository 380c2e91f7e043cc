import { act, fireEvent, fireEventAsync, screen } from "@testing-library/react-native";
import type { QueuedWrite } from "@turncard/lib/sync/writeQueue";
import type { Session } from "@/stores/session";
import { buildOutingState } from "@/testing/buildOutingState";
import { getQueuedPayloads, renderWithSession } from "@/testing/renderWithSession";
import { FinishOutingForm } from "./FinishOutingForm";

const WRITE = {
  key: "key",
  batchKey: "batch",
  kind: "test",
  scopeId: "outing",
  description: "Sam · Hole 2",
  payload: 5,
};

async function renderWithWrite(outcome: Pick<QueuedWrite, "state" | "rejectionCode">): Promise<Session> {
  const session = await renderWithSession(
    <FinishOutingForm state={buildOutingState({ Sam: { scores: [4] } }, { isCaptain: true })} />,
  );
  await act(async () => session.writeQueue.store.setState({ writes: [{ ...WRITE, ...outcome }] }));
  return session;
}

test("does not finish while this phone has a write that it cannot send", async () => {
  const session = await renderWithWrite({ state: "pending", rejectionCode: null });

  await fireEventAsync.press(screen.getByLabelText("Finish and post results"));

  expect(screen.getByText(/updates that haven't sent yet/)).toBeOnTheScreen();
  expect(session.callFunction).not.toHaveBeenCalled();
});

test("shows why a write was rejected", async () => {
  await renderWithWrite({ state: "rejected", rejectionCode: "playerRemoved" });

  expect(screen.getByText("That player is no longer in the outing.")).toBeOnTheScreen();
});

test("discards a rejected write after confirmation", async () => {
  const session = await renderWithWrite({ state: "rejected", rejectionCode: "playerRemoved" });

  fireEvent.press(screen.getByLabelText("Discard"));
  await fireEventAsync.press(screen.getByLabelText("Discard 1 update"));

  expect(getQueuedPayloads(session)).toEqual([]);
});
