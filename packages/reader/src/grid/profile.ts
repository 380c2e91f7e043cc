/** A one-dimensional signal with one value per pixel. */
export type Profile = Float32Array;

export function sumProfile(profile: Profile): number {
  let total = 0;
  for (let index = 0; index < profile.length; index++) {
    total += profile[index] ?? 0;
  }
  return total;
}

/** Convolves `profile` with a triangular kernel whose weights add up to 1. */
export function smoothProfile(profile: Profile, radius: number): Profile {
  const smoothed = new Float32Array(profile.length);
  for (let index = radius; index < profile.length - radius; index++) {
    let total = 0;
    for (let offset = -radius; offset <= radius; offset++) {
      total += (profile[index + offset] ?? 0) * (radius + 1 - Math.abs(offset));
    }
    smoothed[index] = total / (radius + 1) ** 2;
  }
  return smoothed;
}

interface PeakOptions {
  minDistance: number;
  /** The lowest accepted peak, as a fraction of the highest. */
  minRelativeHeight: number;
}

/** Returns the positions of local maxima in ascending order. Of two close peaks the higher one is kept. */
export function findPeaks(profile: Profile, { minDistance, minRelativeHeight }: PeakOptions): number[] {
  const minHeight = Math.max(...profile) * minRelativeHeight;
  const candidates = Array.from(profile, (height, position) => ({ height, position }))
    .filter(({ height }) => height > minHeight)
    .filter(({ height, position }) => height >= (profile[position - 1] ?? 0) && height >= (profile[position + 1] ?? 0))
    .sort((first, second) => second.height - first.height);
  const peaks: number[] = [];
  for (const { position } of candidates) {
    if (peaks.every((peak) => Math.abs(peak - position) >= minDistance)) {
      peaks.push(position);
    }
  }
  return peaks.sort((first, second) => first - second);
}
