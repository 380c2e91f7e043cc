import path from "node:path";
import type { ErrorCode } from "@turncard/lib/errors/errorMessages";
import { RequestError } from "@turncard/lib/errors/RequestError";
import type { CardReading } from "@turncard/lib/review/cardReading";
import type { CardReadErrorCode, CardReader, ReadCardInput } from "@turncard/reader";
import { info as logInfo } from "firebase-functions/logger";

export interface CardServices {
  /** Rejects with a `RequestError` when the photo itself is at fault. `outingId` labels the read in the log. */
  readScorecard(input: ReadCardInput, outingId: string): Promise<CardReading>;
}

const ERROR_CODE_BY_READER_CODE: Record<CardReadErrorCode, ErrorCode> = {
  "not-a-scorecard": "notAScorecard",
  corrupt: "photoCorrupt",
  "too-large": "photoTooLarge",
};

export function createProductionCardServices(bundleDirectory: string): CardServices {
  let reader: CardReader | undefined;
  return {
    async readScorecard(input, outingId) {
      const startTime = Date.now();
      // Imported lazily, so that only `readCard` instances load the model runtime.
      const { CardReadError, createCardReader } = await import("@turncard/reader");
      reader ??= await createCardReader({ modelPath: path.join(bundleDirectory, "model", "cells.onnx") });
      try {
        return await reader.readCard(input);
      } catch (error) {
        if (!(error instanceof CardReadError)) throw error;
        throw new RequestError(ERROR_CODE_BY_READER_CODE[error.code], error.message, { cause: error });
      } finally {
        logInfo("card read ended", { outingId, durationMs: Date.now() - startTime });
      }
    },
  };
}
