import type { CardKey } from "@turncard/lib/callables/cards";
import { RequestError } from "@turncard/lib/errors/RequestError";
import type { CardRequest, Scan } from "@turncard/lib/review/scans";
import { joinDetails } from "@turncard/lib/text/phrases";
import { randomUUID } from "expo-crypto";
import { cardWrite, getScanFileName, setScanProgress } from "@/api/writes/cardWrites";
import { removeReviewDraft } from "./useReviewDraft";
import { useServices } from "./useServices";
import { useSession } from "./useSession";

/** Each resolves once its request is stored on this phone. */
interface ScanActions {
  startScan(photo: { outingId: string; foursome: number; uri: string }): Promise<CardKey>;
  retryScan(scan: Scan): Promise<void>;
  /** Attaches the photo to `scan.entryIds`. */
  confirmScan(scan: Scan): Promise<void>;
  discardScan(scan: Scan): Promise<void>;
}

export function useScanActions(): ScanActions {
  const session = useSession();
  const { scanDirectory } = useServices();

  async function enqueueRequest(request: CardRequest): Promise<void> {
    setScanProgress(request.cardId, { name: "uploading", fraction: 0 });
    const description = joinDetails("Card photo", `Foursome ${request.foursome}`);
    await session.writeQueue.enqueueWrites([cardWrite.createWrite(request, description)]);
  }

  async function closeScan(scan: Scan, action: "confirm" | "discard"): Promise<void> {
    await enqueueRequest({ ...scan, action });
    removeReviewDraft(session, scan.cardId);
  }

  return {
    async startScan({ outingId, foursome, uri }) {
      const cardId = randomUUID();
      try {
        await scanDirectory.copyFile(uri, getScanFileName(cardId));
      } catch (error) {
        throw new RequestError("storageFailed", `copying ${uri} failed`, { cause: error });
      }
      const takenAt = Date.now();
      await enqueueRequest({ action: "read", outingId, cardId, foursome, entryIds: [], takenAt, isUploaded: false });
      return { outingId, cardId };
    },
    retryScan: (scan) => enqueueRequest({ ...scan, action: "read" }),
    confirmScan: (scan) => closeScan(scan, "confirm"),
    discardScan: (scan) => closeScan(scan, "discard"),
  };
}
