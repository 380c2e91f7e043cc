import { type CardServices, createProductionCardServices } from "@turncard/functions/cards/cardServices";
import { findDocument, openCollection } from "@turncard/functions/database/documents";
import { type CardReading, cardReadingSchema } from "@turncard/lib/review/cardReading";
import { z } from "zod";

/** Keyed by outing id. It is in Firestore because tests and the Functions emulator are separate processes. */
const READER_SCRIPT_COLLECTION = {
  path: "devReaderScripts",
  schema: z.object({ id: z.string(), result: z.union([cardReadingSchema, z.literal("failure")]) }),
};

/** Makes every later read for `outingId` return `result`, or throw, whatever the photo shows. */
export async function scriptReader(outingId: string, result: CardReading | "failure"): Promise<void> {
  await openCollection(READER_SCRIPT_COLLECTION).doc(outingId).set({ id: outingId, result });
}

/** Uses the real reader, except for an outing that a test has passed to `scriptReader`. */
export function createDevelopmentCardServices(bundleDirectory: string): CardServices {
  const { readScorecard } = createProductionCardServices(bundleDirectory);
  return {
    async readScorecard(input, outingId) {
      const script = await findDocument(openCollection(READER_SCRIPT_COLLECTION).doc(outingId));
      if (!script) return readScorecard(input, outingId);
      if (script.result === "failure") throw new Error(`scripted reader failure for outing ${outingId}`);
      return script.result;
    },
  };
}
