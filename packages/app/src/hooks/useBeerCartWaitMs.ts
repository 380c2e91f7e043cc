import { getBeerCartWaitMs } from "@turncard/lib/messages/beerCart";
import type { Outing } from "@turncard/lib/schema/outing";
import { useCurrentTime } from "./useCurrentTime";
import { useSession } from "./useSession";

/** Returns the time until the beer cart can be called again, updated every second. */
export function useBeerCartWaitMs({ lastBeerCart }: Outing): number {
  const { clock } = useSession();
  return getBeerCartWaitMs(lastBeerCart, useCurrentTime(1000) + clock.offsetMs);
}
