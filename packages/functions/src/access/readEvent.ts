import { RequestError } from "@turncard/lib/errors/RequestError";
import { type EventScope, eventSchema, type GolfEvent, getEventPath } from "@turncard/lib/schema/eventScope";
import type { Group } from "@turncard/lib/schema/group";
import { getFirestore, type Transaction } from "firebase-admin/firestore";
import { readDocument } from "../database/documents";
import { readGroup, requireMember } from "./roles";

/** Reads an outing or a trip and its group, for one of its players or a captain. */
export async function readEventAsParticipant(
  scope: EventScope,
  userId: string,
  transaction?: Transaction,
): Promise<{ event: GolfEvent; group: Group }> {
  const fields = await readDocument(getFirestore().doc(getEventPath(scope)), transaction);
  const event = eventSchema.parse({ ...fields, id: scope.id });
  const group = await readGroup(event.groupId, transaction);
  requireMember(group, userId);
  if (!event.participantUserIds.includes(userId) && !group.captainIds.includes(userId)) {
    throw new RequestError("notParticipant", `user ${userId} is not a player or captain of ${scope.kind} ${scope.id}`);
  }
  return { event, group };
}
