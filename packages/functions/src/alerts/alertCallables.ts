import { deletePushTokenCallable, savePushTokenCallable } from "@turncard/lib/callables/alerts";
import { hashText } from "../access/hashText";
import { readUser } from "../access/roles";
import { type CallableImplementation, implementCallable } from "../callables/implementCallable";
import { runTransaction } from "../database/transactions";
import { deleteMatchingTokens, openUserPushTokens, queryAllPushTokens } from "./pushTokenDocuments";

/** An account that signed out with no signal still holds the phone's token, and loses it here. */
const savePushToken = implementCallable(savePushTokenCallable, async (deviceToken, { userId }) => {
  const id = hashText(deviceToken.token);
  await runTransaction(`pushTokens/${id}`, async (transaction) => {
    const user = await readUser(userId, transaction);
    const { docs } = await transaction.get(queryAllPushTokens().where("token", "==", deviceToken.token));
    for (const { ref } of docs) transaction.delete(ref);
    transaction.set(openUserPushTokens(user.id).doc(id), { ...deviceToken, id, ownerId: user.id });
  });
  return null;
});

const deletePushToken = implementCallable(deletePushTokenCallable, async ({ token }, { userId }) => {
  await deleteMatchingTokens(openUserPushTokens(userId), token);
  return null;
});

export const ALERT_CALLABLES: CallableImplementation[] = [savePushToken, deletePushToken];
