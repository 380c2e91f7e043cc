import type { ScoreSource } from "@turncard/lib/schema/score";
import { getScoreOrigins } from "@turncard/lib/scoring/scoreOrigins";
import { formatTimeOfDay } from "@turncard/lib/text/dates";
import { getFirstName } from "@turncard/lib/text/names";
import { joinDetails } from "@turncard/lib/text/phrases";
import { formatHoles } from "@turncard/lib/text/scores";
import type { ReactNode } from "react";
import { ListSection } from "@/components/common/ListSection";
import { useRootNavigation } from "@/navigators/rootStack";
import type { OutingState } from "@/stores/outingState";
import type { IconName } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";

const APPEARANCE_BY_SOURCE: Record<ScoreSource, { icon: IconName; label: string }> = {
  scan: { icon: "image-outline", label: "card photo" },
  manual: { icon: "pencil-outline", label: "typed" },
  watch: { icon: "watch", label: "watch" },
};

interface ScoreOriginListProps {
  state: OutingState;
  entryId: string;
}

/** Lists who posted an entry's scores, and how. */
export function ScoreOriginList({
  state: { outing, entries, scores, round },
  entryId,
}: ScoreOriginListProps): ReactNode {
  const navigation = useRootNavigation();
  const origins = getScoreOrigins(scores.get(entryId) ?? [], round.holes);
  if (origins.length === 0) return null;

  return (
    <ListSection title="Where these scores came from">
      {origins.map(({ key, ownerId, source, cardId, holes, lastUpdatedAt }) => {
        const scorer = entries.find((entry) => entry.userId === ownerId);
        return (
          <ListRow
            key={key}
            icon={APPEARANCE_BY_SOURCE[source].icon}
            title={joinDetails(formatHoles(holes), APPEARANCE_BY_SOURCE[source].label)}
            subtitle={joinDetails(
              scorer && `By ${getFirstName(scorer.displayName)}`,
              `Last posted at ${formatTimeOfDay(lastUpdatedAt)}`,
            )}
            onPress={cardId ? () => navigation.navigate("CardPhoto", { outingId: outing.id, cardId }) : undefined}
          />
        );
      })}
    </ListSection>
  );
}
