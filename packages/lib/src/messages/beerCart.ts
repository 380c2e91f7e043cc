import { clamp } from "es-toolkit";
import type { Message } from "../schema/message";

export const BEER_CART_INTERVAL_MINUTES = 5;
export const BEER_CART_TEXT = "The beer cart is coming";

const INTERVAL_MS = BEER_CART_INTERVAL_MINUTES * 60 * 1000;

/** Returns the time until the outing accepts another beer-cart call; 0 when it does now. */
export function getBeerCartWaitMs(lastBeerCart: Pick<Message, "sentAt"> | null, serverNow: number): number {
  return lastBeerCart ? clamp(lastBeerCart.sentAt + INTERVAL_MS - serverNow, 0, INTERVAL_MS) : 0;
}

/** Returns "4:05", rounding up to a whole second. */
export function formatWait(waitMs: number): string {
  const seconds = Math.ceil(waitMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
