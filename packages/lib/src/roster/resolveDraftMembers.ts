import type { Member } from "../schema/group";
import type { RosterPlayer } from "./rosterPlayer";

/**
 * Returns draft `players` with the ids of their current `members`, and marks the player of `callerId`. A merged guest
 * takes the id that it was merged into. An id of another group becomes null, so that the server finds the player by name.
 */
export function resolveDraftMembers(
  players: readonly RosterPlayer[],
  members: readonly Member[],
  callerId: string,
): RosterPlayer[] {
  const currentIdById = new Map<string | null, string>(
    members.map(({ id, mergedIntoMemberId }) => [id, mergedIntoMemberId ?? id]),
  );
  const callerMemberId = members.find((member) => member.userId === callerId)?.id;
  return players.map((player) => {
    const isCaller = player.userId === callerId;
    return { ...player, isCaller, memberId: (isCaller ? callerMemberId : currentIdById.get(player.memberId)) ?? null };
  });
}
