import { readFile } from "node:fs/promises";
import { courseSchema } from "@turncard/lib/schema/course";
import { playingHandicapSchema } from "@turncard/lib/schema/entry";
import { gameConfigSchema, junkTypeSchema } from "@turncard/lib/schema/gameConfig";
import { holeRangeSchema } from "@turncard/lib/schema/outing";
import { foursomeNumberSchema, holeNumberSchema, nameSchema } from "@turncard/lib/schema/primitives";
import { scoreValueSchema } from "@turncard/lib/schema/score";
import { getHoles } from "@turncard/lib/scoring/holes";
import type { Round } from "@turncard/lib/scoring/round";
import { z } from "zod";

const playerSchema = z.object({
  name: nameSchema,
  foursome: foursomeNumberSchema,
  team: z.int().nullable(),
  startHole: holeNumberSchema,
  playingHandicap: playingHandicapSchema,
  strokes: z.array(scoreValueSchema).length(18),
});

const roundFileSchema = gameConfigSchema.safeExtend({
  name: nameSchema,
  course: courseSchema.extend({
    rating: courseSchema.shape.rating.default(null),
    slope: courseSchema.shape.slope.default(null),
  }),
  holeRange: holeRangeSchema,
  players: z
    .array(playerSchema)
    .refine(
      (players) => new Set(players.map(({ name }) => name)).size === players.length,
      "player names must be unique",
    ),
  junkEvents: z.array(z.object({ player: nameSchema, hole: holeNumberSchema, type: junkTypeSchema })).default([]),
  wolfPicks: z
    .array(z.object({ hole: holeNumberSchema, wolf: nameSchema, partner: nameSchema.nullable(), isBlind: z.boolean() }))
    .default([]),
});
export type RoundFile = z.infer<typeof roundFileSchema>;

export async function readRoundFile(filePath: string): Promise<RoundFile> {
  const result = roundFileSchema.safeParse(JSON.parse(new TextDecoder().decode(await readFile(filePath))));
  if (!result.success) throw new Error(`not a round file:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Returns the finished round. Each player's name is their entry id. */
export function convertToRound({ course, holeRange, format, players }: RoundFile): Round {
  return {
    format,
    holes: getHoles(course, holeRange),
    isFinished: true,
    players: players.map(({ strokes, ...player }) => ({
      ...player,
      entryId: player.name,
      isWithdrawn: false,
      isInMoney: true,
      scores: strokes,
    })),
  };
}
