import type { Scan } from "@turncard/lib/review/scans";
import type { FoursomeProgress } from "@turncard/lib/scoring/foursomes";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { PhotoFrame } from "@/components/cards/PhotoFrame";
import { ScanClosed } from "@/components/cards/ScanClosed";
import { LiveScreen } from "@/components/common/LiveScreen";
import { KeypadCardForm } from "@/components/scoring/KeypadCardForm";
import { ScoringUnavailable } from "@/components/scoring/ScoringUnavailable";
import { useAction } from "@/hooks/useAction";
import { combineLiveData } from "@/hooks/useLiveData";
import { useOpenOuting } from "@/hooks/useOpenOuting";
import { useOutingState } from "@/hooks/useOutingState";
import { useScanActions } from "@/hooks/useScanActions";
import { useScan } from "@/hooks/useScans";
import type { RootScreenProps } from "@/navigators/rootStack";
import { findScorableFoursome, type OutingState } from "@/stores/outingState";
import { showToast } from "@/ui/Toast";

/** Manual entry below a card's photo. Saving attaches the photo to the foursome. */
export function TypeFromPhotoScreen({ route }: RootScreenProps<"TypeFromPhoto">): ReactNode {
  const { outingId } = route.params;
  const openOuting = useOpenOuting();
  const { confirmScan } = useScanActions();
  const data = combineLiveData({ state: useOutingState(outingId), scan: useScan(route.params) });

  const attachPhoto = useAction(async (scan: Scan, { foursome, players }: FoursomeProgress) => {
    const entryIds = players.filter(({ isWithdrawn }) => !isWithdrawn).map(({ entryId }) => entryId);
    await confirmScan({ ...scan, foursome, entryIds });
    showToast("Scores saved");
    openOuting(outingId);
  }, showToast);

  function renderBody({ state, scan }: { state: OutingState; scan: Scan | null }): ReactNode {
    if (!scan) return <ScanClosed outingId={outingId} isPosted={false} />;
    const foursome = findScorableFoursome(state, scan.foursome);
    if (!foursome) return <ScoringUnavailable state={state} />;
    return (
      <>
        <PhotoFrame card={scan} style={styles.photo} />
        <KeypadCardForm state={state} foursome={foursome} onSaved={() => attachPhoto.run(scan, foursome)} />
      </>
    );
  }

  return (
    <LiveScreen title="Type the scores" subtitle="Pinch the photo to zoom" data={data}>
      {renderBody}
    </LiveScreen>
  );
}

const styles = StyleSheet.create((theme) => ({ photo: { height: "19%", marginHorizontal: theme.getSpacing(2) } }));
