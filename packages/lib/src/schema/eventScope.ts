import { z } from "zod";
import { idSchema } from "./primitives";

/** An outing or a trip: the two kinds of event that have a message thread and a settlement. */
export const eventScopeSchema = z.object({ kind: z.enum(["outing", "trip"]), id: idSchema });
export type EventScope = z.infer<typeof eventScopeSchema>;

/** The fields that outings and trips share. */
export const eventSchema = z.object({
  id: idSchema,
  groupId: idSchema,
  name: z.string(),
  participantUserIds: z.array(idSchema),
});
export type GolfEvent = z.infer<typeof eventSchema>;

export function getEventPath({ kind, id }: EventScope): string {
  return `${kind === "outing" ? "outings" : "trips"}/${id}`;
}
