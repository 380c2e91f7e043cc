import { screen } from "@testing-library/react-native";
import type { Outing } from "@turncard/lib/schema/outing";
import { buildScoreDocuments } from "@turncard/lib/testing/buildDocuments";
import { getGroupSource } from "@/api/groupSources";
import { getEntriesSource, getOutingSource, getScoresSource } from "@/api/outingSources";
import { buildOutingState } from "@/testing/buildOutingState";
import { renderWithSession } from "@/testing/renderWithSession";
import { FeaturedOutingCard } from "./FeaturedOutingCard";

async function renderCard(
  players: Parameters<typeof buildOutingState>[0],
  { isUpcoming = false, ...outingFields }: Partial<Outing> & { isUpcoming?: boolean } = {},
): Promise<void> {
  const { outing, group, entries } = buildOutingState(players, { outing: outingFields });
  const scoreDocuments = Object.entries(players).flatMap(([id, { scores = [] }]) => buildScoreDocuments(id, scores));
  await renderWithSession(<FeaturedOutingCard outing={outing} isUpcoming={isUpcoming} />, {
    liveValues: [
      [getOutingSource(outing.id), outing],
      [getGroupSource(outing.groupId), group],
      [getEntriesSource(outing.id), entries],
      [getScoresSource(outing.id), scoreDocuments],
    ],
  });
}

test("lists the first three on the net leaderboard", async () => {
  await renderCard({ Sam: { scores: [6] }, Ann: { scores: [3] }, Bob: { scores: [4] }, Cal: { scores: [5] } });

  expect(screen.getByRole("button", { name: /^Net leaders/ })).toHaveAccessibleName(
    "Net leaders: 1, Ann, 1 under, thru 1. 2, Bob, even par, thru 1. 3, Cal, 1 over, thru 1",
  );
});

test("lists only the user's foursome before play", async () => {
  await renderCard({ Sam: { playingHandicap: 12 }, Ann: { playingHandicap: 0 }, Bob: { foursome: 2 } });

  expect(screen.getByLabelText("Your foursome's strokes")).toHaveTextContent("AnnNo strokesSam12 strokes");
});

test("shows a late starter's first hole while others are scoring", async () => {
  await renderCard({ Ann: { scores: [4] }, Sam: { foursome: 2, startHole: 10 } });

  expect(screen.getByLabelText("First hole 10")).toBeOnTheScreen();
});

test("offers to invite players before the outing's date", async () => {
  await renderCard({ Sam: {} }, { isUpcoming: true });

  expect(screen.getByRole("button", { name: "Invite players" })).toBeOnTheScreen();
});

test("offers the next hole when play starts before the outing's date", async () => {
  await renderCard({ Sam: { scores: [4] } }, { isUpcoming: true });

  expect(screen.getByRole("button", { name: "Score hole 2" })).toBeOnTheScreen();
});

test.each<[string, Outing["junk"]]>([
  ["Settle up", [{ type: "snake", valueCents: 200 }]],
  ["Leaderboard", []],
])("offers %j for a finished outing with junk %j", async (expectedLabel, junk) => {
  await renderCard({ Sam: { scores: [4] } }, { status: "finished", junk });

  expect(screen.getByRole("button", { name: expectedLabel })).toBeOnTheScreen();
});
