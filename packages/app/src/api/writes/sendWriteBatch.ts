import { isTransientError } from "@turncard/lib/errors/errorMessages";
import type { SendResult, WriteBatch } from "@turncard/lib/sync/writeQueue";
import { toRequestError } from "@/api/toRequestError";
import { cardWrite } from "./cardWrites";
import type { WriteContext, WriteKind } from "./defineWriteKind";
import { junkEventWrite, wolfPickWrite } from "./gameWrites";
import { alertPreferenceWrite, chatMessageWrite } from "./messageWrites";
import { scoreWrite } from "./scoreWrite";
import { settingsWrite } from "./settingsWrite";

const WRITE_KINDS: WriteKind[] = [
  scoreWrite,
  settingsWrite,
  junkEventWrite,
  wolfPickWrite,
  cardWrite,
  alertPreferenceWrite,
  chatMessageWrite,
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
