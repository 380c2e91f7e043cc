import { clamp, maxBy, range, sum } from "es-toolkit";
import type { Projection } from "../image/grayImage";
import { containsPosition, type Interval } from "./grid";
import { getStripCenter, STRIP_STEP } from "./measureStrips";
import { type Profile, sumProfile } from "./profile";

/** Moves a position y of the straightened image to y + offset + stretch * (y - pivot) in one strip. */
interface StripTransform {
  offset: number;
  stretch: number;
}

/** Returns the y at which the line with the straightened position `y` passes `x`. */
export type LineFamily = (x: number, y: number) => number;

const IDENTITY: StripTransform = { offset: 0, stretch: 0 };
const OFFSET_STEPS = range(-7, 8);
const STRETCH_STEPS = range(-5, 6);
const STRETCH_PER_STEP = 0.002;
const CURVATURE_PENALTY = 0.02;
const TEMPLATE_DECAY = 0.8;
const MIN_TEMPLATE_VALUE = 0.15;

function findDensestStrip(strips: Profile[], seedSpan: Interval | undefined): number {
  const energies = strips.map(sumProfile);
  const indexes = range(strips.length).filter(
    (index) => !seedSpan || containsPosition(seedSpan, getStripCenter(index)),
  );
  return maxBy(indexes, (index) => sum(energies.slice(Math.max(0, index - 3), index + 4))) ?? 0;
}

function computeCentroid(profile: Profile): number {
  return sumProfile(profile.map((value, y) => value * y)) / (sumProfile(profile) || 1);
}

function applyTransform({ offset, stretch }: StripTransform, pivot: number, y: number): number {
  return y + offset + stretch * (y - pivot);
}

interface MatchInput {
  strip: Profile;
  template: Profile;
  pivot: number;
  previous: StripTransform;
  /** The recent change of offset per strip. */
  slope: number;
}

function matchTemplate({ strip, template, pivot, previous, slope }: MatchInput): StripTransform {
  const positions = range(0, template.length, 2).filter((y) => (template[y] ?? 0) > MIN_TEMPLATE_VALUE);
  let best = { transform: previous, score: Number.NEGATIVE_INFINITY };
  for (const offsetStep of OFFSET_STEPS) {
    for (const stretchStep of STRETCH_STEPS) {
      const transform = {
        offset: previous.offset + offsetStep,
        stretch: previous.stretch + stretchStep * STRETCH_PER_STEP,
      };
      let score = -CURVATURE_PENALTY * ((offsetStep - slope) ** 2 + stretchStep ** 2);
      for (const y of positions) {
        const source = Math.round(applyTransform(transform, pivot, y));
        if (source >= 0 && source < strip.length) {
          score += (template[y] ?? 0) * (strip[source] ?? 0);
        }
      }
      if (score > best.score) {
        best = { transform, score };
      }
    }
  }
  return best.transform;
}

/**
 * Follows a family of lines through perspective, curl and folds. Starting at the densest strip within `seedSpan`, each
 * strip is shifted and stretched onto a running template of the strips before it.
 */
export function alignStrips(strips: Profile[], seedSpan?: Interval): LineFamily {
  const seedIndex = findDensestStrip(strips, seedSpan);
  const seed = strips[seedIndex] ?? new Float32Array();
  const pivot = computeCentroid(seed);
  const transforms = strips.map(() => IDENTITY);
  for (const direction of [-1, 1]) {
    const template = seed.slice();
    let previous = IDENTITY;
    let slope = 0;
    for (let index = seedIndex + direction; index >= 0 && index < strips.length; index += direction) {
      const strip = strips[index] ?? seed;
      const transform = matchTemplate({ strip, template, pivot, previous, slope });
      for (let y = 0; y < template.length; y++) {
        const value = strip[Math.round(applyTransform(transform, pivot, y))] ?? 0;
        template[y] = TEMPLATE_DECAY * (template[y] ?? 0) + value;
      }
      slope = 0.6 * slope + 0.4 * (transform.offset - previous.offset);
      transforms[index] = transform;
      previous = transform;
    }
  }

  return (x, y) => {
    const position = clamp(x / STRIP_STEP - 1, 0, Math.max(0, strips.length - 1));
    const leftY = applyTransform(transforms[Math.floor(position)] ?? IDENTITY, pivot, y);
    const rightY = applyTransform(transforms[Math.ceil(position)] ?? IDENTITY, pivot, y);
    return leftY + (rightY - leftY) * (position - Math.floor(position));
  };
}

/** Returns the line evidence at every straightened y, added up over `strips`. */
export function sumAlongLines(strips: Profile[], lines: LineFamily): Profile {
  const profile = new Float32Array(strips[0]?.length ?? 0);
  for (const [index, strip] of strips.entries()) {
    for (let y = 0; y < profile.length; y++) {
      profile[y] = (profile[y] ?? 0) + (strip[Math.round(lines(getStripCenter(index), y))] ?? 0);
    }
  }
  return profile;
}

/** Returns the projection under which `rows` are horizontal and `columns` vertical. */
export function straightenProjection(project: Projection, rows: LineFamily, columns: LineFamily): Projection {
  return (x, y) => {
    // Fixed-point iteration for the intersection of the two curves.
    let viewX = x;
    let viewY = y;
    for (let iteration = 0; iteration < 3; iteration++) {
      viewY = rows(viewX, y);
      viewX = columns(viewY, x);
    }
    return project(viewX, viewY);
  };
}
