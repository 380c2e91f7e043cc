import type { CardKey } from "@turncard/lib/callables/cards";
import { resolveScans, type Scan } from "@turncard/lib/review/scans";
import type { CardPhoto } from "@turncard/lib/schema/cardPhoto";
import { useStore } from "zustand";
import { getCardSource } from "@/api/cardSources";
import { cardWrite, scanProgressStore } from "@/api/writes/cardWrites";
import { useConnectivityStore } from "@/stores/connectivityStore";
import { useCurrentTime } from "./useCurrentTime";
import { type LiveData, useLiveData } from "./useLiveData";
import { useQueuedWrites } from "./useQueuedWrites";
import { useSession } from "./useSession";

const EXPIRY_CHECK_INTERVAL_MS = 10_000;

/** Returns the scans of `cards`, and of this phone's queued requests for the outing. */
export function useScans(outingId: string, cards: readonly CardPhoto[] = []): Scan[] {
  const { clock } = useSession();
  const writes = useQueuedWrites(cardWrite, outingId);
  const progressByCardId = useStore(scanProgressStore);
  const { isOnline } = useConnectivityStore();
  const serverNow = useCurrentTime(EXPIRY_CHECK_INTERVAL_MS) + clock.offsetMs;
  return resolveScans({ outingId, cards, writes, progressByCardId, isOnline, serverNow });
}

/** The value is null when the card has been discarded. */
export function useScan(key: CardKey): LiveData<Scan | null> {
  const card = useLiveData(getCardSource(key));
  const scan = useScans(key.outingId, card.value ? [card.value] : []).find(({ cardId }) => cardId === key.cardId);
  const isLoaded = scan !== undefined || card.value !== undefined;
  return { ...card, value: isLoaded ? (scan ?? null) : undefined };
}
