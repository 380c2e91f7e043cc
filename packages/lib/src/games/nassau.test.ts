import { expect, test } from "vitest";
import { buildRound, repeatScore } from "../testing/buildRound";
import { playGame } from "../testing/playGame";

const NASSAU = { type: "nassau", stakeCents: 500 } as const;
const SWEEP = { ann: repeatScore(3, 18), bob: repeatScore(4, 18) };

test("pays $55 at $5 for winning all 18 holes", () => {
  expect(playGame(buildRound(SWEEP), NASSAU).balances).toEqual({ ann: 5500, bob: -5500 });
});

test("has three bets when presses are off", () => {
  expect(playGame(buildRound(SWEEP), { ...NASSAU, pressRule: "none" }).balances).toEqual({ ann: 1500, bob: -1500 });
});

test("has one bet in a nine-hole outing", () => {
  const round = buildRound(SWEEP, { holeRange: "back" });

  expect(playGame(round, { ...NASSAU, pressRule: "none" }).lines).toMatchObject([{ title: "Back nine" }]);
});

test("lists a press under its bet, from the hole after a side goes 2 down", () => {
  const round = buildRound({ ann: [3, 4, 3], bob: [4, 4, 4] });

  expect(playGame(round, NASSAU).lines).toMatchObject([
    { title: "Front nine", isPress: false },
    { title: "Press on 4", isPress: true, marker: "4–9" },
    { title: "Back nine", detail: "Not started" },
    { title: "Overall" },
  ]);
});

test("presses a bet once, although a side goes 2 down twice", () => {
  const round = buildRound({ ann: [3, 3, 5, 3], bob: [4, 4, 4, 4] });

  expect(playGame(round, NASSAU).status).toBe("ann leading, 2 up with 14 to play · 1 press");
});

test("opens no press on the last hole of a nine", () => {
  const round = buildRound({ ann: [...repeatScore(4, 7), 3, 3], bob: repeatScore(4, 9) }, { holeRange: "front" });

  expect(playGame(round, NASSAU).lines).toMatchObject([{ detail: "ann won 2 up" }]);
});

test("runs a press in play order after a shotgun start", () => {
  const round = buildRound({
    ann: { scores: [...repeatScore(null, 7), 3, 3], startHole: 8 },
    bob: { scores: [...repeatScore(null, 7), 4, 4], startHole: 8 },
  });

  expect(playGame(round, NASSAU).lines[1]).toMatchObject({ title: "Press on 1", marker: "1–7" });
});

test("nets every bet of every match in a round robin", () => {
  const round = buildRound({ ...SWEEP, cy: repeatScore(5, 18) });

  expect(playGame(round, NASSAU).balances).toEqual({ ann: 11_000, bob: 0, cy: -11_000 });
});

test("marks a whole nine with its lowest and highest holes after a shotgun start", () => {
  const player = { scores: repeatScore(4, 18), startHole: 6 };

  const { lines } = playGame(buildRound({ ann: player, bob: player }), NASSAU);

  expect(lines.map(({ marker }) => marker)).toEqual(["1–9", "10–18", "1–18"]);
});
