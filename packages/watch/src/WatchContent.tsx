import { ERROR_MESSAGES, toErrorCode } from "@turncard/lib/errors/errorMessages";
import { joinDetails } from "@turncard/lib/text/phrases";
import { applyHeldScores, type WatchEndpoint } from "@turncard/lib/watch/WatchEndpoint";
import { type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { Notice } from "./components/Notice";
import type { PagerView } from "./components/PageSwiper";
import { WatchButton } from "./components/WatchButton";
import { OutingPages } from "./OutingPages";

interface WatchContentProps {
  endpoint: WatchEndpoint;
  Pager: PagerView;
}

/** Chooses between the outing's pages and the states that replace them. */
export function WatchContent({ endpoint, Pager }: WatchContentProps): ReactNode {
  const { snapshot, connection } = useStore(endpoint.store);
  const { writes } = useStore(endpoint.queue.store);
  const [dismissedHoleNumber, setDismissedHoleNumber] = useState<number | null>(null);
  const heldCount = writes.filter(({ state }) => state === "pending").length;
  const connectionWarning =
    connection === "disconnected" ? joinDetails("Phone out of reach", heldCount > 0 && `${heldCount} held`) : null;

  if (!snapshot) {
    if (connectionWarning)
      return (
        <Notice
          icon="cellphone-off"
          color="warning"
          title={connectionWarning}
          message="Open Turncard on your phone and keep it nearby."
        />
      );
    if (connection === "unknown")
      return <Notice icon="cellphone-wireless" title="Turncard" message="Finding your phone…" />;
    return <Notice icon="golf" title="No outing" message="Join one on your phone and it shows up here." />;
  }

  const { rejection } = snapshot;
  if (!rejection && dismissedHoleNumber !== null) setDismissedHoleNumber(null);
  if (rejection && rejection.hole !== dismissedHoleNumber) {
    return (
      <Notice
        icon="cloud-alert-outline"
        color="danger"
        title={`Hole ${rejection.hole} didn't post`}
        message={ERROR_MESSAGES[toErrorCode(rejection.code)]}
      >
        <WatchButton label="OK" onPress={() => setDismissedHoleNumber(rejection.hole)} />
      </Notice>
    );
  }
  return (
    <OutingPages
      key={snapshot.outingId}
      Pager={Pager}
      snapshot={snapshot}
      holes={applyHeldScores(snapshot, writes)}
      connectionWarning={connectionWarning}
      saveScore={(holeNumber, strokes) => endpoint.saveScore(snapshot, holeNumber, strokes)}
    />
  );
}
