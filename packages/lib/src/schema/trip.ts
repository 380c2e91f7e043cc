import { z } from "zod";
import type { CollectionDefinition } from "./collection";
import { eventSchema } from "./eventScope";
import { linkedMemberSchema } from "./linkedMember";
import { messageSchema } from "./message";
import { calendarDateSchema, idSchema, timestampSchema } from "./primitives";

export const tripDaySchema = z.object({
  id: idSchema,
  courseName: z.string().nullable(),
  date: calendarDateSchema.nullable(),
  status: z.enum(["penciled", "open", "finished"]),
  isSim: z.boolean().default(false),
  /** Null while penciled. Once set, `courseName`, `date`, `status` and `isSim` are copies of the outing's. */
  outingId: idSchema.nullable(),
});
export type TripDay = z.infer<typeof tripDaySchema>;

const tripPlayerSchema = linkedMemberSchema.extend({
  /** The member that the player's entries name. It differs from `memberId` once that guest is merged into a member. */
  entryMemberId: idSchema,
  /** The guest whose spot the player took without a claim in effect. That guest's finished days count as theirs. */
  replacedGuestId: idSchema.nullable(),
  /** True when the player chose `name` on joining, so that it does not follow the member's name. */
  hasCustomName: z.boolean(),
  /** Entered by a captain, or frozen from the outdoor group handicap when a day opens. */
  handicapIndex: z.number().nullable(),
  /** Frozen from the Sim group handicap. When set, it replaces `handicapIndex` on Sim days. */
  simHandicapIndex: z.number().nullable().default(null),
  /** True once a day has opened with the player on the trip, even if they had no index to freeze. */
  isHandicapFrozen: z.boolean(),
});
export type TripPlayer = z.infer<typeof tripPlayerSchema>;

const tripSchema = eventSchema.extend({
  code: z.string(),
  /** In play order. */
  days: z.array(tripDaySchema),
  players: z.array(tripPlayerSchema),
  notice: messageSchema.nullable(),
  createdBy: idSchema,
  createdAt: timestampSchema,
});
export type Trip = z.infer<typeof tripSchema>;

export const TRIP_COLLECTION: CollectionDefinition<Trip> = { path: "trips", schema: tripSchema };

/** The name of a trip until a captain renames it. */
export const DEFAULT_TRIP_NAME = "Golf trip";
