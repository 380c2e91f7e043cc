import { z } from "zod";
import { rosterPlayerSchema } from "../roster/rosterPlayer";
import { courseSchema } from "../schema/course";
import { formatSchema, gameSchema, junkTypeSchema } from "../schema/gameConfig";
import { holeRangeSchema } from "../schema/outing";
import { calendarDateSchema, idSchema } from "../schema/primitives";
import { sponsorSchema } from "../schema/sponsor";

/** An amount that is not a number yet is NaN, which JSON stores as null. */
const typedCentsSchema = z.number().catch(Number.NaN);

/** A new outing as entered so far. It accepts the values that the form would refuse, such as a blank name. */
export const storedOutingDraftSchema = z.object({
  /** Stored, so that a request that is repeated after a restart creates one outing. */
  outingId: idSchema,
  groupId: idSchema.nullable(),
  seasonId: idSchema.nullable(),
  sponsors: z.array(sponsorSchema),
  /** Null until the captain changes the roster. */
  players: z.array(rosterPlayerSchema).nullable(),
  formValues: z.object({
    name: z.string(),
    date: calendarDateSchema,
    holeRange: holeRangeSchema,
    isSim: z.boolean(),
    course: courseSchema.nullable(),
    gameConfig: z.object({
      format: formatSchema,
      game: gameSchema.extend({ stakeCents: typedCentsSchema }).nullable(),
      junk: z.array(z.object({ type: junkTypeSchema, valueCents: typedCentsSchema })),
    }),
  }),
});
export type StoredOutingDraft = z.infer<typeof storedOutingDraftSchema>;
