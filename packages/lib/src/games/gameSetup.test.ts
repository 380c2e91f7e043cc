import { expect, test } from "vitest";
import { gameConfigSchema } from "../schema/gameConfig";
import { selectFormat, selectGame, setJunkValue } from "./gameSetup";

const SKINS_AND_SNAKE = gameConfigSchema.parse({
  format: "strokePlay",
  game: { type: "skins", stakeCents: 2000 },
  junk: [{ type: "snake", valueCents: 100 }],
});

test("keeps the stake when the game changes", () => {
  expect(selectGame(SKINS_AND_SNAKE, "nassau").game).toMatchObject({ type: "nassau", stakeCents: 2000 });
});

test("resets the stake to ten cents a point for vegas", () => {
  expect(selectGame(SKINS_AND_SNAKE, "vegas").game).toMatchObject({ type: "vegas", stakeCents: 10 });
});

test("drops the game and the junk for a scramble", () => {
  expect(selectFormat(SKINS_AND_SNAKE, "scramble")).toEqual({ format: "scramble", game: null, junk: [] });
});

test("keeps junk bets in their listed order", () => {
  expect(setJunkValue(SKINS_AND_SNAKE, "greenie", 300).junk).toEqual([
    { type: "greenie", valueCents: 300 },
    { type: "snake", valueCents: 100 },
  ]);
});
