import type { EventScope } from "@turncard/lib/schema/eventScope";
import type { ReactNode } from "react";
import { EmptyState } from "@/ui/EmptyState";

interface LockedThreadProps {
  scope: EventScope;
  /** Omitted when the user cannot join. */
  onJoin?(): void;
}

/** Replaces the thread for a group member who is neither a player nor a captain. */
export function LockedThread({ scope, onJoin }: LockedThreadProps): ReactNode {
  return (
    <EmptyState
      icon="message-lock-outline"
      title="Players only"
      message={`Only this ${scope.kind}'s players and captains can read its messages.`}
      action={onJoin && { label: `Join this ${scope.kind}`, onPress: onJoin }}
    />
  );
}
