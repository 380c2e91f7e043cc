import { joinOutingCallable, type SpotChoice } from "@turncard/lib/callables/join";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { toRosterPlayers } from "@turncard/lib/roster/rosterPlayer";
import type { Entry } from "@turncard/lib/schema/entry";
import type { Outing } from "@turncard/lib/schema/outing";
import type { User } from "@turncard/lib/schema/user";
import { getFirstHoleNumber } from "@turncard/lib/scoring/holes";
import type { Transaction } from "firebase-admin/firestore";
import { readUser } from "../access/roles";
import { implementCallable } from "../callables/implementCallable";
import { claimGuestWithCode } from "../claims/claimGuestWithCode";
import { addUserMember, findUserMember, requireMemberCapacity } from "../groups/members";
import { readHandicapIndexes } from "../handicaps/readHandicapIndexes";
import { readEntries, readOuting, runOutingTransaction } from "../outings/outingDocuments";
import { refreshOutingViews } from "../outings/refreshOutingDependents";
import { buildEntry, getNextRosterIndex, writeRoster } from "../outings/roster";
import { findGuestSpots, requireJoinable, requireUnreservedName } from "./joinChecks";
import { resolveJoinCode } from "./joinCodes";

interface JoinRequest {
  outingId: string;
  user: User;
  displayName: string;
  spot: SpotChoice;
}

function getGuestSpot(entries: readonly Entry[], user: User, entryId: string): Entry {
  const guestSpot = findGuestSpots(entries, user).find((entry) => entry.id === entryId);
  if (!guestSpot) throw new RequestError("spotTaken", `entry ${entryId} is not a guest spot for user ${user.id}`);
  return guestSpot;
}

function selectFoursome(
  spot: SpotChoice,
  outing: Outing,
  entries: readonly Entry[],
): Pick<Entry, "foursome" | "startHole"> {
  const foursome =
    spot.kind === "foursome" ? spot.foursome : Math.max(0, ...entries.map((entry) => entry.foursome)) + 1;
  const startHole = entries.find((entry) => entry.foursome === foursome)?.startHole;
  return { foursome, startHole: startHole ?? getFirstHoleNumber(outing.holeRange) };
}

async function claimOutingGuest({ outingId, user, displayName }: JoinRequest, entryId: string): Promise<void> {
  const [outing, entries] = await Promise.all([readOuting(outingId), readEntries(outingId)]);
  if (entries.some((entry) => entry.userId === user.id)) return;
  requireJoinable(outing);
  requireUnreservedName(displayName, toRosterPlayers(entries), user);
  await claimGuestWithCode({ user, groupId: outing.groupId, memberId: getGuestSpot(entries, user, entryId).memberId });
}

async function writeUserEntry(
  transaction: Transaction,
  { outingId, user, displayName, spot }: JoinRequest,
): Promise<void> {
  const outing = await readOuting(outingId, transaction);
  const entries = await readEntries(outingId, transaction);
  const replaceEntry = (entry: Entry): void =>
    writeRoster(transaction, outing, entries, [...entries.filter(({ id }) => id !== entry.id), entry]);

  requireUnreservedName(displayName, toRosterPlayers(entries), user);
  const ownEntry = entries.find((entry) => entry.userId === user.id);
  if (ownEntry) {
    // A claim that took effect has already linked the spot, which leaves only the name to set.
    const isClaimedSpot = spot.kind === "guestSpot" && spot.entryId === ownEntry.id && outing.status === "open";
    if (isClaimedSpot) replaceEntry({ ...ownEntry, displayName });
    return;
  }
  requireJoinable(outing);

  const existingMember = await findUserMember(outing.groupId, user.id, transaction);
  if (!existingMember) await requireMemberCapacity(outing.groupId, 1, transaction);
  const indexByMemberId = await readHandicapIndexes(transaction, outing, existingMember ? [existingMember.id] : []);
  const member = existingMember ?? addUserMember(transaction, outing.groupId, user);
  const identity = { memberId: member.id, userId: user.id, displayName };

  if (spot.kind === "guestSpot") {
    replaceEntry({ ...getGuestSpot(entries, user, spot.entryId), ...identity });
    return;
  }
  replaceEntry(
    buildEntry(outing, {
      ...identity,
      ...selectFoursome(spot, outing, entries),
      rosterIndex: getNextRosterIndex(entries),
      handicapIndex: indexByMemberId.get(member.id) ?? null,
    }),
  );
}

/** Idempotent: a user who has already joined gets the same outing and no second entry. */
export const joinOuting = implementCallable(joinOutingCallable, async ({ code, displayName, spot }, { userId }) => {
  const user = await readUser(userId);
  const { kind, id: outingId } = await resolveJoinCode(code, user);
  if (kind !== "outing") throw new RequestError("unknownCode", `join code ${code} has kind ${kind}, expected outing`);

  const request = { outingId, user, displayName, spot };
  if (spot.kind === "guestSpot") await claimOutingGuest(request, spot.entryId);
  await runOutingTransaction(outingId, (transaction) => writeUserEntry(transaction, request));
  await refreshOutingViews(await readOuting(outingId));
  return { outingId };
});
