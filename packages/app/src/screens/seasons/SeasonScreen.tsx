import type { Season } from "@turncard/lib/schema/season";
import { formatCount, joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { getSeasonSource } from "@/api/competitionSources";
import { getGroupSource } from "@/api/groupSources";
import { LiveScreen } from "@/components/common/LiveScreen";
import { SeasonBoard } from "@/components/seasons/SeasonBoard";
import { useLiveData } from "@/hooks/useLiveData";
import { useSession } from "@/hooks/useSession";
import type { RootScreenProps } from "@/navigators/rootStack";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Row";
import { SimMark } from "@/ui/SimMark";

function describeSeason({ status, finishedOutingCount }: Season): string {
  return joinDetails(status === "ended" ? "Final" : "Stroke play", formatCount(finishedOutingCount, "outing"));
}

export function SeasonScreen({ route, navigation }: RootScreenProps<"Season">): ReactNode {
  const { userId } = useSession();
  const data = useLiveData(getSeasonSource(route.params));
  const isCaptain = useLiveData(getGroupSource(route.params.groupId)).value?.captainIds.includes(userId);
  const openSettings = (): void => navigation.navigate("ManageSeason", route.params);

  return (
    <LiveScreen
      isDark
      title={data.value?.name ?? "Season"}
      subtitle={data.value && describeSeason(data.value)}
      trailing={
        <Row>
          {data.value?.isSim && <SimMark />}
          {isCaptain && (
            <IconButton
              icon="tune-variant"
              color="onHeader"
              background="headerControl"
              accessibilityLabel="Manage season"
              onPress={openSettings}
            />
          )}
        </Row>
      }
      data={data}
    >
      {(season) =>
        season.players.length > 0 ? (
          <SeasonBoard season={season} />
        ) : (
          <EmptyState
            icon="trophy-outline"
            title="No standings yet"
            message="They build by themselves as each of the season's outings is finished."
            action={isCaptain ? { label: "Add outings", onPress: openSettings } : undefined}
          />
        )
      }
    </LiveScreen>
  );
}
