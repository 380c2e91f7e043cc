import { z } from "zod";
import { idSchema } from "../schema/primitives";
import { tripDaySchema } from "../schema/trip";

export const tripPreviewSchema = z.object({
  kind: z.literal("trip"),
  tripId: idSchema,
  name: z.string(),
  days: z.array(tripDaySchema.pick({ courseName: true, date: true, status: true })),
  playerCount: z.int(),
  captainName: z.string().nullable(),
  hasJoined: z.boolean(),
  /** The guest on the roster under the caller's sign-up name. */
  guestMemberId: idSchema.nullable(),
});
export type TripPreview = z.infer<typeof tripPreviewSchema>;
