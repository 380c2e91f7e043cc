import type { Scan } from "@turncard/lib/review/scans";
import type { ReactNode } from "react";
import { CardReview } from "@/components/cards/CardReview";
import { DiscardScanButton } from "@/components/cards/DiscardScanButton";
import { ScanClosed } from "@/components/cards/ScanClosed";
import { ScanFailureView } from "@/components/cards/ScanFailureView";
import { ScanProgressView } from "@/components/cards/ScanProgressView";
import { LiveScreen } from "@/components/common/LiveScreen";
import { ScoringUnavailable } from "@/components/scoring/ScoringUnavailable";
import { combineLiveData } from "@/hooks/useLiveData";
import { useOutingState } from "@/hooks/useOutingState";
import { useScan } from "@/hooks/useScans";
import type { RootScreenProps } from "@/navigators/rootStack";
import { findScorableFoursome, type OutingState } from "@/stores/outingState";

function renderStatus({ state, scan }: { state: OutingState; scan: Scan | null }): ReactNode {
  if (!scan || scan.stage.name === "confirmed")
    return <ScanClosed outingId={state.outing.id} isPosted={scan !== null} />;
  if (scan.stage.name === "review" || !findScorableFoursome(state)) return <ScoringUnavailable state={state} />;
  if (scan.stage.name === "failed") return <ScanFailureView scan={scan} errorCode={scan.stage.errorCode} />;
  return <ScanProgressView scan={scan} progress={scan.stage} />;
}

/** Follows one card from its upload to Confirm. */
export function ReviewScreen({ route }: RootScreenProps<"Review">): ReactNode {
  const data = combineLiveData({ state: useOutingState(route.params.outingId), scan: useScan(route.params) });
  const { state, scan } = data.value ?? {};
  const foursome = state && findScorableFoursome(state, scan?.foursome);

  if (state && foursome && scan?.stage.name === "review") {
    return (
      <CardReview
        state={state}
        scan={scan}
        readJson={scan.stage.readJson}
        scannedFoursome={foursome}
        isOffline={data.isOffline}
      />
    );
  }
  return (
    <LiveScreen
      title="Scan card"
      subtitle={scan && `Foursome ${scan.foursome}`}
      trailing={scan && scan.stage.name !== "confirmed" && <DiscardScanButton scan={scan} />}
      data={data}
    >
      {renderStatus}
    </LiveScreen>
  );
}
