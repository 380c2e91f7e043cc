import { STAGE_LABELS } from "@turncard/lib/review/reviewText";
import type { Scan, ScanProgress } from "@turncard/lib/review/scans";
import type { ReactNode } from "react";
import { useOpenOuting } from "@/hooks/useOpenOuting";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { Spinner } from "@/ui/Spinner";
import { ProgressBar } from "./ProgressBar";
import { ScanStatusLayout } from "./ScanStatusLayout";

const MESSAGE_BY_PROGRESS: Record<ScanProgress["name"], string> = {
  waiting: "The photo is saved on this phone. We'll read it as soon as you have signal.",
  uploading: "The photo is saved on this phone, so a weak signal loses nothing.",
  reading: "This takes a few seconds. You check the scores before anything posts.",
};

interface ScanProgressViewProps {
  scan: Scan;
  progress: ScanProgress;
}

export function ScanProgressView({ scan, progress }: ScanProgressViewProps): ReactNode {
  const openOuting = useOpenOuting();
  const isWaiting = progress.name === "waiting";
  return (
    <ScanStatusLayout
      scan={scan}
      indicator={isWaiting ? <Icon name="cloud-off-outline" color="warning" /> : <Spinner />}
      title={STAGE_LABELS[progress.name]}
      message={MESSAGE_BY_PROGRESS[progress.name]}
      primaryAction={isWaiting && <Button label="Back to leaderboard" onPress={() => openOuting(scan.outingId)} />}
    >
      {progress.name === "uploading" && <ProgressBar fraction={progress.fraction} accessibilityLabel="Upload" />}
    </ScanStatusLayout>
  );
}
