export interface Point {
  x: number;
  y: number;
}

/** Maps the coordinates of a view to the pixel coordinates of the photo. */
export type Projection = (x: number, y: number) => Point;

export interface GrayImage {
  /** Row-major levels from 0 to 255. */
  pixels: Float32Array;
  width: number;
  height: number;
}

/** A rectangular window onto the photo, which may be rotated, scaled or bent. */
export interface View {
  project: Projection;
  width: number;
  height: number;
}

/** Added to the divisor of a relative contrast, so that noise in dark areas stays small. */
export const DARK_LEVEL = 30;

/** `project` is evaluated once per this many pixels and interpolated in between. */
const PROJECTION_INTERVAL = 16;
/** The photo's border is repeated this far. Any further, its streaks would pass for ruled lines. */
const BORDER_WIDTH = 20;
const OUTSIDE_LEVEL = 160;

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function sampleBilinear({ pixels, width, height }: GrayImage, x: number, y: number): number {
  const clampedX = Math.max(0, Math.min(width - 1.001, x - 0.5));
  const clampedY = Math.max(0, Math.min(height - 1.001, y - 0.5));
  if (Math.abs(x - clampedX) + Math.abs(y - clampedY) > BORDER_WIDTH) {
    return OUTSIDE_LEVEL;
  }
  const left = Math.floor(clampedX);
  const top = Math.floor(clampedY);
  const index = top * width + left;
  const fraction = clampedX - left;
  const upper = (pixels[index] ?? 0) * (1 - fraction) + (pixels[index + 1] ?? 0) * fraction;
  const lower = (pixels[index + width] ?? 0) * (1 - fraction) + (pixels[index + width + 1] ?? 0) * fraction;
  return upper + (lower - upper) * (clampedY - top);
}

/** Resamples `photo` into `view`. */
export function renderView(photo: GrayImage, { project, width, height }: View): GrayImage {
  const pixels = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    let start = project(0.5, y + 0.5);
    for (let startX = 0; startX < width; startX += PROJECTION_INTERVAL) {
      const end = project(startX + PROJECTION_INTERVAL + 0.5, y + 0.5);
      const stepX = (end.x - start.x) / PROJECTION_INTERVAL;
      const stepY = (end.y - start.y) / PROJECTION_INTERVAL;
      const pixelCount = Math.min(PROJECTION_INTERVAL, width - startX);
      for (let offset = 0; offset < pixelCount; offset++) {
        pixels[y * width + startX + offset] = sampleBilinear(photo, start.x + stepX * offset, start.y + stepY * offset);
      }
      start = end;
    }
  }
  return { pixels, width, height };
}

export function transposeImage({ pixels, width, height }: GrayImage): GrayImage {
  const transposed = new Float32Array(pixels.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      transposed[x * height + y] = pixels[y * width + x] ?? 0;
    }
  }
  return { pixels: transposed, width: height, height: width };
}

/** Averages blocks of `blockWidth` by `blockHeight` pixels and drops incomplete blocks. */
export function downsampleImage(image: GrayImage, blockWidth: number, blockHeight: number): GrayImage {
  const width = Math.floor(image.width / blockWidth);
  const height = Math.floor(image.height / blockHeight);
  const pixels = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let total = 0;
      for (let sourceY = y * blockHeight; sourceY < (y + 1) * blockHeight; sourceY++) {
        for (let sourceX = x * blockWidth; sourceX < (x + 1) * blockWidth; sourceX++) {
          total += image.pixels[sourceY * image.width + sourceX] ?? 0;
        }
      }
      pixels[y * width + x] = total / (blockWidth * blockHeight);
    }
  }
  return { pixels, width, height };
}
