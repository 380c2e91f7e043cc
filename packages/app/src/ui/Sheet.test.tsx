import { BottomSheetModal } from "@gorhom/bottom-sheet";
import { fireEventAsync, isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { renderWithSession } from "@/testing/renderWithSession";
import { Sheet } from "./Sheet";
import { SheetHost } from "./SheetHost";
import { Text } from "./Text";

async function renderSheet(): Promise<{ onClose: jest.Mock }> {
  const onClose = jest.fn();
  await renderWithSession(
    <Sheet title="Notice" onClose={onClose}>
      <Text>Carts on paths only.</Text>
    </Sheet>,
  );
  return { onClose };
}

afterEach(() => jest.restoreAllMocks());

test("dismisses the screen's keyboard when it opens", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await renderSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test("dismisses the modal when it unmounts", async () => {
  const dismissModal = jest.spyOn(BottomSheetModal.prototype, "dismiss");
  await renderSheet();

  await screen.unmountAsync();

  expect(dismissModal).toHaveBeenCalledTimes(1);
});

test("closes at once when it has no unsaved input", async () => {
  const { onClose } = await renderSheet();

  await fireEventAsync.press(screen.getByLabelText("Close"));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("hides the screen below it from screen readers", async () => {
  await renderWithSession(
    <>
      <SheetHost>
        <Text>Leaderboard</Text>
      </SheetHost>
      <Sheet title="Notice" onClose={jest.fn()}>
        <Text>Carts on paths only.</Text>
      </Sheet>
    </>,
  );

  expect(isHiddenFromAccessibility(screen.getByText("Leaderboard", { includeHiddenElements: true }))).toBe(true);
});
