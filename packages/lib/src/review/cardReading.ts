import { z } from "zod";

/** Review asks about a cell that is read with a lower confidence. */
export const MIN_CLEAR_CONFIDENCE = 0.85;

const fractionSchema = z.number().min(0).max(1);
const readStrokesSchema = z.number().int().min(1).max(15).nullable();
const writtenSumSchema = z.number().int().nullable();

/** A rectangle in the photo as displayed (EXIF orientation applied), in fractions of its width and height. */
const photoBoxSchema = z.object({
  x: fractionSchema,
  y: fractionSchema,
  width: fractionSchema,
  height: fractionSchema,
});

export const notationSchema = z.enum(["strokes", "toPar"]);

const cellReadingSchema = z.object({
  /** Gross strokes, also in a to-par interpretation; null when the cell holds no score. */
  strokes: readStrokesSchema,
  /** The probability that `strokes` is correct. */
  confidence: fractionSchema,
  /** Other plausible gross values, most likely first. */
  alternatives: z.array(z.object({ strokes: readStrokesSchema, confidence: fractionSchema })),
});

/** A row's cells and written sums under one notation, all converted to gross strokes. */
const rowInterpretationSchema = z.object({
  /** One item per item of the `pars` that the reader was given. */
  cells: z.array(cellReadingSchema),
  /** A written sum is null when it is missing or illegible. */
  writtenOut: writtenSumSchema,
  writtenIn: writtenSumSchema,
  writtenTotal: writtenSumSchema,
});

const rowReadingSchema = z.object({
  /** The likelier notation. Switching a row's notation selects the other key of `interpretations`. */
  notation: notationSchema,
  /** True for a row that is probably not a player's, such as putts. Only the user assigns it to a player. */
  isSpare: z.boolean().default(false),
  interpretations: z.object({ strokes: rowInterpretationSchema, toPar: rowInterpretationSchema }),
  /** The written name and the first nine that has scores. It is taller than wide when holes run down the card. */
  box: photoBoxSchema,
  /** One item per hole; null when that nine is not in the photo. */
  cellBoxes: z.array(photoBoxSchema.nullable()),
  outBox: photoBoxSchema.nullable(),
  inBox: photoBoxSchema.nullable(),
  totalBox: photoBoxSchema.nullable(),
});

export const cardReadingSchema = z.object({
  /** The pixel size of the photo as displayed. */
  photoWidth: z.number().int().positive(),
  photoHeight: z.number().int().positive(),
  /** The clockwise rotation that shows any crop of the photo upright. */
  rotationDegrees: z.literal([0, 90, 180, 270]),
  /**
   * Up to `playerCount` players' rows in the card's order, then the spare rows, most likely first. A blank card has
   * none.
   */
  rows: z.array(rowReadingSchema),
});

export type PhotoBox = z.infer<typeof photoBoxSchema>;
export type Notation = z.infer<typeof notationSchema>;
export type CellReading = z.infer<typeof cellReadingSchema>;
export type RowInterpretation = z.infer<typeof rowInterpretationSchema>;
export type RowReading = z.infer<typeof rowReadingSchema>;
export type CardReading = z.infer<typeof cardReadingSchema>;
