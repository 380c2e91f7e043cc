import { formatOptionalIndex } from "@turncard/lib/handicap/handicapText";
import { selectGroupHandicap } from "@turncard/lib/schema/groupHandicap";
import { EMPTY_VALUE } from "@turncard/lib/text/scores";
import type { ReactNode } from "react";
import { getMemberHandicapsSource } from "@/api/groupSources";
import { useGroupState } from "@/hooks/useGroupState";
import { useLiveData } from "@/hooks/useLiveData";
import { Row } from "@/ui/Row";
import { Stat } from "@/ui/Stat";

interface GroupStatsProps {
  groupId: string;
}

/** The user's own group handicaps and the group's size, for a hero card. */
export function GroupStats({ groupId }: GroupStatsProps): ReactNode {
  const { members, ownMember } = useGroupState(groupId).value ?? {};
  const handicaps = useLiveData(ownMember ? getMemberHandicapsSource(groupId, ownMember.id) : null).value ?? [];
  const getIndex = (isSim: boolean): number | null =>
    ownMember ? selectGroupHandicap(handicaps, ownMember.id, isSim).index : null;
  return (
    <Row gap={3} isWrapping>
      <Stat isOnHeader label="Your handicap" value={formatOptionalIndex(getIndex(false))} />
      {getIndex(true) !== null && <Stat isOnHeader label="Sim Handicap" value={formatOptionalIndex(getIndex(true))} />}
      <Stat
        isOnHeader
        label={members?.length === 1 ? "Golfer" : "Golfers"}
        value={String(members?.length ?? EMPTY_VALUE)}
      />
    </Row>
  );
}
