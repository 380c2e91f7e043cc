import { z } from "zod";
import { confirmCardCallable } from "../callables/cards";
import { type ErrorCode, toErrorCode } from "../errors/errorMessages";
import { type CardPhoto, isReadInProgress } from "../schema/cardPhoto";
import { timestampSchema } from "../schema/primitives";
import type { QueuedWrite } from "../sync/writeQueue";

/** The payload of a queued request for one card. A later request replaces an unsent one. */
export const cardRequestSchema = confirmCardCallable.requestSchema.extend({
  action: z.enum(["read", "confirm", "discard"]),
  takenAt: timestampSchema,
  /** False when this phone's copy of the photo must be uploaded first. */
  isUploaded: z.boolean(),
});
export type CardRequest = z.infer<typeof cardRequestSchema>;

/** How far this phone has got with a pending read. "waiting" is for signal. */
export type ScanProgress = { name: "waiting" } | { name: "uploading"; fraction: number } | { name: "reading" };

export type ScanStage =
  | ScanProgress
  | { name: "failed"; errorCode: ErrorCode }
  | { name: "review"; readJson: string }
  | { name: "confirmed" };

/** A card as this phone sees it: its document combined with its queued request. */
export interface Scan extends Omit<CardRequest, "action"> {
  stage: ScanStage;
}

export interface ScanSources {
  outingId: string;
  cards: readonly CardPhoto[];
  writes: readonly QueuedWrite<CardRequest>[];
  progressByCardId: Record<string, ScanProgress>;
  isOnline: boolean;
  serverNow: number;
}

function getCardStage(card: CardPhoto, serverNow: number): ScanStage {
  if (card.status === "confirmed") return { name: "confirmed" };
  if (card.readJson !== null) return { name: "review", readJson: card.readJson };
  if (isReadInProgress(card, serverNow)) return { name: "reading" };
  return { name: "failed", errorCode: toErrorCode(card.failureCode ?? "readFailed") };
}

function getWriteStage(
  { payload, state, rejectionCode }: QueuedWrite<CardRequest>,
  cardStage: ScanStage | undefined,
  { progressByCardId, isOnline }: ScanSources,
): ScanStage {
  if (payload.action === "confirm") return { name: "confirmed" };
  if (cardStage?.name === "confirmed" || cardStage?.name === "review") return cardStage;
  if (state === "rejected") return { name: "failed", errorCode: toErrorCode(rejectionCode) };
  if (state === "sent") return cardStage ?? { name: "reading" };
  if (!isOnline) return { name: "waiting" };
  return progressByCardId[payload.cardId] ?? { name: "uploading", fraction: 0 };
}

/** Overlays this phone's queued requests on `cards`, oldest photo first. A discarded card is omitted. */
export function resolveScans(sources: ScanSources): Scan[] {
  const { outingId, cards, writes, serverNow } = sources;
  const scanById = new Map<string, Scan>();
  for (const card of cards) {
    const { id: cardId, foursome, entryIds, uploadedAt: takenAt } = card;
    const stage = getCardStage(card, serverNow);
    scanById.set(cardId, { outingId, cardId, foursome, entryIds, takenAt, isUploaded: true, stage });
  }
  for (const write of writes) {
    const { action, ...request } = write.payload;
    const storedScan = scanById.get(request.cardId);
    const stage = getWriteStage(write, storedScan?.stage, sources);
    if (action === "discard") scanById.delete(request.cardId);
    else scanById.set(request.cardId, { ...request, isUploaded: storedScan?.isUploaded ?? request.isUploaded, stage });
  }
  return [...scanById.values()].sort((first, second) => first.takenAt - second.takenAt);
}
