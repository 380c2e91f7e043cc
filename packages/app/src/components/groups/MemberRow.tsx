import { getRoleLabel } from "@turncard/lib/groups/memberText";
import type { Member } from "@turncard/lib/schema/group";
import { getInitials } from "@turncard/lib/text/names";
import { joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import type { GroupState } from "@/hooks/useGroupState";
import { IconCircle } from "@/ui/IconCircle";
import { ListRow } from "@/ui/ListRow";

interface MemberRowProps {
  state: GroupState;
  member: Member;
  onPress(): void;
}

export function MemberRow({ state, member, onPress }: MemberRowProps): ReactNode {
  return (
    <ListRow
      leading={<IconCircle initials={getInitials(member.name)} />}
      title={member.name}
      subtitle={joinDetails(member.id === state.ownMember?.id && "You", getRoleLabel(member, state.group))}
      onPress={onPress}
    />
  );
}
