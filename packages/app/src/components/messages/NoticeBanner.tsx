import type { Message } from "@turncard/lib/schema/message";
import { type ReactNode, useState } from "react";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";
import { MessageQuote } from "./MessageQuote";

interface NoticeBannerProps {
  notice: Message | null;
  /** Opens the thread. */
  onPress(): void;
  /** Further actions in the notice's sheet. */
  children?: ReactNode;
}

/** A captain's pinned message. A tap shows its full text. Renders nothing without a `notice`. */
export function NoticeBanner({ notice, onPress, children }: NoticeBannerProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (isSheetOpen && !notice) setIsSheetOpen(false);

  function openThread(): void {
    setIsSheetOpen(false);
    onPress();
  }

  if (!notice) return null;
  return (
    <>
      <Banner
        isFullWidth
        icon="bullhorn-outline"
        message={notice.text}
        numberOfLines={2}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Notice" onClose={() => setIsSheetOpen(false)}>
          <MessageQuote message={notice} />
          <Button variant="secondary" icon="message-outline" label="Open messages" onPress={openThread} />
          {children}
        </Sheet>
      )}
    </>
  );
}
