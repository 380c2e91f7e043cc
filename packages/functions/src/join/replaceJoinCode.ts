import { replaceJoinCodeCallable } from "@turncard/lib/callables/join";
import { getEventPath } from "@turncard/lib/schema/eventScope";
import { getFirestore } from "firebase-admin/firestore";
import { readEvent } from "../access/readEvent";
import { readGroup, requireCaptain } from "../access/roles";
import { implementCallable } from "../callables/implementCallable";
import { runTransaction } from "../database/transactions";
import { generateJoinCode, getJoinCodeReference } from "./joinCodes";

export const replaceJoinCode = implementCallable(replaceJoinCodeCallable, ({ scope }, { userId }) =>
  runTransaction(getEventPath(scope), async (transaction) => {
    const event = await readEvent(scope, transaction);
    requireCaptain(await readGroup(event.groupId, transaction), userId);
    const code = await generateJoinCode(transaction);

    transaction.delete(getJoinCodeReference(event.code));
    transaction.create(getJoinCodeReference(code), { id: code, kind: scope.kind, targetId: scope.id });
    transaction.update(getFirestore().doc(getEventPath(scope)), { code });
    return null;
  }),
);
