import type { CardReading } from "@turncard/lib/review/cardReading";

export interface ReadCardInput {
  photo: Buffer;
  /** One item per hole: 9 or 18. */
  pars: readonly number[];
  strokeIndexes: readonly number[];
  playerCount: number;
}

export interface CardReader {
  /** Rejects with a `CardReadError` when the photo is too large, corrupt or shows no scorecard. */
  readCard(input: ReadCardInput): Promise<CardReading>;
}

/** Loads the model at `modelPath`. Create one reader per process and reuse it. */
export async function createCardReader({ modelPath }: { modelPath: string }): Promise<CardReader> {
  throw new Error(`no trained model exists at modelPath ${modelPath}`);
}
