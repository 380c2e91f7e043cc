import type { Member } from "../schema/group";
import type { LinkedMember } from "../schema/linkedMember";

export type MemberById = ReadonlyMap<string, Member>;

export function indexMembers(members: readonly Member[]): MemberById {
  return new Map(members.map((member) => [member.id, member]));
}

/** Returns the member `memberId`, or the one that a claim merged it into. */
export function resolveMember(memberById: MemberById, memberId: string): Member | undefined {
  const member = memberById.get(memberId);
  return member?.mergedIntoMemberId ? resolveMember(memberById, member.mergedIntoMemberId) : member;
}

export function linkMember({ id, userId, name }: Member): LinkedMember {
  return { memberId: id, userId, name };
}

/**
 * Pairs each of `links` with its current member, keeping their order. A member appears once: their own link wins over
 * that of a guest merged into them.
 */
export function resolveLinks<Link extends Pick<LinkedMember, "memberId">>(
  links: readonly Link[],
  memberById: MemberById,
): { link: Link; member: Member }[] {
  const usedMemberIds = new Set(links.map((link) => link.memberId));
  return links.flatMap((link) => {
    const member = resolveMember(memberById, link.memberId);
    if (!member || (member.id !== link.memberId && usedMemberIds.has(member.id))) return [];
    usedMemberIds.add(member.id);
    return { link, member };
  });
}

/** Returns a link for each of `memberIds`. A merged guest's id is kept, so that undoing the claim restores the guest. */
export function linkMemberIds(memberIds: readonly string[], memberById: MemberById): LinkedMember[] {
  const links = memberIds.map((memberId) => ({ memberId }));
  return resolveLinks(links, memberById).map(({ link, member }) => ({ ...linkMember(member), ...link }));
}
