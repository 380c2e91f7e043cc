import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";
import type { CardReading } from "@turncard/lib/review/cardReading";
import sharp from "sharp";
import { beforeAll, describe, expect, test } from "vitest";
import { createCardReader, type ReadCardInput } from "./createCardReader";

// dev/reader/generateCards.ts draws the fixtures for this course.
const PARS = [4, 5, 3, 4, 4, 4, 3, 5, 4, 4, 4, 3, 5, 4, 3, 4, 5, 4];
const STROKE_INDEXES = [7, 13, 17, 1, 5, 9, 15, 11, 3, 8, 2, 16, 12, 6, 18, 4, 14, 10];
const FRONT_NINE_ROWS = ["4 5 3 5 4 5 3 5 4 - - - - - - - - -", "5 4 3 5 6 4 3 6 5 - - - - - - - - -"];
const FULL_ROUND_ROWS = ["4 5 3 5 4 5 3 5 4 5 4 3 6 4 2 5 7 4", "5 4 3 5 6 4 3 6 5 6 5 4 8 5 4 4 6 5"];

const reader = await createCardReader({ modelPath: fileURLToPath(new URL("../model/cells.onnx", import.meta.url)) });

function loadFixture(name: string): Promise<Buffer> {
  return readFile(new URL(`../fixtures/${name}.jpg`, import.meta.url));
}

function createPlainPhoto(width: number, height: number): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: "green" } })
    .jpeg()
    .toBuffer();
}

function readPhoto(photo: Buffer, overrides: Partial<ReadCardInput> = {}): Promise<CardReading> {
  return reader.readCard({ photo, pars: PARS, strokeIndexes: STROKE_INDEXES, playerCount: 2, ...overrides });
}

function formatRows({ rows }: CardReading): string[] {
  return rows.map((row) => row.interpretations[row.notation].cells.map(({ strokes }) => strokes ?? "-").join(" "));
}

describe("a card with the front nine filled in", () => {
  let reading: CardReading;

  beforeAll(async () => {
    reading = await readPhoto(await loadFixture("front-nine"));
  }, 60_000);

  test("has each player's strokes in the card's order", () => {
    expect(formatRows(reading)).toEqual(FRONT_NINE_ROWS);
  });

  test("has no cell that needs review", () => {
    const cells = reading.rows.flatMap((row) => row.interpretations.strokes.cells);

    expect(cells.filter(({ confidence }) => confidence >= 0.85)).toHaveLength(36);
  });

  test("has the written OUT and no other sum", () => {
    expect(reading.rows[0]?.interpretations.strokes).toMatchObject({
      writtenOut: 38,
      writtenIn: null,
      writtenTotal: null,
    });
  });

  test("gives a cell's position in fractions of the photo", () => {
    expect(reading.rows[0]?.cellBoxes[0]).toEqual({
      x: expect.closeTo(0.171),
      y: expect.closeTo(0.576),
      width: expect.closeTo(0.037),
      height: expect.closeTo(0.072),
    });
  });

  test("includes the name column in a row's box", () => {
    expect(reading.rows[0]?.box.x).toBeLessThan(0.08);
  });
});

describe("layouts", () => {
  test.each([
    { photoRotation: 90, rotationDegrees: 270 },
    { photoRotation: 180, rotationDegrees: 180 },
    { photoRotation: 290, rotationDegrees: 90 },
  ])("reads a photo rotated by $photoRotation degrees", async ({ photoRotation, rotationDegrees }) => {
    const photo = await sharp(await loadFixture("front-nine"))
      .rotate(photoRotation)
      .toBuffer();

    const reading = await readPhoto(photo);

    expect(reading.rotationDegrees).toBe(rotationDegrees);
    expect(formatRows(reading)).toEqual(FRONT_NINE_ROWS);
  });

  test("applies the EXIF orientation before it measures the photo", async () => {
    const photo = await sharp(await loadFixture("front-nine"))
      .rotate(270)
      .withMetadata({ orientation: 6 })
      .toBuffer();

    expect(await readPhoto(photo)).toMatchObject({ photoWidth: 1856, photoHeight: 870, rotationDegrees: 0 });
  });

  test("reads holes that run down the card", async () => {
    expect(formatRows(await readPhoto(await loadFixture("vertical")))).toEqual(FULL_ROUND_ROWS);
  });

  test("joins nines that are printed one above the other", async () => {
    expect(formatRows(await readPhoto(await loadFixture("stacked")))).toEqual(FULL_ROUND_ROWS);
  });

  test("assigns a photo of the back nine alone to holes 10 to 18", async () => {
    const photo = await sharp(await loadFixture("vertical"))
      .extract({ left: 0, top: 860, width: 1084, height: 900 })
      .toBuffer();

    expect(formatRows(await readPhoto(photo))[0]).toBe("- - - - - - - - - 5 4 3 6 4 2 5 7 4");
  });

  test("returns nine cells for a nine-hole course", async () => {
    const course = { pars: PARS.slice(0, 9), strokeIndexes: STROKE_INDEXES.slice(0, 9) };

    const reading = await readPhoto(await loadFixture("front-nine"), course);

    expect(formatRows(reading)[0]).toBe("4 5 3 5 4 5 3 5 4");
  });

  test("ranks a to-par row above the row of putts before it", async () => {
    const reading = await readPhoto(await loadFixture("to-par-with-putts"), { playerCount: 1 });

    expect(formatRows(reading)[0]).toBe(FULL_ROUND_ROWS[0]);
  });

  test("returns no rows for a blank card", async () => {
    expect(await readPhoto(await loadFixture("blank"))).toMatchObject({ rows: [] });
  });
});

test("keeps concurrent reads apart", async () => {
  const photos = await Promise.all([loadFixture("front-nine"), loadFixture("blank")]);

  const readings = await Promise.all(photos.map((photo) => readPhoto(photo)));

  expect(readings.map(formatRows)).toEqual([FRONT_NINE_ROWS, []]);
});

describe("rejections", () => {
  test.each([
    [1200, 900],
    [1, 1],
    [4000, 2],
  ])("rejects a plain photo of %i by %i pixels as no scorecard", async (width, height) => {
    await expect(readPhoto(await createPlainPhoto(width, height))).rejects.toMatchObject({ code: "not-a-scorecard" });
  });

  test.each(["", "not an image"])("rejects the bytes %j as corrupt", async (text) => {
    await expect(readPhoto(Buffer.from(text))).rejects.toMatchObject({ code: "corrupt" });
  });

  test("rejects a truncated JPEG as corrupt", async () => {
    const photo = (await loadFixture("front-nine")).subarray(0, 5000);

    await expect(readPhoto(photo)).rejects.toMatchObject({ code: "corrupt" });
  });

  test("rejects a file over 10 MiB", async () => {
    await expect(readPhoto(Buffer.alloc(10 * 1024 * 1024 + 1))).rejects.toMatchObject({ code: "too-large" });
  });

  test("rejects a photo over 50 megapixels", async () => {
    await expect(readPhoto(await createPlainPhoto(10_000, 5001))).rejects.toMatchObject({ code: "too-large" });
  });

  test("rejects a course that has neither 9 nor 18 holes", async () => {
    await expect(readPhoto(await loadFixture("blank"), { pars: [4, 4, 4] })).rejects.toThrow(RangeError);
  });
});
