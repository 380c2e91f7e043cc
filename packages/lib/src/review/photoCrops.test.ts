import { expect, test } from "vitest";
import type { PhotoBox } from "./cardReading";
import { getCellCrop, getPhotoCrop, getRowCrop } from "./photoCrops";

const LAYOUT = { photoWidth: 1000, photoHeight: 1000, rotationDegrees: 0 } as const;
const WHOLE_PHOTO = { x: 0, y: 0, width: 1, height: 1 };

function buildCellBox(x: number, y: number): PhotoBox {
  return { x, y, width: 0.05, height: 0.04 };
}

test("levels a row that slopes downward", () => {
  const crop = getRowCrop({ box: WHOLE_PHOTO, cellBoxes: [buildCellBox(0.1, 0.1), buildCellBox(0.9, 0.2)] }, LAYOUT);

  expect(crop.rotationDegrees).toBeCloseTo(-7.125);
});

test("turns a player's column so that its first hole is on the left", () => {
  const crop = getRowCrop({ box: WHOLE_PHOTO, cellBoxes: [buildCellBox(0.1, 0.1), buildCellBox(0.1, 0.9)] }, LAYOUT);

  expect(crop.rotationDegrees).toBe(-90);
});

test("ignores a second nine that is printed below the first", () => {
  const cellBoxes = [buildCellBox(0.1, 0.1), buildCellBox(0.9, 0.1), buildCellBox(0.9, 0.8)];

  const crop = getRowCrop({ box: { ...WHOLE_PHOTO, height: 0.2 }, cellBoxes }, LAYOUT);

  expect(crop.rotationDegrees).toBeCloseTo(0);
});

test("swaps a cell's sides in a sideways photo", () => {
  const { outline } = getCellCrop(buildCellBox(0.1, 0.1), { ...LAYOUT, rotationDegrees: 90 });

  expect(outline).toEqual({ width: 40, height: 50 });
});

test("rotates a whole sideways photo upright", () => {
  const crop = getPhotoCrop({ photoWidth: 600, photoHeight: 800, rotationDegrees: 270 });

  expect(crop).toEqual({ centerX: 300, centerY: 400, width: 800, height: 600, rotationDegrees: 270 });
});
