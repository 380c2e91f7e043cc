import { z } from "zod";
import { LIMITS } from "../limits";
import { formatMoney } from "../text/money";

export const formatSchema = z.enum(["strokePlay", "stableford", "bestBall", "scramble"]);
export type Format = z.infer<typeof formatSchema>;

export const gameTypeSchema = z.enum([
  "skins",
  "nassau",
  "matchPlay",
  "bestBall",
  "scramble",
  "stableford",
  "wolf",
  "vegas",
  "rabbit",
]);
export type GameType = z.infer<typeof gameTypeSchema>;

export const junkTypeSchema = z.enum(["greenie", "sandie", "barkie", "snake"]);
export type JunkType = z.infer<typeof junkTypeSchema>;

const AMOUNT_MESSAGE = "Enter an amount, like 5 or 2.50.";

export const stakeCentsSchema = z
  .int(AMOUNT_MESSAGE)
  .min(1, AMOUNT_MESSAGE)
  .max(LIMITS.stakeCents, `The limit is ${formatMoney(LIMITS.stakeCents)}.`);

export const gameSchema = z.object({
  type: gameTypeSchema,
  stakeCents: stakeCentsSchema,
  /** Applies to skins only. */
  payout: z.enum(["perSkin", "pot"]).default("perSkin"),
  /** Applies to nassau only. */
  pressRule: z.enum(["auto", "none"]).default("auto"),
});
export type Game = z.infer<typeof gameSchema>;

const junkBetSchema = z.object({ type: junkTypeSchema, valueCents: stakeCentsSchema });
export type JunkBet = z.infer<typeof junkBetSchema>;

/** The scramble game needs the scramble format, which allows no other game. */
export function isGameAllowed(format: Format, gameType: GameType): boolean {
  return (format === "scramble") === (gameType === "scramble");
}

export const gameConfigSchema = z
  .object({ format: formatSchema, game: gameSchema.nullable(), junk: z.array(junkBetSchema) })
  .refine(({ format, game }) => game === null || isGameAllowed(format, game.type), {
    path: ["game"],
    error: "A scramble can only be played for the scramble pot.",
  })
  .refine(({ format, junk }) => format !== "scramble" || junk.length === 0, {
    path: ["junk"],
    error: "A scramble has no junk.",
  })
  .refine(({ junk }) => new Set(junk.map((bet) => bet.type)).size === junk.length, {
    path: ["junk"],
    error: "Choose each junk bet once.",
  });
export type GameConfig = z.infer<typeof gameConfigSchema>;
