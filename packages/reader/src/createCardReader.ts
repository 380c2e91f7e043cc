import { type CardReading, cardReadingSchema } from "@turncard/lib/review/cardReading";
import { CardReadError } from "./cardReadError";
import { createCellClassifier } from "./cells/createCellClassifier";
import { type CellModel, loadCellModel } from "./cells/loadCellModel";
import type { Course } from "./course";
import { createRowReadings } from "./decoding/createRowReadings";
import { decodePhoto } from "./image/decodePhoto";
import { locateNines } from "./layout/locateNines";
import { readWrittenRows } from "./layout/readWrittenRows";

export interface ReadCardInput extends Course {
  photo: Buffer;
  playerCount: number;
}

export interface CardReader {
  /** Rejects with a `CardReadError` when the photo is too large, corrupt or shows no scorecard. */
  readCard(input: ReadCardInput): Promise<CardReading>;
}

async function readCard(
  model: CellModel,
  { photo, pars, strokeIndexes, playerCount }: ReadCardInput,
): Promise<CardReading> {
  if (![9, 18].includes(pars.length) || strokeIndexes.length !== pars.length) {
    throw new RangeError(
      `pars and strokeIndexes must both have 9 or 18 items, received ${pars.length} and ${strokeIndexes.length}`,
    );
  }
  const { image, originalWidth, originalHeight } = await decodePhoto(photo);
  const classifier = createCellClassifier(model, image);
  const nines = await locateNines(image, classifier, { pars, strokeIndexes });
  if (!nines[0]) {
    throw new CardReadError(
      "not-a-scorecard",
      "photo has no table that matches the hole numbers, pars or strokeIndexes",
    );
  }
  const writtenRows = await readWrittenRows(image, nines, classifier);
  return cardReadingSchema.parse({
    photoWidth: originalWidth,
    photoHeight: originalHeight,
    rotationDegrees: nines[0].quarterTurnCount * 90,
    rows: createRowReadings(writtenRows, { pars, strokeIndexes, playerCount, imageSize: image }),
  });
}

/** Loads the model at `modelPath`. Create one reader per process and reuse it. */
export async function createCardReader({ modelPath }: { modelPath: string }): Promise<CardReader> {
  const model = await loadCellModel(modelPath);
  return { readCard: (input) => readCard(model, input) };
}
