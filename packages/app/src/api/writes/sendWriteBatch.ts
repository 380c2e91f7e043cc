import { isTransientError } from "@turncard/lib/errors/errorMessages";
import type { SendResult, WriteBatch } from "@turncard/lib/sync/writeQueue";
import { toRequestError } from "@/api/toRequestError";
import { CARD_WRITE_KINDS } from "./cardWrites";
import type { WriteContext, WriteKind } from "./defineWriteKind";
import { GAME_WRITE_KINDS } from "./gameWrites";
import { MESSAGE_WRITE_KINDS } from "./messageWrites";
import { scoreWrite } from "./scoreWrite";
import { settingsWrite } from "./settingsWrite";

const WRITE_KINDS: WriteKind[] = [
  scoreWrite,
  settingsWrite,
  ...GAME_WRITE_KINDS,
  ...CARD_WRITE_KINDS,
  ...MESSAGE_WRITE_KINDS,
];

/** Sends one batch of the write queue and classifies the outcome. */
export async function sendWriteBatch(batch: WriteBatch, context: WriteContext): Promise<SendResult> {
  const writeKind = WRITE_KINDS.find(({ name }) => name === batch[0].kind);
  if (!writeKind) return { outcome: "rejected", code: "unexpected" };
  try {
    await writeKind.sendPayloads(
      batch.map((write) => write.payload),
      context,
    );
    return { outcome: "sent" };
  } catch (error) {
    const { code } = toRequestError(error);
    if (code === "unexpected") context.services.reportError(error);
    return isTransientError(code) ? { outcome: "deferred" } : { outcome: "rejected", code };
  }
}
