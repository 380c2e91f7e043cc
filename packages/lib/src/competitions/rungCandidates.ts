import { sortBy } from "es-toolkit";
import { isCurrentMember, type Member } from "../schema/group";
import type { GroupHandicap } from "../schema/groupHandicap";
import type { LinkedMember } from "../schema/linkedMember";
import { indexMembers, linkMember, resolveMember } from "./linkedMembers";

/** Returns `rungs`, then the other members by outdoor handicap: lowest first, and those without one last. */
export function listRungCandidates(
  rungs: readonly LinkedMember[],
  members: readonly Member[],
  handicaps: readonly Pick<GroupHandicap, "memberId" | "isSim" | "index">[],
): LinkedMember[] {
  const memberById = indexMembers(members);
  const rungMembers = new Set(rungs.map((rung) => resolveMember(memberById, rung.memberId)));
  const outdoorHandicaps = handicaps.filter((handicap) => !handicap.isSim);
  const indexByMemberId = new Map(outdoorHandicaps.map((handicap) => [handicap.memberId, handicap.index]));
  const otherMembers = members.filter((member) => isCurrentMember(member) && !rungMembers.has(member));
  const getIndex = (member: Member): number => indexByMemberId.get(member.id) ?? Number.POSITIVE_INFINITY;
  return [...rungs, ...sortBy(otherMembers, [getIndex, "nameKey"]).map(linkMember)];
}
