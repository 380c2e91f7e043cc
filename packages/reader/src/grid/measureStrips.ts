import { DARK_LEVEL, downsampleImage, type GrayImage } from "../image/grayImage";
import { type Profile, smoothProfile } from "./profile";

const BLOCK_WIDTH = 3;
const BLOCKS_PER_STRIP = 16;
/** Strips overlap by half. */
export const STRIP_STEP = (BLOCK_WIDTH * BLOCKS_PER_STRIP) / 2;

/** The relative contrast at which a perfectly even edge scores one half. */
const HALF_SCORE_CONTRAST = 0.02;
const DEVIATION_PENALTY = 1.3;
const TEXTURE_DISTANCE = 11;

export function getStripCenter(stripIndex: number): number {
  return (stripIndex + 1) * STRIP_STEP;
}

function computeVerticalContrast({ pixels, width }: GrayImage): Float32Array {
  const contrasts = new Float32Array(pixels.length);
  for (let index = 2 * width; index < pixels.length - 2 * width; index++) {
    const above = (pixels[index - 2 * width] ?? 0) + (pixels[index - width] ?? 0);
    const below = (pixels[index + width] ?? 0) + (pixels[index + 2 * width] ?? 0);
    contrasts[index] = (below - above) / (Math.max(above, below) + 2 * DARK_LEVEL);
  }
  return contrasts;
}

/** A ruled line has the same contrast along its length, however faint. The edge of a row of text does not. */
function scoreSegment(contrasts: Float32Array, startIndex: number, offsets: Int32Array): number {
  let total = 0;
  let squaredTotal = 0;
  for (let block = 0; block < BLOCKS_PER_STRIP; block++) {
    const contrast = contrasts[startIndex + (offsets[block] ?? 0)] ?? 0;
    total += contrast;
    squaredTotal += contrast * contrast;
  }
  const mean = Math.abs(total) / BLOCKS_PER_STRIP;
  const deviation = Math.sqrt(Math.max(0, squaredTotal / BLOCKS_PER_STRIP - mean * mean));
  return (mean - DEVIATION_PENALTY * deviation) / (mean + HALF_SCORE_CONTRAST);
}

/** Fabric and the gradient of a shadow score at every y, whereas a ruled line has clear paper on at least one side. */
function suppressTexture(profile: Profile): Profile {
  const background = smoothProfile(profile, 5);
  return profile.map((value, y) =>
    Math.max(0, value - Math.min(background[y - TEXTURE_DISTANCE] ?? 0, background[y + TEXTURE_DISTANCE] ?? 0)),
  );
}

/**
 * Cuts `image` into vertical strips and returns, for each, the evidence from 0 to 1 of a near-horizontal line at
 * every y. A line may rise or fall by `maxRise` pixels across one strip.
 */
export function measureStrips(image: GrayImage, maxRise: number): Profile[] {
  const blocks = downsampleImage(image, BLOCK_WIDTH, 1);
  const contrasts = computeVerticalContrast(blocks);
  const margin = Math.ceil(maxRise / 2);
  return Array.from({ length: Math.floor(image.width / STRIP_STEP) - 1 }, (_, stripIndex) => {
    const firstBlock = (stripIndex * STRIP_STEP) / BLOCK_WIDTH;
    const profile = new Float32Array(image.height);
    for (let rise = -maxRise; rise <= maxRise; rise += 2) {
      const offsets = Int32Array.from(
        { length: BLOCKS_PER_STRIP },
        (_, block) => Math.round(rise * ((block + 0.5) / BLOCKS_PER_STRIP - 0.5)) * blocks.width + block,
      );
      for (let y = margin; y < image.height - margin; y++) {
        profile[y] = Math.max(profile[y] ?? 0, scoreSegment(contrasts, y * blocks.width + firstBlock, offsets));
      }
    }
    return suppressTexture(smoothProfile(profile, 3));
  });
}
