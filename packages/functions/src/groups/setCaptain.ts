import { setCaptainCallable } from "@turncard/lib/callables/groups";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { union, without } from "es-toolkit";
import { readGroup, requireCaptain } from "../access/roles";
import { implementCallable } from "../callables/implementCallable";
import { getGroupReference, runGroupTransaction } from "./groupDocuments";

export const setCaptain = implementCallable(setCaptainCallable, async ({ groupId, userId, isCaptain }, context) => {
  await runGroupTransaction(groupId, async (transaction) => {
    const group = await readGroup(groupId, transaction);
    requireCaptain(group, context.userId);
    if (!group.userIds.includes(userId))
      throw new RequestError("notFound", `user ${userId} is not in group ${groupId}`);

    const captainIds = isCaptain ? union(group.captainIds, [userId]) : without(group.captainIds, userId);
    if (captainIds.length === 0) throw new RequestError("lastCaptain", `group ${groupId} would have no captain`);
    transaction.update(getGroupReference(groupId), { captainIds });
  });
  return null;
});
