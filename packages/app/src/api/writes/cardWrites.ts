import { confirmCardCallable, discardCardCallable, readCardCallable } from "@turncard/lib/callables/cards";
import { type CardRequest, cardRequestSchema, type ScanProgress } from "@turncard/lib/review/scans";
import { getCardMediaKey } from "@turncard/lib/schema/media";
import { createStore } from "zustand/vanilla";
import { callFunction } from "@/api/callFunction";
import type { WriteServices } from "@/services/writeServices";
import { defineWriteKind } from "./defineWriteKind";

/** The progress of each card request that this launch has attempted, by card id. */
export const scanProgressStore = createStore<Record<string, ScanProgress>>(() => ({}));

export function getScanFileName(cardId: string): string {
  return `${cardId}.jpg`;
}

export function setScanProgress(cardId: string, progress: ScanProgress): void {
  scanProgressStore.setState({ [cardId]: progress });
}

async function uploadPhoto(request: CardRequest, { scanDirectory, mediaStore }: WriteServices): Promise<void> {
  const uri = await scanDirectory.findFileUri(getScanFileName(request.cardId));
  // The file is gone when a completed request is replayed after a restart.
  if (!uri) return;
  await mediaStore.upload({ ...getCardMediaKey(request), uri }, (fraction) =>
    setScanProgress(request.cardId, { name: "uploading", fraction }),
  );
}

async function sendRequest(request: CardRequest, services: WriteServices): Promise<void> {
  const { action, outingId, cardId, foursome, entryIds, isUploaded } = request;
  const { firebase, scanDirectory } = services;
  if (!isUploaded && action !== "discard") await uploadPhoto(request, services);

  if (action === "read") {
    setScanProgress(cardId, { name: "reading" });
    await callFunction(firebase, readCardCallable, { outingId, cardId, foursome });
    return;
  }
  if (action === "confirm") await callFunction(firebase, confirmCardCallable, { outingId, cardId, foursome, entryIds });
  else await callFunction(firebase, discardCardCallable, { outingId, cardId });
  await scanDirectory.deleteFile(getScanFileName(cardId));
}

export const cardWrite = defineWriteKind({
  name: "card",
  payloadSchema: cardRequestSchema,
  getKeys: ({ outingId, cardId }) => ({ key: cardId, batchKey: cardId, scopeId: outingId }),
  async sendPayloads([request], { services }) {
    try {
      await sendRequest(request, services);
    } catch (error) {
      setScanProgress(request.cardId, { name: "waiting" });
      throw error;
    }
  },
});
