import { ERROR_MESSAGES, type ErrorCode } from "@turncard/lib/errors/errorMessages";
import type { QueuedWrite } from "@turncard/lib/sync/writeQueue";
import { formatCount } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { FieldColumns } from "@/components/common/FieldColumns";
import { useAction } from "@/hooks/useAction";
import { useSession } from "@/hooks/useSession";
import { Button } from "@/ui/Button";
import { confirmAction } from "@/ui/Dialog";
import { showToast } from "@/ui/Toast";
import { WriteListCard } from "./WriteListCard";

interface RejectedWritesCardProps {
  writes: readonly QueuedWrite[];
  /** Why all of `writes` were rejected. */
  errorCode: ErrorCode;
  isOutingOpen: boolean;
}

export function RejectedWritesCard({ writes, errorCode, isOutingOpen }: RejectedWritesCardProps): ReactNode {
  const { writeQueue } = useSession();
  const keys = writes.map((write) => write.key);
  const updateCount = formatCount(writes.length, "update");
  const retryRejectedWrites = useAction(() => writeQueue.retryWrites(keys), showToast);
  const discardRejectedWrites = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Discard ${updateCount}?`,
      message: "This phone has the only copy.",
      confirmLabel: `Discard ${updateCount}`,
      isDestructive: true,
    });
    if (isConfirmed) await writeQueue.discardWrites(keys);
  }, showToast);
  const isReopened = errorCode === "outingFinished" && isOutingOpen;

  return (
    <WriteListCard
      isRejected
      title={`${updateCount} didn't post`}
      reason={
        isReopened ? "The outing was finished, and it's open again now. Retry to post." : ERROR_MESSAGES[errorCode]
      }
      writes={writes}
    >
      <FieldColumns>
        <Button label="Discard" variant="danger" isCompact onPress={discardRejectedWrites.run} />
        <Button
          label="Retry"
          variant={isReopened ? "primary" : "secondary"}
          isCompact
          onPress={retryRejectedWrites.run}
        />
      </FieldColumns>
    </WriteListCard>
  );
}
