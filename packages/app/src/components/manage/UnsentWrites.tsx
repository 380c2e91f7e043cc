import { toErrorCode } from "@turncard/lib/errors/errorMessages";
import type { Outing } from "@turncard/lib/schema/outing";
import { formatCount } from "@turncard/lib/text/phrases";
import { groupBy, partition } from "es-toolkit";
import type { ReactNode } from "react";
import { useUnsentWrites } from "@/hooks/useQueuedWrites";
import { Section } from "@/ui/Section";
import { RejectedWritesCard } from "./RejectedWritesCard";
import { WriteListCard } from "./WriteListCard";

interface UnsentWritesProps {
  outing: Outing;
}

/** This phone's rejected writes, grouped by reason, and its pending ones. Renders nothing when all are sent. */
export function UnsentWrites({ outing }: UnsentWritesProps): ReactNode {
  const writes = useUnsentWrites(outing.id);
  if (writes.length === 0) return null;

  const [rejectedWrites, pendingWrites] = partition(writes, (write) => write.state === "rejected");
  const writesByCode = groupBy(rejectedWrites, (write) => toErrorCode(write.rejectionCode));
  return (
    <Section title="On this phone">
      {Object.entries(writesByCode).map(([code, codeWrites]) => (
        <RejectedWritesCard
          key={code}
          writes={codeWrites}
          errorCode={toErrorCode(code)}
          isOutingOpen={outing.status === "open"}
        />
      ))}
      {pendingWrites.length > 0 && (
        <WriteListCard
          title={`${formatCount(pendingWrites.length, "update")} waiting to send`}
          reason="Saved here, and sent as soon as there's signal."
          writes={pendingWrites}
        />
      )}
    </Section>
  );
}
