import sharp from "sharp";
import { expect, test } from "vitest";
import { addLogoBackdrop } from "./addLogoBackdrop";

const WHITE_LETTERS = '<path d="M40 20h8v60h-8zm20 0h8v60h-8zm20 0h8v60h-8z" fill="white"/>';

function renderShapes(shapes: string, format: "png" | "jpeg" = "png"): Promise<Buffer> {
  return sharp(Buffer.from(`<svg width="100" height="100">${shapes}</svg>`))
    .toFormat(format)
    .toBuffer();
}

async function readPixel(image: Buffer, left: number, top: number): Promise<number[]> {
  return [...(await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())];
}

test.each([
  ["white letters", WHITE_LETTERS],
  ["white letters beside a larger red mark", `<rect x="2" width="34" height="100" fill="red"/>${WHITE_LETTERS}`],
])("puts a dark backdrop behind %s", async (_, shapes) => {
  const logo = await addLogoBackdrop(await renderShapes(shapes));

  expect(await readPixel(logo, 58, 64)).toEqual([255, 255, 255, 255]);
  expect(await readPixel(logo, 68, 64)).toEqual([0x14, 0x20, 0x1a, 255]);
});

test.each([
  ["a dark mark", '<circle cx="50" cy="50" r="40"/>'],
  ["a dark mark with a white fringe", '<circle cx="50" cy="50" r="40" stroke="white" stroke-width="3"/>'],
  ["white letters on a coloured badge", `<circle cx="50" cy="50" r="50" fill="orangered"/>${WHITE_LETTERS}`],
  ["a mark on opaque white", '<rect width="100" height="100" fill="white"/><circle cx="50" cy="50" r="9"/>'],
])("leaves %s unchanged", async (_, shapes) => {
  const logo = await renderShapes(shapes);

  expect(await addLogoBackdrop(logo)).toBe(logo);
});

test("leaves a JPEG, which has no alpha channel, unchanged", async () => {
  const logo = await renderShapes(WHITE_LETTERS, "jpeg");

  expect(await addLogoBackdrop(logo)).toBe(logo);
});
