import { screen, userEvent } from "@testing-library/react-native";
import type { Scan } from "@turncard/lib/review/scans";
import { buildCardReading, type RowFixture } from "@turncard/lib/testing/buildCardReading";
import { invariant } from "es-toolkit";
import type { FileDirectory } from "@/services/cardServices";
import { buildOutingState } from "@/testing/buildOutingState";
import { renderWithSession } from "@/testing/renderWithSession";
import { CardReview } from "./CardReview";

const scanDirectory: FileDirectory = {
  findFileUri: async () => "file:///scans/card.jpg",
  copyFile: jest.fn(),
  writeFile: jest.fn(),
  deleteFile: jest.fn(),
};

async function renderReview(rows: RowFixture[], samScores: number[] = []): Promise<void> {
  const state = buildOutingState({ Sam: { scores: samScores }, Cal: {} });
  const [foursome] = state.foursomes;
  invariant(foursome, "the outing has no foursome");
  const readJson = JSON.stringify(buildCardReading(rows));
  const scan: Scan = {
    outingId: state.outing.id,
    cardId: "card",
    foursome: 1,
    entryIds: [],
    takenAt: 0,
    isUploaded: true,
    stage: { name: "review", readJson },
  };
  await renderWithSession(
    <CardReview state={state} scan={scan} readJson={readJson} scannedFoursome={foursome} isOffline={false} />,
    { services: { scanDirectory } },
  );
}

function pressButton(name: string): Promise<void> {
  return userEvent.press(screen.getByRole("button", { name }));
}

test("marks a player as not on the card when there are too few rows", async () => {
  await renderReview([{ cells: [4, 5] }]);

  expect(screen.getByRole("button", { name: "Cal: Not on this card. Change row" })).toBeOnTheScreen();
});

test("keeps a posted score that the card would replace", async () => {
  await renderReview([{ cells: [4, 5] }], [6]);
  await pressButton("These rows are right");

  await pressButton("Keep what's posted");

  expect(screen.getByRole("button", { name: "Sam, hole 1: 6" })).toBeOnTheScreen();
});

test("clears a wrong TOTAL with one answer", async () => {
  await renderReview([{ cells: new Array(18).fill(5), writtenOut: 45, writtenIn: 45, writtenTotal: 89 }]);
  await pressButton("These rows are right");

  await pressButton("Sam's total adds up to 90, but the card says 89.");
  await pressButton("The total on the card is wrong");

  expect(screen.getByText("18 scores read · Nothing to check")).toBeOnTheScreen();
});
