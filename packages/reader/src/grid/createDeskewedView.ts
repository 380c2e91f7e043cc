import { type GrayImage, renderView, type View } from "../image/grayImage";
import { smoothProfile } from "./profile";

/** A part of the photo, in fractions of its width and height. */
export interface Region {
  x: number;
  y: number;
  width: number;
  height: number;
}

const VIEW_SIZE = 1600;
const MAX_ZOOM = 1.2;
const BINS_PER_QUARTER_TURN = 180;
const SKEW_SAMPLE_STEP = 3;
const SKEW_SMOOTHING_RADIUS = 10;
const MIN_GRADIENT = 30;
const MAX_GRADIENT_WEIGHT = 250;

/** Returns the dominant edge direction in radians, from -π/4 to π/4. */
function measureSkew({ pixels, width }: GrayImage): number {
  const histogram = new Float32Array(2 * BINS_PER_QUARTER_TURN);
  const getDifference = (index: number, step: number) => (pixels[index + step] ?? 0) - (pixels[index - step] ?? 0);
  // Scharr weights, whose gradient direction has little bias towards the pixel axes.
  const getGradient = (index: number, step: number, sideStep: number) =>
    getDifference(index - sideStep, step) + 3.3 * getDifference(index, step) + getDifference(index + sideStep, step);
  for (let index = width + 1; index < pixels.length - width - 1; index++) {
    const gradientX = getGradient(index, 1, width);
    const gradientY = getGradient(index, width, 1);
    const magnitude = Math.abs(gradientX) + Math.abs(gradientY);
    if (magnitude > MIN_GRADIENT) {
      const quarterTurns = Math.atan2(gradientY, gradientX) / (Math.PI / 2) + 2.5;
      const bin = Math.round(quarterTurns * BINS_PER_QUARTER_TURN) % histogram.length;
      histogram[bin] = (histogram[bin] ?? 0) + Math.min(magnitude, MAX_GRADIENT_WEIGHT);
    }
  }
  const wrapped = Float32Array.of(...histogram, ...histogram, ...histogram);
  const smoothed = smoothProfile(wrapped, SKEW_SMOOTHING_RADIUS).subarray(histogram.length);
  // A grid has edges in two perpendicular directions, whereas wood grain or a striped background has one.
  const scores = smoothed
    .subarray(0, BINS_PER_QUARTER_TURN)
    .map((weight, bin) => weight * (smoothed[bin + BINS_PER_QUARTER_TURN] ?? 0));
  return ((scores.indexOf(Math.max(...scores)) / BINS_PER_QUARTER_TURN - 0.5) * Math.PI) / 2;
}

/** Returns a view of `region` in which most lines are close to horizontal or vertical. */
export function createDeskewedView(photo: GrayImage, region: Region): View {
  const left = region.x * photo.width;
  const top = region.y * photo.height;
  const regionWidth = region.width * photo.width;
  const regionHeight = region.height * photo.height;
  const thumbnail = renderView(photo, {
    project: (x, y) => ({ x: left + x * SKEW_SAMPLE_STEP + 0.5, y: top + y * SKEW_SAMPLE_STEP + 0.5 }),
    width: Math.floor(regionWidth / SKEW_SAMPLE_STEP),
    height: Math.floor(regionHeight / SKEW_SAMPLE_STEP),
  });
  const angle = measureSkew(thumbnail);
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const zoom = Math.min(MAX_ZOOM, VIEW_SIZE / Math.max(regionWidth, regionHeight));
  const width = Math.round(zoom * (regionWidth * cosine + regionHeight * Math.abs(sine)));
  const height = Math.round(zoom * (regionHeight * cosine + regionWidth * Math.abs(sine)));
  return {
    width,
    height,
    project: (x, y) => ({
      x: left + regionWidth / 2 + ((x - width / 2) * cosine - (y - height / 2) * sine) / zoom,
      y: top + regionHeight / 2 + ((x - width / 2) * sine + (y - height / 2) * cosine) / zoom,
    }),
  };
}
