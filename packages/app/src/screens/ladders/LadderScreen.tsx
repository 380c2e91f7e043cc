import { formatCount, joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { LiveScreen } from "@/components/common/LiveScreen";
import { LadderBody } from "@/components/ladders/LadderBody";
import { useLadderState } from "@/hooks/useLadderState";
import type { RootScreenProps } from "@/navigators/rootStack";
import { IconButton } from "@/ui/IconButton";

export function LadderScreen({ route, navigation }: RootScreenProps<"Ladder">): ReactNode {
  const data = useLadderState(route.params);
  const ladder = data.value?.ladder;
  const canEdit = data.value?.isCaptain && ladder?.status === "active";
  return (
    <LiveScreen
      isDark
      title={ladder?.name ?? "Ladder"}
      subtitle={ladder && joinDetails("Match play", formatCount(ladder.rungs.length, "player"))}
      trailing={
        canEdit && (
          <IconButton
            icon="pencil-outline"
            color="onHeader"
            background="headerControl"
            accessibilityLabel="Edit ladder"
            onPress={() => navigation.navigate("EditLadder", route.params)}
          />
        )
      }
      data={data}
    >
      {/* The key scrolls back to the top, where a new champion appears. */}
      {(state) => <LadderBody key={state.ladder.status} state={state} />}
    </LiveScreen>
  );
}
