import { joinOutingCallable, type OutingPreview } from "@turncard/lib/callables/join";
import { getSelectedOption, getSpotOptions } from "@turncard/lib/join/spotOptions";
import { formatCalendarDate } from "@turncard/lib/text/dates";
import { getGameConfigLabels, HOLE_RANGE_LABELS } from "@turncard/lib/text/labels";
import { joinDetails } from "@turncard/lib/text/phrases";
import { type ReactNode, useCallback, useEffect, useState } from "react";
import { useAction } from "@/hooks/useAction";
import { useSession } from "@/hooks/useSession";
import { useRootNavigation } from "@/navigators/rootStack";
import { playSuccessHaptic } from "@/ui/haptics";
import { JoinForm } from "./JoinForm";
import { SpotPicker } from "./SpotPicker";

interface OutingJoinFormProps {
  code: string;
  preview: OutingPreview;
  /** Called after a refusal, since another player may have taken the chosen spot. */
  onPreviewStale(): void;
}

export function OutingJoinForm({ code, preview, onPreviewStale }: OutingJoinFormProps): ReactNode {
  const { outingId, hasJoined, captainName, holeRange } = preview;
  const navigation = useRootNavigation();
  const { callFunction } = useSession();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const options = getSpotOptions(preview);
  const selectedOption = getSelectedOption(options, selectedKey);

  const showLeaderboard = useCallback(() => navigation.popTo("Outing", { outingId }), [navigation, outingId]);
  const joinOuting = useAction(async (displayName: string) => {
    await callFunction(joinOutingCallable, { code, displayName, spot: selectedOption.spot });
    playSuccessHaptic();
    showLeaderboard();
  }, onPreviewStale);

  useEffect(() => {
    if (hasJoined) showLeaderboard();
  }, [hasJoined, showLeaderboard]);

  if (hasJoined) return null;
  return (
    <JoinForm
      title={preview.name}
      subtitle={joinDetails(
        preview.courseName,
        holeRange !== "all" && HOLE_RANGE_LABELS[holeRange],
        formatCalendarDate(preview.date),
        captainName && `Captain ${captainName}`,
      )}
      labels={getGameConfigLabels(preview.gameConfig)}
      isSim={preview.isSim}
      join={joinOuting}
    >
      <SpotPicker
        options={options}
        selectedOption={selectedOption}
        captainName={captainName}
        onSelect={setSelectedKey}
      />
    </JoinForm>
  );
}
