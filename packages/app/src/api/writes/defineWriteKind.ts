import type { NewWrite } from "@turncard/lib/sync/writeQueue";
import { z } from "zod";
import type { ServerClock } from "@/api/ServerClock";
import type { WriteServices } from "@/services/writeServices";

export interface WriteContext {
  userId: string;
  services: WriteServices;
  clock: ServerClock;
}

interface WriteKindOptions<Payload> {
  /** Stored with each write. It and `payloadSchema` are a storage format: later releases must still accept them. */
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** `key` and `batchKey` need to be unique within this kind only. */
  getKeys(payload: Payload): Pick<NewWrite, "key" | "batchKey" | "scopeId">;
  /** Must be idempotent. A `RequestError` that names a refusal rejects the write; any other failure is retried. */
  sendPayloads(payloads: [Payload, ...Payload[]], context: WriteContext): Promise<void>;
}

/** One kind of write that the offline queue can hold and send. */
export interface WriteKind<Payload = unknown> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** `description` is shown to the user while the write is unsent. */
  createWrite(payload: Payload, description: string): NewWrite;
  sendPayloads(payloads: readonly unknown[], context: WriteContext): Promise<void>;
}

export function defineWriteKind<Payload>({
  name,
  payloadSchema,
  getKeys,
  sendPayloads,
}: WriteKindOptions<Payload>): WriteKind<Payload> {
  const batchSchema = z.tuple([payloadSchema], payloadSchema);
  return {
    name,
    payloadSchema,
    createWrite(payload, description) {
      const { key, batchKey, scopeId } = getKeys(payload);
      return {
        kind: name,
        key: `${name}:${key}`,
        batchKey: `${name}:${batchKey}`,
        scopeId,
        description,
        payload: payloadSchema.parse(payload),
      };
    },
    sendPayloads: (payloads, context) => sendPayloads(batchSchema.parse(payloads), context),
  };
}
