import type { Message } from "@turncard/lib/schema/message";
import { getInitials } from "@turncard/lib/text/names";
import { formatCount } from "@turncard/lib/text/phrases";
import { uniqBy } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useAction } from "@/hooks/useAction";
import { useHiddenPlayers } from "@/hooks/useHiddenPlayers";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { IconCircle } from "@/ui/IconCircle";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/Toast";

interface HiddenMessagesBannerProps {
  hiddenMessages: readonly Message[];
}

/** Counts the thread's hidden messages, and lets the user show their authors again. */
export function HiddenMessagesBanner({ hiddenMessages }: HiddenMessagesBannerProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { setHidden } = useHiddenPlayers();
  const showPlayer = useAction((userId: string) => setHidden(userId, false), showToast);

  return (
    <>
      <Banner
        isFullWidth
        tone="neutral"
        icon="eye-off-outline"
        message={formatCount(hiddenMessages.length, "hidden message")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Hidden players" onClose={() => setIsSheetOpen(false)}>
          <Text variant="detail" color="muted">
            You don't see their messages in any outing or trip. They aren't told.
          </Text>
          <ListGroup>
            {uniqBy(hiddenMessages, ({ ownerId }) => ownerId).map(({ ownerId, authorName }) => (
              <ListRow
                key={ownerId}
                title={authorName}
                leading={<IconCircle initials={getInitials(authorName)} />}
                trailing={
                  <Button
                    isCompact
                    variant="secondary"
                    label="Show"
                    accessibilityLabel={`Show messages from ${authorName}`}
                    onPress={() => showPlayer.run(ownerId)}
                  />
                }
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
