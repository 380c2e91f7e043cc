import { replaceJoinCodeCallable } from "@turncard/lib/callables/join";
import { type EventScope, getEventPath } from "@turncard/lib/schema/eventScope";
import { getFirestore, type Transaction } from "firebase-admin/firestore";
import { readEvent } from "../access/readEvent";
import { readGroup, requireCaptain } from "../access/roles";
import { implementCallable } from "../callables/implementCallable";
import { runTransaction } from "../database/transactions";
import { listDayOutingIds, readTrip } from "../trips/tripDocuments";
import { generateJoinCode, getJoinCodeReference } from "./joinCodes";

/** Each opened day of a trip is an outing, whose own code also admits a player to the group. */
async function readScopesWithCodes(scope: EventScope, transaction: Transaction): Promise<EventScope[]> {
  const dayOutingIds = scope.kind === "trip" ? listDayOutingIds(await readTrip(scope.id, transaction)) : [];
  return [scope, ...dayOutingIds.map((id): EventScope => ({ kind: "outing", id }))];
}

export const replaceJoinCode = implementCallable(replaceJoinCodeCallable, (request, { userId }) =>
  runTransaction(getEventPath(request.scope), async (transaction) => {
    const { groupId } = await readEvent(request.scope, transaction);
    requireCaptain(await readGroup(groupId, transaction), userId);

    const replacements: { scope: EventScope; oldCode: string; code: string }[] = [];
    for (const scope of await readScopesWithCodes(request.scope, transaction)) {
      const { code: oldCode } = await readEvent(scope, transaction);
      replacements.push({ scope, oldCode, code: await generateJoinCode(transaction) });
    }

    for (const { scope, oldCode, code } of replacements) {
      transaction.delete(getJoinCodeReference(oldCode));
      transaction.create(getJoinCodeReference(code), { id: code, kind: scope.kind, targetId: scope.id });
      transaction.update(getFirestore().doc(getEventPath(scope)), { code });
    }
    return null;
  }),
);
