import { describeLadderStanding } from "@turncard/lib/competitions/competitionText";
import type { Ladder } from "@turncard/lib/schema/ladder";
import type { ReactNode } from "react";
import { getOpenChallengesSource } from "@/api/competitionSources";
import { useLiveData } from "@/hooks/useLiveData";
import { useSession } from "@/hooks/useSession";
import { useRootNavigation } from "@/navigators/rootStack";
import { Badge } from "@/ui/Badge";
import { ListRow } from "@/ui/ListRow";

interface LadderRowProps {
  ladder: Ladder;
}

export function LadderRow({ ladder }: LadderRowProps): ReactNode {
  const navigation = useRootNavigation();
  const { userId } = useSession();
  const key = { groupId: ladder.groupId, ladderId: ladder.id };
  const ownRung = ladder.rungs.find((rung) => rung.userId === userId);
  const openChallenges = useLiveData(ownRung ? getOpenChallengesSource(key) : null).value ?? [];
  const isCalledOut = openChallenges.some((challenge) => challenge.defenderId === ownRung?.memberId);
  return (
    <ListRow
      icon="ladder"
      title={ladder.name}
      subtitle={describeLadderStanding(ladder, openChallenges, userId)}
      trailing={isCalledOut && <Badge tone="accent" label="Defend" />}
      onPress={() => navigation.navigate("Ladder", key)}
    />
  );
}
