import { z } from "zod";
import { holeNumberSchema, idSchema, timestampSchema } from "../schema/primitives";
import { scoreValueSchema, strokesSchema } from "../schema/score";

const PROTOCOL_VERSION = 1;

/** Carries text between the phone and the watch. A message can be lost, repeated or reordered. */
export interface WatchTransport {
  sendText(text: string): void;
  /** Returns the unsubscribe function. */
  subscribeToText(listener: (text: string) => void): () => void;
}

export const watchScoreSchema = z.object({
  /** The account that was signed in on the phone. Only that account's queue accepts the score. */
  userId: idSchema,
  outingId: idSchema,
  entryIds: z.array(idSchema),
  hole: holeNumberSchema,
  strokes: strokesSchema,
  source: z.literal("watch"),
  /** In server time, fixed at Save, so that a repeated or delayed message keeps its order. */
  updatedAt: timestampSchema,
  baseUpdatedAt: timestampSchema,
});
export type WatchScore = z.infer<typeof watchScoreSchema>;

const snapshotHoleSchema = z.object({
  number: holeNumberSchema,
  par: z.int(),
  score: scoreValueSchema,
  /** Of the synced score; 0 when there is none. */
  updatedAt: timestampSchema,
});
export type SnapshotHole = z.infer<typeof snapshotHoleSchema>;

export const watchSnapshotSchema = z.object({
  userId: idSchema,
  outingId: idSchema,
  isSim: z.boolean(),
  isFinished: z.boolean(),
  /** The user's entry, or every teammate's in a scramble. */
  entryIds: z.array(idSchema),
  /** In play order. */
  holes: z.array(snapshotHoleSchema),
  /** The net leaders and the user. */
  standings: z.array(
    z.object({
      id: z.string(),
      position: z.string(),
      name: z.string(),
      scoreText: z.string(),
      isUnderPar: z.boolean(),
      isOwn: z.boolean(),
    }),
  ),
  /** The latest score from the watch that the server refused. */
  rejection: z.object({ hole: holeNumberSchema, code: z.string() }).nullable(),
});
export type WatchSnapshot = z.infer<typeof watchSnapshotSchema>;

const messageSchema = z.discriminatedUnion("kind", [
  // From the watch.
  z.object({ kind: z.literal("snapshotRequest") }),
  z.object({ kind: z.literal("scores"), batchId: z.string(), scores: z.array(watchScoreSchema) }),
  // From the phone.
  z.object({ kind: z.literal("snapshot"), serverTime: timestampSchema, snapshot: watchSnapshotSchema.nullable() }),
  z.object({ kind: z.literal("acknowledgement"), batchId: z.string() }),
]);
export type WatchMessage = z.infer<typeof messageSchema>;

const envelopeSchema = z.object({ version: z.literal(PROTOCOL_VERSION), message: messageSchema });

export function sendMessage(transport: WatchTransport, message: WatchMessage): void {
  transport.sendText(JSON.stringify({ version: PROTOCOL_VERSION, message }));
}

/** A message of another protocol version is ignored and so never acknowledged: the watch keeps its scores. */
export function subscribeToMessages(transport: WatchTransport, listener: (message: WatchMessage) => void): () => void {
  return transport.subscribeToText((text) => {
    const envelope = envelopeSchema.safeParse(JSON.parse(text));
    if (envelope.success) listener(envelope.data.message);
  });
}
