import { fireEventAsync, screen } from "@testing-library/react-native";
import { seedHandicapCallable } from "@turncard/lib/callables/handicaps";
import { createEmptyGroupHandicap } from "@turncard/lib/schema/groupHandicap";
import { noop } from "es-toolkit";
import { renderWithSession } from "@/testing/renderWithSession";
import { SeedSheet } from "./SeedSheet";

const GUEST = { id: "cal", groupId: "group", name: "Cal", nameKey: "cal", userId: null, mergedIntoMemberId: null };

async function submitSimSeed(text: string): Promise<jest.Mock> {
  const callFunction = jest.fn();
  await renderWithSession(
    <SeedSheet member={GUEST} handicap={createEmptyGroupHandicap("cal", true)} onClose={noop} />,
    { callFunction },
  );
  await fireEventAsync.changeText(screen.getByLabelText("Starting handicap"), text);
  await fireEventAsync.press(screen.getByLabelText("Save seed"));
  return callFunction;
}

test("sends a plus handicap as a negative Sim seed", async () => {
  const callFunction = await submitSimSeed("+2");

  expect(callFunction).toHaveBeenCalledWith(seedHandicapCallable, {
    groupId: "group",
    memberId: "cal",
    isSim: true,
    seedIndex: -2,
  });
});

test("removes the seed for an empty field", async () => {
  const callFunction = await submitSimSeed("");

  expect(callFunction).toHaveBeenCalledWith(seedHandicapCallable, expect.objectContaining({ seedIndex: null }));
});

test("explains the range instead of sending text that is not a handicap", async () => {
  const callFunction = await submitSimSeed("twelve");

  expect(screen.getByText("A handicap is between +10 and 54, like 12.4.")).toBeOnTheScreen();
  expect(callFunction).not.toHaveBeenCalled();
});
