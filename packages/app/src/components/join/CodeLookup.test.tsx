import { screen } from "@testing-library/react-native";
import type { ErrorCode } from "@turncard/lib/errors/errorMessages";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { noop } from "es-toolkit";
import { renderWithSession } from "@/testing/renderWithSession";
import { CodeLookup } from "./CodeLookup";

async function renderRefusal(errorCode: ErrorCode, code = "K7RM4X"): Promise<void> {
  const callFunction = jest.fn().mockRejectedValue(new RequestError(errorCode, "refused"));
  await renderWithSession(<CodeLookup code={code} onUnknownCode={noop} onClear={noop} />, { callFunction });
}

test.each<[ErrorCode, RegExp]>([
  ["unknownCode", /^No outing with that code\.$/],
  ["joinClosed", /is finished/],
  ["removedFromGroup", /add you as a player with your email/],
  ["outingFull", /288 players/],
  ["wrongCodeLimit", /20 wrong codes/],
])("explains the refusal %s", async (errorCode, expectedText) => {
  await renderRefusal(errorCode);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("points out a character that codes never use", async () => {
  await renderRefusal("unknownCode", "K7RM40");

  expect(screen.getByText(/Codes never use a zero/)).toBeOnTheScreen();
});

test("offers a retry when the server is unreachable", async () => {
  await renderRefusal("unreachable");

  expect(screen.getByLabelText("Retry")).toBeOnTheScreen();
});
