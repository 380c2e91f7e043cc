import type { LadderKey } from "@turncard/lib/callables/ladders";
import { includesMember } from "@turncard/lib/competitions/ladderRules";
import { indexMembers, resolveMember } from "@turncard/lib/competitions/linkedMembers";
import type { Challenge, Ladder } from "@turncard/lib/schema/ladder";
import type { LinkedMember } from "@turncard/lib/schema/linkedMember";
import { orderBy } from "es-toolkit";
import { getLadderSource, getMatchesSource, getOpenChallengesSource } from "@/api/competitionSources";
import { getGroupSource, getMembersSource } from "@/api/groupSources";
import { combineLiveData, type LiveData, mapLiveData, useLiveData } from "./useLiveData";
import { useSession } from "./useSession";

export interface LadderState {
  key: LadderKey;
  ladder: Ladder;
  groupName: string;
  /** Highest rung first. */
  openChallenges: Challenge[];
  /** The played challenges of this edition, newest first. */
  matches: Challenge[];
  /** Undefined when the user is not on the ladder. */
  ownRung: LinkedMember | undefined;
  ownChallenge: Challenge | undefined;
  isCaptain: boolean;
  /** Also names a past champion or opponent who has left the ladder. */
  getMemberName(memberId: string): string;
}

export function useLadderState(key: LadderKey): LiveData<LadderState> {
  const { userId } = useSession();
  const ladderData = useLiveData(getLadderSource(key));
  const documents = combineLiveData({
    ladder: ladderData,
    group: useLiveData(getGroupSource(key.groupId)),
    members: useLiveData(getMembersSource(key.groupId)),
    openChallenges: useLiveData(getOpenChallengesSource(key)),
    matches: useLiveData(ladderData.value ? getMatchesSource(ladderData.value) : null),
  });

  return mapLiveData(documents, ({ ladder, group, members, openChallenges, matches }) => {
    const memberById = indexMembers(members);
    const ownRung = ladder.rungs.find((rung) => rung.userId === userId);
    return {
      key,
      ladder,
      groupName: group.name,
      openChallenges: orderBy(openChallenges, ["rungNumber"], ["asc"]),
      matches: orderBy(matches, ["playedAt"], ["desc"]),
      ownRung,
      ownChallenge: openChallenges.find((challenge) => includesMember(challenge, ownRung?.memberId)),
      isCaptain: group.captainIds.includes(userId),
      getMemberName: (memberId) => resolveMember(memberById, memberId)?.name ?? "",
    };
  });
}
