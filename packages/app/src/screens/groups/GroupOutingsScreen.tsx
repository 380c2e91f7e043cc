import type { ReactNode } from "react";
import { getGroupSource } from "@/api/groupSources";
import { getGroupOutingsSource } from "@/api/outingSources";
import { LiveScreen } from "@/components/common/LiveScreen";
import { CardList } from "@/components/groups/CardList";
import { OutingRow } from "@/components/outing/OutingRow";
import { useLiveData } from "@/hooks/useLiveData";
import type { RootScreenProps } from "@/navigators/rootStack";
import { ScreenBody } from "@/ui/ScreenBody";

/** About ten years of weekly golf. */
const MAX_OUTING_COUNT = 500;

export function GroupOutingsScreen({ route }: RootScreenProps<"GroupOutings">): ReactNode {
  const { groupId } = route.params;
  const group = useLiveData(getGroupSource(groupId));
  const groupOutings = useLiveData(getGroupOutingsSource(groupId, MAX_OUTING_COUNT));
  return (
    <LiveScreen title="Outings" subtitle={group.value?.name} data={groupOutings}>
      {(outings) => (
        <ScreenBody isScrollable={false}>
          <CardList items={outings} renderRow={(outing) => <OutingRow outing={outing} />} />
        </ScreenBody>
      )}
    </LiveScreen>
  );
}
