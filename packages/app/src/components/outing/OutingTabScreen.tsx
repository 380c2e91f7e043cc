import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { FocusedContent } from "@/components/common/FocusedContent";
import { LoadBoundary } from "@/components/common/LoadBoundary";
import { BeerCartBanner } from "@/components/messages/BeerCartBanner";
import { useOutingState } from "@/hooks/useOutingState";
import type { OutingState } from "@/stores/outingState";
import { Screen } from "@/ui/Screen";
import { OutingHeader } from "./OutingHeader";
import { SyncBanner } from "./SyncBanner";

interface OutingTabScreenProps {
  outingId: string;
  title: string;
  /** Replaces the default header once the outing has loaded. */
  renderHeader?(state: OutingState): ReactNode;
  children(state: OutingState): ReactNode;
}

/** The frame of each of an outing's tabs: the header, the sync banner and the loading and error states. */
export function OutingTabScreen({ outingId, title, renderHeader, children }: OutingTabScreenProps): ReactNode {
  const isFocused = useIsFocused();
  const data = useOutingState(outingId);
  return (
    <FocusedContent isFocused={isFocused}>
      <Screen>
        {(data.value && renderHeader?.(data.value)) ?? <OutingHeader state={data.value} title={title} />}
        {data.value && <SyncBanner outingId={outingId} isOffline={data.isOffline} />}
        {data.value && <BeerCartBanner outing={data.value.outing} />}
        <LoadBoundary data={data}>{children}</LoadBoundary>
      </Screen>
    </FocusedContent>
  );
}
