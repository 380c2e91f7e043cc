import { screen } from "@testing-library/react-native";
import { buildOutingState } from "@/testing/buildOutingState";
import { renderWithSession } from "@/testing/renderWithSession";
import { MoneyBoundary } from "./MoneyBoundary";

test.each([
  { isCaptain: true, status: "open", expectedAction: "Add a game" },
  { isCaptain: true, status: "finished", expectedAction: "How stroke play works" },
  { isCaptain: false, status: "open", expectedAction: "How stroke play works" },
] as const)(
  "without money, offers $expectedAction when $status and isCaptain is $isCaptain",
  async ({ isCaptain, status, expectedAction }) => {
    const state = buildOutingState({ Sam: {} }, { isCaptain, outing: { status } });

    await renderWithSession(<MoneyBoundary state={state}>{() => null}</MoneyBoundary>);

    expect(screen.getByRole("button", { name: expectedAction })).toBeOnTheScreen();
  },
);
