import type { Outing } from "@turncard/lib/schema/outing";
import { formatTimeOfDay } from "@turncard/lib/text/dates";
import { getFirstName } from "@turncard/lib/text/names";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useBeerCartWaitMs } from "@/hooks/useBeerCartWaitMs";
import { useSession } from "@/hooks/useSession";
import { getMessageStore } from "@/stores/messageStore";
import { DismissibleBanner } from "./DismissibleBanner";

interface BeerCartBannerProps {
  outing: Outing;
}

/** Shown from a beer-cart call until the next one is allowed, unless the user closes it. */
export function BeerCartBanner({ outing }: BeerCartBannerProps): ReactNode {
  const session = useSession();
  const store = getMessageStore(session);
  const dismissedBeerCartId = useStore(store, (state) => state.dismissedBeerCartId);
  const waitMs = useBeerCartWaitMs(outing);

  const call = outing.lastBeerCart;
  if (!call || waitMs === 0 || call.id === dismissedBeerCartId) return null;
  const callerName = call.ownerId === session.userId ? "You" : getFirstName(call.authorName);
  return (
    <DismissibleBanner
      tone="accent"
      icon="glass-mug-variant"
      title={call.text}
      detail={`${callerName} spotted it at ${formatTimeOfDay(call.sentAt)}`}
      onDismiss={() => store.setState({ dismissedBeerCartId: call.id })}
    />
  );
}
