import { clamp } from "es-toolkit";
import type { Quad } from "../grid/grid";
import {
  DARK_LEVEL,
  downsampleImage,
  type GrayImage,
  getDistance,
  interpolatePoints,
  sampleBilinear,
} from "../image/grayImage";

export const CROP_SIZE = 48;
const MAX_SUPERSAMPLING = 3;
const CONTRAST_SAMPLE_SIZE = 16;

/** The area of a crop, in fractions of the cell's size. */
export interface CropFraming {
  margin: number;
  offsetX: number;
  offsetY: number;
}

/** The framing of the training cells. */
export const STANDARD_FRAMING: CropFraming = { margin: 0.2, offsetX: 0, offsetY: 0 };
const INTERIOR_FRAMING: CropFraming = { margin: -0.2, offsetX: 0, offsetY: 0 };

function renderCell(photo: GrayImage, quad: Quad, { margin, offsetX, offsetY }: CropFraming, size: number): GrayImage {
  const [topLeft, topRight, bottomRight, bottomLeft] = quad;
  const getFraction = (position: number) => (position / size) * (1 + 2 * margin) - margin;
  const pixels = new Float32Array(size * size);
  for (let y = 0; y < size; y++) {
    const left = interpolatePoints(topLeft, bottomLeft, getFraction(y) + offsetY);
    const right = interpolatePoints(topRight, bottomRight, getFraction(y) + offsetY);
    for (let x = 0; x < size; x++) {
      const fraction = getFraction(x) + offsetX;
      pixels[y * size + x] = sampleBilinear(
        photo,
        left.x + (right.x - left.x) * fraction,
        left.y + (right.y - left.y) * fraction,
      );
    }
  }
  return { pixels, width: size, height: size };
}

/** Returns the classifier's input for one cell: `CROP_SIZE` squared levels from 0 to 1. */
export function cropCell(photo: GrayImage, quad: Quad, framing: CropFraming): Float32Array {
  const [topLeft, , bottomRight] = quad;
  const diagonal = getDistance(topLeft, bottomRight);
  const supersampling = clamp(Math.ceil(diagonal / CROP_SIZE - 0.25), 1, MAX_SUPERSAMPLING);
  const image = renderCell(photo, quad, framing, CROP_SIZE * supersampling);
  return downsampleImage(image, supersampling, supersampling).pixels.map((level) => level / 255);
}

/** Returns the range of levels inside the cell relative to the brightest, which is close to 0 for an empty cell. */
export function measureCellContrast(photo: GrayImage, quad: Quad): number {
  const { pixels } = renderCell(photo, quad, INTERIOR_FRAMING, CONTRAST_SAMPLE_SIZE);
  const brightest = Math.max(...pixels);
  return (brightest - Math.min(...pixels)) / (brightest + DARK_LEVEL);
}
