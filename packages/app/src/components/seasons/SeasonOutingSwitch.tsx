import { setOutingSeasonCallable } from "@turncard/lib/callables/seasons";
import type { Outing } from "@turncard/lib/schema/outing";
import { formatCalendarDate } from "@turncard/lib/text/dates";
import { joinDetails } from "@turncard/lib/text/phrases";
import { type ReactNode, useState } from "react";
import { useAction } from "@/hooks/useAction";
import { useSession } from "@/hooks/useSession";
import { SwitchRow } from "@/ui/SwitchRow";
import { showToast } from "@/ui/Toast";

interface SeasonOutingSwitchProps {
  outing: Outing;
  seasonId: string;
}

/** Attaches or detaches one outing. The switch shows the requested state while the request is pending. */
export function SeasonOutingSwitch({ outing, seasonId }: SeasonOutingSwitchProps): ReactNode {
  const { callFunction } = useSession();
  const [isAttachRequested, setIsAttachRequested] = useState(false);
  const setAttachment = useAction((isAttached: boolean) => {
    setIsAttachRequested(isAttached);
    return callFunction(setOutingSeasonCallable, { outingId: outing.id, seasonId: isAttached ? seasonId : null });
  }, showToast);

  return (
    <SwitchRow
      title={outing.name}
      subtitle={joinDetails(
        formatCalendarDate(outing.date),
        outing.course.name,
        outing.status === "open" && "Not finished yet",
      )}
      isOn={setAttachment.isPending ? isAttachRequested : outing.seasonId === seasonId}
      onChange={setAttachment.run}
    />
  );
}
