import type { ReactNode } from "react";
import { getSeasonSource } from "@/api/competitionSources";
import { getGroupOutingsSource } from "@/api/outingSources";
import { LiveScreen } from "@/components/common/LiveScreen";
import { SeasonSettings } from "@/components/seasons/SeasonSettings";
import { combineLiveData, useLiveData } from "@/hooks/useLiveData";
import type { RootScreenProps } from "@/navigators/rootStack";

/** More than a year of weekly outings. An older one is attached from its own Manage tab. */
const LISTED_OUTING_COUNT = 60;

export function ManageSeasonScreen({ route }: RootScreenProps<"ManageSeason">): ReactNode {
  const data = combineLiveData({
    season: useLiveData(getSeasonSource(route.params)),
    outings: useLiveData(getGroupOutingsSource(route.params.groupId, LISTED_OUTING_COUNT)),
  });
  return (
    <LiveScreen title="Manage season" data={data}>
      {({ season, outings }) => <SeasonSettings season={season} outings={outings} />}
    </LiveScreen>
  );
}
