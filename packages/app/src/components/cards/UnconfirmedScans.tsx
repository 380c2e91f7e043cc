import { STAGE_LABELS } from "@turncard/lib/review/reviewText";
import type { ScanStage } from "@turncard/lib/review/scans";
import { formatTimeOfDay } from "@turncard/lib/text/dates";
import { joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { getUnconfirmedCardsSource } from "@/api/cardSources";
import { ListSection } from "@/components/common/ListSection";
import { useLiveData } from "@/hooks/useLiveData";
import { useScans } from "@/hooks/useScans";
import { useRootNavigation } from "@/navigators/rootStack";
import { canScoreFoursome, type OutingState } from "@/stores/outingState";
import type { IconName } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";

const ICON_BY_STAGE: Record<ScanStage["name"], IconName> = {
  waiting: "cloud-off-outline",
  uploading: "cloud-upload-outline",
  reading: "line-scan",
  failed: "alert-circle-outline",
  review: "clipboard-check-outline",
  confirmed: "check",
};

interface UnconfirmedScansProps {
  state: OutingState;
}

/** Lists the photos whose scores are not posted yet, for the foursomes that the user may score. */
export function UnconfirmedScans({ state }: UnconfirmedScansProps): ReactNode {
  const navigation = useRootNavigation();
  const cards = useLiveData(getUnconfirmedCardsSource(state.outing.id));
  const scans = useScans(state.outing.id, cards.value).filter(
    ({ stage, foursome }) => stage.name !== "confirmed" && canScoreFoursome(state, foursome),
  );
  if (scans.length === 0) return null;

  return (
    <ListSection title="Unconfirmed scans">
      {scans.map(({ outingId, cardId, foursome, takenAt, stage }) => (
        <ListRow
          key={cardId}
          icon={ICON_BY_STAGE[stage.name]}
          title={`Foursome ${foursome}'s card`}
          subtitle={joinDetails(STAGE_LABELS[stage.name], formatTimeOfDay(takenAt))}
          onPress={() => navigation.navigate("Review", { outingId, cardId })}
        />
      ))}
    </ListSection>
  );
}
