import { type Group, isCurrentMember, type Member } from "@turncard/lib/schema/group";
import { sortBy } from "es-toolkit";
import { getGroupSource, getMembersSource } from "@/api/groupSources";
import { combineLiveData, type LiveData, mapLiveData, useLiveData } from "./useLiveData";
import { useSession } from "./useSession";

export interface GroupState {
  group: Group;
  /** Current members and guests, by name. */
  members: Member[];
  ownMember: Member | undefined;
  isCaptain: boolean;
}

export function useGroupState(groupId: string): LiveData<GroupState> {
  const { userId } = useSession();
  const data = combineLiveData({
    group: useLiveData(getGroupSource(groupId)),
    members: useLiveData(getMembersSource(groupId)),
  });
  return mapLiveData(data, ({ group, members }) => ({
    group,
    members: sortBy(members.filter(isCurrentMember), ["nameKey"]),
    ownMember: members.find((member) => member.userId === userId),
    isCaptain: group.captainIds.includes(userId),
  }));
}
