import { fireEventAsync, screen } from "@testing-library/react-native";
import { noop } from "es-toolkit";
import { AccessibilityInfo } from "react-native";
import type { OutingState } from "@/stores/outingState";
import type { Session } from "@/stores/session";
import { buildOutingState } from "@/testing/buildOutingState";
import { getQueuedPayloads, renderWithSession } from "@/testing/renderWithSession";
import { HoleScoreForm } from "./HoleScoreForm";

afterEach(() => jest.useRealTimers());

function renderFirstHole(state: OutingState, onSaved = noop): Promise<Session> {
  const [foursome] = state.foursomes;
  const [hole] = state.round.holes;
  if (!foursome || !hole) throw new Error("state must have a foursome and a hole");
  return renderWithSession(
    <HoleScoreForm state={state} foursome={foursome} hole={hole} onSelectFoursome={noop} onSaved={onSaved} />,
  );
}

function pressControl(label: string): Promise<void> {
  return fireEventAsync.press(screen.getByLabelText(label));
}

test("queues nothing before Save", async () => {
  const session = await renderFirstHole(buildOutingState({ Sam: {} }));

  await pressControl("Increase score for Sam");

  expect(getQueuedPayloads(session)).toEqual([]);
});

test("announces a stepped score to VoiceOver", async () => {
  await renderFirstHole(buildOutingState({ Sam: {} }));

  await pressControl("Increase score for Sam");
  await pressControl("Increase score for Sam");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("6");
});

test("saves an untouched stepper as par", async () => {
  const session = await renderFirstHole(buildOutingState({ Sam: {}, Cal: {} }));

  await pressControl("Decrease score for Sam");
  await pressControl("Save hole 1");

  expect(getQueuedPayloads(session)).toMatchObject([
    { entryId: "Sam", score: 3 },
    { entryId: "Cal", score: 4 },
  ]);
});

test("ignores the second tap of a double tap on Save", async () => {
  jest.useFakeTimers();
  const onSaved = jest.fn();
  await renderFirstHole(buildOutingState({ Sam: {} }), onSaved);
  const saveButton = screen.getByLabelText("Save hole 1");

  await fireEventAsync.press(saveButton);
  await fireEventAsync.press(saveButton);

  expect(onSaved).toHaveBeenCalledTimes(1);
});

test("does not save a posted score again", async () => {
  const session = await renderFirstHole(buildOutingState({ Sam: {}, Cal: { scores: [6] } }));

  await pressControl("Save hole 1");

  expect(getQueuedPayloads(session)).toMatchObject([{ entryId: "Sam" }]);
});

test("saves nothing for a skipped player", async () => {
  const session = await renderFirstHole(buildOutingState({ Sam: {}, Cal: {} }));

  await pressControl("Skip Cal");
  await pressControl("Save hole 1");

  expect(getQueuedPayloads(session)).toMatchObject([{ entryId: "Sam" }]);
});

test("clears a posted score", async () => {
  const session = await renderFirstHole(buildOutingState({ Sam: { scores: [6] } }));

  await pressControl("Clear Sam");
  await pressControl("Save hole 1");

  expect(getQueuedPayloads(session)).toMatchObject([{ entryId: "Sam", score: null, baseUpdatedAt: 1 }]);
});

test("shows a pickup as net double bogey", async () => {
  await renderFirstHole(buildOutingState({ Sam: { playingHandicap: 1 } }));

  await pressControl("Pickup for Sam");

  expect(screen.getByText("Picked up · counts as 7")).toBeOnTheScreen();
});

test("saves a scramble's one score to each teammate", async () => {
  const session = await renderFirstHole(buildOutingState({ Sam: {}, Cal: {} }, { outing: { format: "scramble" } }));

  await pressControl("Decrease score for Sam & Cal");
  await pressControl("Save hole 1");

  expect(getQueuedPayloads(session)).toMatchObject([
    { entryId: "Sam", score: 3 },
    { entryId: "Cal", score: 3 },
  ]);
});
