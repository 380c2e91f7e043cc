import { pick } from "es-toolkit";
import { type Entry, sortByRosterOrder } from "../schema/entry";
import { isCurrentMember, type Member } from "../schema/group";
import { createDraftPlayer, type RosterPlayer } from "./rosterPlayer";

/** Returns an earlier outing's players in the same foursomes and teams. They take their current group handicaps. */
export function repeatRoster(entries: readonly Entry[], members: readonly Member[]): RosterPlayer[] {
  const memberById = new Map(members.map((member) => [member.id, member]));
  return sortByRosterOrder(entries).flatMap((entry) => {
    const member = memberById.get(memberById.get(entry.memberId)?.mergedIntoMemberId ?? entry.memberId);
    if (!member || !isCurrentMember(member)) return [];
    return createDraftPlayer({
      ...pick(entry, ["id", "foursome", "startHole", "team"]),
      name: member.name,
      memberId: member.id,
      userId: member.userId,
      isInMoney: entry.isInMoney || entry.status === "withdrawn",
    });
  });
}
