import type { EventScope } from "@turncard/lib/schema/eventScope";
import { formatCount } from "@turncard/lib/text/phrases";
import { type ReactNode, useState } from "react";
import { getReportedMessagesSource } from "@/api/messageSources";
import { useLiveData } from "@/hooks/useLiveData";
import { Banner } from "@/ui/Banner";
import { Sheet } from "@/ui/Sheet";
import { ReportedMessage } from "./ReportedMessage";

interface ReportedMessagesBannerProps {
  scope: EventScope;
}

/** A captain's list of open reports. Renders nothing when there are none. */
export function ReportedMessagesBanner({ scope }: ReportedMessagesBannerProps): ReactNode {
  const { value: messages = [] } = useLiveData(getReportedMessagesSource(scope));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isSheetOpen && messages.length === 0) setIsSheetOpen(false);

  if (messages.length === 0) return null;
  return (
    <>
      <Banner
        isFullWidth
        tone="danger"
        icon="flag-outline"
        message={`${formatCount(messages.length, "reported message")} to review`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Reported messages" onClose={() => setIsSheetOpen(false)}>
          {messages.map((message) => (
            <ReportedMessage key={message.id} scope={scope} message={message} />
          ))}
        </Sheet>
      )}
    </>
  );
}
