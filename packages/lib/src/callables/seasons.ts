import { z } from "zod";
import { playerResultSchema } from "../schema/outingResult";
import { calendarDateSchema, createNameSchema, idSchema } from "../schema/primitives";
import { seasonStatusSchema } from "../schema/season";
import { defineCallable } from "./defineCallable";

const seasonKeySchema = z.object({ groupId: idSchema, seasonId: idSchema });
export type SeasonKey = z.infer<typeof seasonKeySchema>;

export const seasonNameSchema = createNameSchema("Name the season.");

/** The phone generates `seasonId`, so that a retried request creates one season. */
export const createSeasonCallable = defineCallable({
  name: "createSeason",
  requestSchema: seasonKeySchema.extend({ name: seasonNameSchema, isSim: z.boolean() }),
  responseSchema: z.null(),
});

/** An omitted field keeps its value. */
export const updateSeasonCallable = defineCallable({
  name: "updateSeason",
  requestSchema: seasonKeySchema.extend({ name: seasonNameSchema.optional(), status: seasonStatusSchema.optional() }),
  responseSchema: z.null(),
});

export const deleteSeasonCallable = defineCallable({
  name: "deleteSeason",
  requestSchema: seasonKeySchema,
  responseSchema: z.null(),
});

/** A null `seasonId` detaches the outing. */
export const setOutingSeasonCallable = defineCallable({
  name: "setOutingSeason",
  requestSchema: z.object({ outingId: idSchema, seasonId: idSchema.nullable() }),
  responseSchema: z.null(),
});

const seasonRoundSchema = playerResultSchema.extend({
  outingId: idSchema,
  outingName: z.string(),
  courseName: z.string(),
  date: calendarDateSchema,
  isFullRound: z.boolean(),
});
export type SeasonRound = z.infer<typeof seasonRoundSchema>;

/** Returns one player's rounds in the season, newest first. */
export const listSeasonRoundsCallable = defineCallable({
  name: "listSeasonRounds",
  requestSchema: seasonKeySchema.extend({ memberId: idSchema }),
  responseSchema: z.array(seasonRoundSchema),
});
