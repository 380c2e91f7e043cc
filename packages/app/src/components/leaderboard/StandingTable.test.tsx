import { renderAsync, screen } from "@testing-library/react-native";
import { computeLeaderboard } from "@turncard/lib/scoring/standings";
import { buildRound } from "@turncard/lib/testing/buildRound";
import { noop } from "es-toolkit";
import type { ReactElement } from "react";
import { Touchable } from "@/ui/Touchable";
import { StandingTable } from "./StandingTable";

// Each row is one Touchable, so its calls count the row renders.
jest.mock("@/ui/Touchable", () => ({ Touchable: jest.fn(() => null) }));

function buildTable(scoresByName: Record<string, number[]>): ReactElement {
  return (
    <StandingTable
      label="Net leaderboard"
      scoreHeading="Net"
      standings={computeLeaderboard(buildRound(scoresByName)).net}
      ownStandingId={undefined}
      getSubtitle={() => ""}
      onPressRow={noop}
    />
  );
}

test("a new score renders only the row that it changes", async () => {
  await renderAsync(buildTable({ Ann: [3], Bob: [4], Cal: [5] }));
  jest.mocked(Touchable).mockClear();

  await screen.rerenderAsync(buildTable({ Ann: [3], Bob: [4, 4], Cal: [5] }));

  const renderedLabels = jest.mocked(Touchable).mock.calls.map(([props]) => props["aria-label"]);
  expect(renderedLabels).toEqual(["2, Bob, even par, thru 2"]);
});
