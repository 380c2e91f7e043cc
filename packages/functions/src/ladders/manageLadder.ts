import {
  createLadderCallable,
  crownChampionCallable,
  deleteLadderCallable,
  joinLadderCallable,
  type LadderKey,
  relaunchLadderCallable,
  updateLadderCallable,
} from "@turncard/lib/callables/ladders";
import { linkMember, linkMemberIds } from "@turncard/lib/competitions/linkedMembers";
import { RequestError } from "@turncard/lib/errors/RequestError";
import type { Ladder } from "@turncard/lib/schema/ladder";
import type { LinkedMember } from "@turncard/lib/schema/linkedMember";
import { isEqual } from "es-toolkit";
import { getFirestore, type Transaction } from "firebase-admin/firestore";
import { readGroup, requireCaptain } from "../access/roles";
import { implementCallable } from "../callables/implementCallable";
import { findDocument } from "../database/documents";
import { runTransaction } from "../database/transactions";
import { findUserMember } from "../groups/members";
import { readMemberIndex } from "../groups/readMemberIndex";
import { getLadderReference, requireActiveLadder, runLadderTransaction, writeLadder } from "./ladderDocuments";

function getMemberIds(ladder: Ladder): string[] {
  return ladder.rungs.map((rung) => rung.memberId);
}

async function readRungs(transaction: Transaction, groupId: string, memberIds: string[]): Promise<LinkedMember[]> {
  const memberById = await readMemberIndex(groupId, transaction);
  const unknownId = memberIds.find((memberId) => !memberById.has(memberId));
  if (unknownId) throw new RequestError("notFound", `memberId ${unknownId} is not in group ${groupId}`);
  return linkMemberIds(memberIds, memberById);
}

export const createLadder = implementCallable(createLadderCallable, async ({ name, memberIds, ...key }, { userId }) => {
  const reference = getLadderReference(key);
  await runTransaction(reference.path, async (transaction) => {
    requireCaptain(await readGroup(key.groupId, transaction), userId);
    if (await findDocument(reference, transaction)) return;
    transaction.create(reference, {
      id: key.ladderId,
      groupId: key.groupId,
      name,
      status: "active",
      edition: 1,
      rungs: await readRungs(transaction, key.groupId, memberIds),
      latestMatchId: null,
      champions: [],
      createdAt: Date.now(),
    });
  });
  return null;
});

export const updateLadder = implementCallable(updateLadderCallable, (request, { userId }) =>
  runLadderTransaction(request, async (ladderTransaction) => {
    const { transaction, group, ladder } = ladderTransaction;
    const { name, memberIds, baseMemberIds } = request;
    requireCaptain(group, userId);
    requireActiveLadder(ladder);
    const storedMemberIds = getMemberIds(ladder);
    if (!isEqual(storedMemberIds, baseMemberIds) && !isEqual(storedMemberIds, memberIds)) {
      throw new RequestError("ladderChanged", `the rungs of ladder ${ladder.id} differ from baseMemberIds`);
    }
    writeLadder(ladderTransaction, { name, rungs: await readRungs(transaction, group.id, memberIds) });
    return null;
  }),
);

export const deleteLadder = implementCallable(deleteLadderCallable, async (key, { userId }) => {
  requireCaptain(await readGroup(key.groupId), userId);
  await getFirestore().recursiveDelete(getLadderReference(key));
  return null;
});

/** Adds the caller as the last rung, unless they have one. */
export const joinLadder = implementCallable(joinLadderCallable, (key, { userId }) =>
  runLadderTransaction(key, async (ladderTransaction) => {
    const { transaction, group, ladder } = ladderTransaction;
    const member = await findUserMember(group.id, userId, transaction);
    if (!member) throw new RequestError("notMember", `user ${userId} has no member in group ${group.id}`);
    requireActiveLadder(ladder);
    const hasRung = ladder.rungs.some((rung) => rung.userId === userId || rung.memberId === member.id);
    if (!hasRung) writeLadder(ladderTransaction, { rungs: [...ladder.rungs, linkMember(member)] });
    return null;
  }),
);

export const crownChampion = implementCallable(crownChampionCallable, (key, { userId }) =>
  runLadderTransaction(key, (ladderTransaction) => {
    const { group, ladder } = ladderTransaction;
    requireCaptain(group, userId);
    const [topRung] = ladder.rungs;
    if (topRung && ladder.status === "active") {
      const champion = { memberId: topRung.memberId, crownedAt: Date.now() };
      writeLadder(ladderTransaction, { status: "crowned", champions: [champion, ...ladder.champions] });
    }
    return null;
  }),
);

/** Starts a new edition with no matches. The final order becomes the starting order, and past champions stay. */
export const relaunchLadder = implementCallable(relaunchLadderCallable, (key, { userId }) =>
  runLadderTransaction(key, (ladderTransaction) => {
    const { group, ladder } = ladderTransaction;
    requireCaptain(group, userId);
    if (ladder.status === "crowned") {
      writeLadder(ladderTransaction, { status: "active", edition: ladder.edition + 1, latestMatchId: null });
    }
    return null;
  }),
);

/** Copies each member's current account and name to their rung. Idempotent. */
export function refreshLadder(key: LadderKey): Promise<void> {
  return runLadderTransaction(key, async (ladderTransaction) => {
    const memberById = await readMemberIndex(key.groupId, ladderTransaction.transaction);
    writeLadder(ladderTransaction, { rungs: linkMemberIds(getMemberIds(ladderTransaction.ladder), memberById) });
  });
}
