import { z } from "zod";
import type { CollectionDefinition } from "./collection";
import { courseSchema } from "./course";
import { gameConfigSchema } from "./gameConfig";
import { messageSchema } from "./message";
import { calendarDateSchema, createNameSchema, holeNumberSchema, idSchema, timestampSchema } from "./primitives";
import { sponsorListSchema } from "./sponsor";

export const holeRangeSchema = z.enum(["all", "front", "back"]);
export type HoleRange = z.infer<typeof holeRangeSchema>;

/** The fields that a captain chooses. */
export const outingDetailsSchema = gameConfigSchema.safeExtend({
  name: createNameSchema("Name the outing."),
  course: courseSchema,
  date: calendarDateSchema,
  holeRange: holeRangeSchema,
  isSim: z.boolean(),
});
export type OutingDetails = z.infer<typeof outingDetailsSchema>;

export const outingSchema = outingDetailsSchema.safeExtend({
  id: idSchema,
  groupId: idSchema,
  tripId: idSchema.nullable(),
  seasonId: idSchema.nullable(),
  code: z.string(),
  /** Unguessable id of the public pages. It grants no way to join. */
  shareToken: z.string(),
  status: z.enum(["open", "finished"]),
  /** Holes that a rain finish excludes from standings and money. */
  ignoredHoles: z.array(holeNumberSchema),
  notice: messageSchema.nullable(),
  lastBeerCart: messageSchema.nullable(),
  sponsors: sponsorListSchema,
  playerCount: z.int(),
  /** Derived from the entries. Security rules read it to decide who may score for a foursome. */
  foursomeByUserId: z.record(z.string(), z.int()),
  /** The players' accounts and `createdBy`: the users whose Home lists this outing. */
  participantUserIds: z.array(idSchema),
  createdBy: idSchema,
  createdAt: timestampSchema,
  finishedAt: timestampSchema.nullable(),
});
export type Outing = z.infer<typeof outingSchema>;

export const OUTING_COLLECTION: CollectionDefinition<Outing> = { path: "outings", schema: outingSchema };
