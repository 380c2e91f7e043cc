import { fireEventAsync, screen } from "@testing-library/react-native";
import { noop } from "es-toolkit";
import type { Session } from "@/stores/session";
import { buildOutingState } from "@/testing/buildOutingState";
import { getQueuedPayloads, renderWithSession } from "@/testing/renderWithSession";
import { HoleScoreForm } from "./HoleScoreForm";
import { KeypadCardForm } from "./KeypadCardForm";

/** Renders Sam's card, with a 6 posted on hole 1, beside the Score tab's form for that hole. */
function renderForms(): Promise<Session> {
  const state = buildOutingState({ Sam: { scores: [6] } });
  const [foursome] = state.foursomes;
  const [hole] = state.round.holes;
  if (!foursome || !hole) throw new Error("state must have a foursome and a hole");
  return renderWithSession(
    <>
      <HoleScoreForm state={state} foursome={foursome} hole={hole} onSelectFoursome={noop} onSaved={noop} />
      <KeypadCardForm state={state} foursome={foursome} onSaved={noop} />
    </>,
  );
}

function pressButton(name: string): Promise<void> {
  return fireEventAsync.press(screen.getByRole("button", { name }));
}

test("fills the empty holes in order", async () => {
  const session = await renderForms();

  await pressButton("5");
  await pressButton("3");
  await pressButton("Save 2 scores");

  expect(getQueuedPayloads(session)).toMatchObject([
    { hole: 2, score: 5 },
    { hole: 3, score: 3 },
  ]);
});

test("does not post a stepper value that was left unsaved", async () => {
  const session = await renderForms();
  await pressButton("Increase score for Sam");

  await pressButton("5");
  await pressButton("Save 1 score");

  expect(getQueuedPayloads(session)).toMatchObject([{ hole: 2, score: 5 }]);
});
