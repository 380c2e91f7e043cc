import { describeSeasonStanding } from "@turncard/lib/competitions/competitionText";
import type { Season } from "@turncard/lib/schema/season";
import { joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { useSession } from "@/hooks/useSession";
import { useRootNavigation } from "@/navigators/rootStack";
import { ListRow } from "@/ui/ListRow";
import { SimMark } from "@/ui/SimMark";

interface SeasonRowProps {
  season: Season;
}

export function SeasonRow({ season }: SeasonRowProps): ReactNode {
  const navigation = useRootNavigation();
  const { userId } = useSession();
  return (
    <ListRow
      icon="trophy-outline"
      title={season.name}
      subtitle={joinDetails(season.status === "ended" && "Final", describeSeasonStanding(season, userId))}
      trailing={season.isSim && <SimMark />}
      onPress={() => navigation.navigate("Season", { groupId: season.groupId, seasonId: season.id })}
    />
  );
}
