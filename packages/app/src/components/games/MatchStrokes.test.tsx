import { screen } from "@testing-library/react-native";
import { type GameType, gameSchema } from "@turncard/lib/schema/gameConfig";
import { buildOutingState } from "@/testing/buildOutingState";
import { renderWithSession } from "@/testing/renderWithSession";
import { MatchStrokes } from "./MatchStrokes";

async function renderTwosome(type: GameType, samHandicap: number): Promise<void> {
  const state = buildOutingState(
    { Sam: { playingHandicap: samHandicap }, Cal: { playingHandicap: 12 } },
    { outing: { game: gameSchema.parse({ type, stakeCents: 500 }) } },
  );
  const [foursome] = state.foursomes;
  if (!foursome) throw new Error("state must have a foursome");
  await renderWithSession(<MatchStrokes state={state} foursome={foursome} />);
}

test("shows the holes of the strokes off the lowest handicap", async () => {
  await renderTwosome("nassau", 9);

  expect(screen.getByLabelText("Holes 1–3")).toBeOnTheScreen();
});

test("shows nothing when match strokes equal the leaderboard's", async () => {
  await renderTwosome("nassau", 0);

  expect(screen.queryByText("Nassau strokes")).toBeNull();
});

test("tells a foursome that it cannot play the game", async () => {
  await renderTwosome("wolf", 9);

  expect(screen.getByText(/^Wolf needs at least three players/)).toBeOnTheScreen();
});
