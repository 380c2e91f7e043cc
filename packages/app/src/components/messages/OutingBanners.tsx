import { setNoticeCallable } from "@turncard/lib/callables/messages";
import type { EventScope } from "@turncard/lib/schema/eventScope";
import type { ReactNode } from "react";
import { BlockedAlertsBanner } from "@/components/alerts/BlockedAlertsBanner";
import { useAction } from "@/hooks/useAction";
import { useOpenOuting } from "@/hooks/useOpenOuting";
import { useSession } from "@/hooks/useSession";
import type { OutingState } from "@/stores/outingState";
import { Button } from "@/ui/Button";
import { showToast } from "@/ui/Toast";
import { NoticeBanner } from "./NoticeBanner";
import { ReportedMessagesBanner } from "./ReportedMessagesBanner";

interface OutingBannersProps {
  state: OutingState;
}

/** The banners between the leaderboard's header and its board. */
export function OutingBanners({ state: { outing, isCaptain } }: OutingBannersProps): ReactNode {
  const openOuting = useOpenOuting();
  const { callFunction } = useSession();
  const scope: EventScope = { kind: "outing", id: outing.id };
  const clearNotice = useAction(() => callFunction(setNoticeCallable, { scope, messageId: null }), showToast);
  return (
    <>
      <NoticeBanner notice={outing.notice} onPress={() => openOuting(outing.id, { screen: "Messages" })}>
        {isCaptain && (
          <Button
            variant="plain"
            label="Clear the notice"
            isPending={clearNotice.isPending}
            onPress={clearNotice.run}
          />
        )}
      </NoticeBanner>
      {isCaptain && <ReportedMessagesBanner scope={scope} />}
      <BlockedAlertsBanner outing={outing} />
    </>
  );
}
