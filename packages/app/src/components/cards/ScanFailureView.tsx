import { ERROR_MESSAGES, type ErrorCode } from "@turncard/lib/errors/errorMessages";
import type { Scan } from "@turncard/lib/review/scans";
import type { ReactNode } from "react";
import { useAction } from "@/hooks/useAction";
import { useScanActions } from "@/hooks/useScanActions";
import { useRootNavigation } from "@/navigators/rootStack";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { showToast } from "@/ui/Toast";
import { ScanStatusLayout } from "./ScanStatusLayout";

/** The same photo would fail in the same way again. */
const PHOTO_ERROR_CODES: ErrorCode[] = ["notAScorecard", "blankScorecard", "photoCorrupt", "photoTooLarge", "notFound"];

interface ScanFailureViewProps {
  scan: Scan;
  errorCode: ErrorCode;
}

export function ScanFailureView({ scan, errorCode }: ScanFailureViewProps): ReactNode {
  const navigation = useRootNavigation();
  const { retryScan, discardScan } = useScanActions();
  const retryReading = useAction(() => retryScan(scan), showToast);
  const retakePhoto = useAction(async () => {
    navigation.replace("ScanCard", { outingId: scan.outingId, foursome: scan.foursome });
    await discardScan(scan);
  }, showToast);

  return (
    <ScanStatusLayout
      scan={scan}
      indicator={<Icon name="alert-circle-outline" color="danger" />}
      title={errorCode === "uploadFailed" ? "Couldn't upload this card" : "Couldn't read this card"}
      message={ERROR_MESSAGES[errorCode]}
      primaryAction={
        PHOTO_ERROR_CODES.includes(errorCode) ? (
          <Button icon="camera-retake-outline" label="Take another photo" onPress={retakePhoto.run} />
        ) : (
          <Button icon="refresh" label="Retry" onPress={retryReading.run} />
        )
      }
    />
  );
}
