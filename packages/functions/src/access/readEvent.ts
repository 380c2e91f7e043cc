import { RequestError } from "@turncard/lib/errors/RequestError";
import { type EventScope, eventSchema, type GolfEvent, getEventPath } from "@turncard/lib/schema/eventScope";
import type { Group } from "@turncard/lib/schema/group";
import { getFirestore, type Transaction } from "firebase-admin/firestore";
import { z } from "zod";
import { readDocument } from "../database/documents";
import { readGroup, requireMember } from "./roles";

const joinableEventSchema = eventSchema.extend({ code: z.string() });

/** Reads the fields that an outing and a trip share. */
export async function readEvent(
  scope: EventScope,
  transaction?: Transaction,
): Promise<z.infer<typeof joinableEventSchema>> {
  const fields = await readDocument(getFirestore().doc(getEventPath(scope)), transaction);
  return joinableEventSchema.parse({ ...fields, id: scope.id });
}

/** Reads an outing or a trip and its group, for one of its players or a captain. */
export async function readEventAsParticipant(
  scope: EventScope,
  userId: string,
  transaction?: Transaction,
): Promise<{ event: GolfEvent; group: Group }> {
  const event = await readEvent(scope, transaction);
  const group = await readGroup(event.groupId, transaction);
  requireMember(group, userId);
  if (!event.participantUserIds.includes(userId) && !group.captainIds.includes(userId)) {
    throw new RequestError("notParticipant", `user ${userId} is not a player or captain of ${scope.kind} ${scope.id}`);
  }
  return { event, group };
}
