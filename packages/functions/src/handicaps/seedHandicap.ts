import { seedHandicapCallable } from "@turncard/lib/callables/handicaps";
import { round } from "es-toolkit";
import { readGroup, requireCaptain } from "../access/roles";
import { implementCallable } from "../callables/implementCallable";
import { readDocument } from "../database/documents";
import { getMemberReference } from "../groups/groupDocuments";
import { recomputeHandicaps } from "./recomputeHandicaps";

export const seedHandicap = implementCallable(seedHandicapCallable, async (request, { userId }) => {
  const { groupId, memberId, isSim } = request;
  requireCaptain(await readGroup(groupId), userId);
  const member = await readDocument(getMemberReference(groupId, memberId));

  const seedIndex = request.seedIndex === null ? null : round(request.seedIndex, 1);
  await recomputeHandicaps({ groupId, isSim, memberIds: [member.id] }, () => seedIndex);
  return null;
});
