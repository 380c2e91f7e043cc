import { FORMAT_LABELS, HOLE_RANGE_LABELS } from "@turncard/lib/text/labels";
import { formatCount, joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { AlertsToggle } from "@/components/alerts/AlertsToggle";
import { MoneyBands } from "@/components/games/MoneyBands";
import { OutingHeader } from "@/components/outing/OutingHeader";
import { useInvitation } from "@/hooks/useInvitation";
import { useRootNavigation } from "@/navigators/rootStack";
import type { OutingState } from "@/stores/outingState";
import { Band } from "./Band";
import { CodePill } from "./CodePill";

interface LeaderboardHeaderProps {
  state: OutingState;
}

export function LeaderboardHeader({ state }: LeaderboardHeaderProps): ReactNode {
  const navigation = useRootNavigation();
  const { id: outingId, format, holeRange } = state.outing;
  const invitation = useInvitation(state.outing);
  return (
    <OutingHeader
      state={state}
      trailing={
        <>
          {invitation && (
            <CodePill code={invitation.code} onPress={() => navigation.navigate("Invite", { outingId })} />
          )}
          <AlertsToggle state={state} />
        </>
      }
    >
      <Band
        label="Format"
        text={joinDetails(
          FORMAT_LABELS[format],
          holeRange !== "all" && HOLE_RANGE_LABELS[holeRange],
          formatCount(state.entries.length, "player"),
        )}
        onPress={() => navigation.navigate("GuidePage", { topic: format })}
      />
      <MoneyBands state={state} />
    </OutingHeader>
  );
}
