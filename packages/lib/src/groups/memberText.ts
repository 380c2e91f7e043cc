import { type Group, isCaptainMember, type Member } from "../schema/group";
import { formatList, getFirstName } from "../text/names";
import { formatCount, joinDetails } from "../text/phrases";

export function getRoleLabel(member: Member, group: Group): string {
  if (member.userId === null) return "Guest";
  return isCaptainMember(member, group) ? "Captain" : "Member";
}

/** Returns "3 members · 13 guests". */
export function describeMemberCounts(members: readonly Member[]): string {
  const guestCount = members.filter((member) => member.userId === null).length;
  return joinDetails(
    formatCount(members.length - guestCount, "member"),
    guestCount > 0 && formatCount(guestCount, "guest"),
  );
}

/** Returns "Captain Maya Ortiz" or "Captains Maya and Sam". */
export function describeCaptains(members: readonly Member[], group: Group): string {
  const names = members.filter((member) => isCaptainMember(member, group)).map(({ name }) => name);
  return names.length === 1 ? `Captain ${names[0]}` : `Captains ${formatList(names.map(getFirstName))}`;
}
