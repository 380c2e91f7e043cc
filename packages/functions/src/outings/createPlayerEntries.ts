import type { NewPlayer } from "@turncard/lib/callables/outings";
import { RequestError } from "@turncard/lib/errors/RequestError";
import type { Entry } from "@turncard/lib/schema/entry";
import type { Member } from "@turncard/lib/schema/group";
import type { Outing } from "@turncard/lib/schema/outing";
import { getNameKey } from "@turncard/lib/text/names";
import type { Transaction } from "firebase-admin/firestore";
import { addGuestMember, readMembers, requireMemberCapacity } from "../groups/members";
import { readHandicapIndexes } from "../handicaps/readHandicapIndexes";
import { writeGuestDetails } from "./guestDetails";
import { buildEntry, getNextRosterIndex } from "./roster";

interface NewEntriesInput {
  outing: Outing;
  storedEntries: readonly Entry[];
  players: readonly NewPlayer[];
  callerId: string;
}

type MemberQuery = Pick<NewPlayer, "name" | "isCaller" | "memberId">;

function findPlayerMember(player: MemberQuery, members: readonly Member[], callerId: string): Member | undefined {
  if (!player.isCaller && player.memberId === null) {
    const nameKey = getNameKey(player.name);
    const namesakes = members.filter((member) => member.nameKey === nameKey);
    return namesakes.length === 1 ? namesakes[0] : undefined;
  }
  const member = members.find(({ id, userId }) => (player.isCaller ? userId === callerId : id === player.memberId));
  if (!member) throw new RequestError("notFound", `memberId ${player.memberId} is not in the group`);
  return member;
}

/** Returns each player's member, or undefined for a new guest, and checks that the group has room for the guests. */
export async function findPlayerMembers(
  transaction: Transaction,
  { groupId, players, callerId }: { groupId: string; players: readonly MemberQuery[]; callerId: string },
): Promise<(Member | undefined)[]> {
  const members = await readMembers(groupId, transaction);
  const playerMembers = players.map((player) => findPlayerMember(player, members, callerId));
  await requireMemberCapacity(groupId, playerMembers.filter((member) => !member).length, transaction);
  return playerMembers;
}

/**
 * Returns an entry for each of `players`, for `writeRoster`, and creates a guest member for each new name.
 * It reads and then writes, so the caller's other reads come first.
 */
export async function createPlayerEntries(
  transaction: Transaction,
  { outing, storedEntries, players, callerId }: NewEntriesInput,
): Promise<Entry[]> {
  const { groupId } = outing;
  const playerMembers = await findPlayerMembers(transaction, { groupId, players, callerId });
  const memberIds = playerMembers.flatMap((member) => member?.id ?? []);
  const indexByMemberId = await readHandicapIndexes(transaction, outing, memberIds);
  const firstRosterIndex = getNextRosterIndex(storedEntries);

  return players.map(
    ({ name, email, handicapIndex, foursome, startHole, team, isInMoney, playingHandicapOverride }, index) => {
      const member = playerMembers[index] ?? addGuestMember(transaction, groupId, name);
      if (email !== null) writeGuestDetails(transaction, member, { email });
      return buildEntry(outing, {
        memberId: member.id,
        userId: member.userId,
        displayName: name,
        rosterIndex: firstRosterIndex + index,
        handicapIndex: handicapIndex ?? indexByMemberId.get(member.id) ?? null,
        foursome,
        startHole,
        team,
        isInMoney,
        playingHandicapOverride,
      });
    },
  );
}
