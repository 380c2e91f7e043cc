import { getGroupHandicapsSource } from "@/api/groupSources";
import { useLiveData } from "./useLiveData";

/** Returns a function that gives a member's outdoor or Sim group index, or null when none is known. */
export function useGroupHandicapIndexes(
  groupId: string | null,
  isSim: boolean,
): (memberId: string | null) => number | null {
  const handicaps = useLiveData(groupId === null ? null : getGroupHandicapsSource(groupId)).value ?? [];
  const indexByMemberId = new Map<string | null, number | null>(
    handicaps.filter((handicap) => handicap.isSim === isSim).map(({ memberId, index }) => [memberId, index]),
  );
  return (memberId) => indexByMemberId.get(memberId) ?? null;
}
