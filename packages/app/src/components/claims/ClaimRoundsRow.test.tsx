import { screen } from "@testing-library/react-native";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { renderWithSession } from "@/testing/renderWithSession";
import { ClaimRoundsRow } from "./ClaimRoundsRow";

test.each([
  [{ claimableRoundCount: 2, pendingRoundCount: 5 }, "2 rounds are saved under your name"],
  [{ claimableRoundCount: 0, pendingRoundCount: 1 }, "1 round is waiting for a captain"],
])("describes %j", async (summary, expected) => {
  await renderWithSession(<ClaimRoundsRow />, { callFunction: jest.fn().mockResolvedValue(summary) });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("shows no error when the counts cannot be loaded", async () => {
  const callFunction = jest.fn().mockRejectedValue(new RequestError("unreachable", "request timed out"));

  await renderWithSession(<ClaimRoundsRow />, { callFunction });

  expect(screen.getByText("Played as a guest before?")).toBeOnTheScreen();
});
