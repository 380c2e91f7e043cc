import type { Notation } from "@turncard/lib/review/cardReading";
import { range } from "es-toolkit";
import { type CellPrediction, getNumberProbability, getValueProbability } from "../cells/cellPrediction";
import { type Distribution, normalizeDistribution } from "./distribution";
import type { HoleObservation } from "./observations";

/** The index of a hole's distribution that stands for an empty or struck-out cell. */
export const NO_SCORE = 0;
const STROKE_VALUES = range(0, 16);

/** The frequencies of scores from two under par upwards, for a low, a middle and a high handicap. */
export const SKILL_PROFILES = [
  [0.004, 0.09, 0.46, 0.32, 0.09, 0.025, 0.008, 0.003],
  [0.002, 0.03, 0.22, 0.37, 0.23, 0.09, 0.04, 0.012, 0.004],
  [0.001, 0.01, 0.08, 0.22, 0.28, 0.2, 0.12, 0.05, 0.02, 0.008, 0.003],
];
const RARE_SCORE_FREQUENCY = 0.0006;
const HOLE_IN_ONE_FREQUENCY = 0.0004;

/** In a to-par row a circled 1 or 2 is usually under par. Indexed by the value: how often it is over par instead. */
const CIRCLED_OVER_PAR_RATES = [0.3, 0.01, 0.02];
/** A slash and a 1 are the same stroke. The first rate leaves a lone 1 in doubt, so that Review asks about it. */
const SLASH_READ_AS_ONE_RATE = 0.03;
const ONE_READ_AS_SLASH_RATE = 0.3;

export function getScorePrior(skillProfile: number[], par: number): Distribution {
  const frequencies = STROKE_VALUES.map((strokes) => skillProfile[strokes - par + 2] ?? RARE_SCORE_FREQUENCY);
  return normalizeDistribution([0, HOLE_IN_ONE_FREQUENCY, ...frequencies.slice(2)]);
}

export function getWrittenValueProbability(prediction: CellPrediction, value: number): number {
  return getNumberProbability(prediction) * getValueProbability(prediction, value);
}

function getStrokesLikelihood(prediction: CellPrediction, strokes: number): number {
  const { kind, sign } = prediction;
  if (strokes === NO_SCORE) {
    return kind.empty + kind.dash + kind.cross + SLASH_READ_AS_ONE_RATE * getWrittenValueProbability(prediction, 1);
  }
  return getWrittenValueProbability(prediction, strokes) * Math.max(sign.none, 0.1);
}

function getToParLikelihood({ prediction, par }: HoleObservation, strokes: number): number {
  const { kind, sign, enclosure } = prediction;
  if (strokes === NO_SCORE) {
    return kind.empty + kind.dash + kind.cross;
  }
  const toPar = strokes - par;
  const digits = getWrittenValueProbability(prediction, Math.abs(toPar));
  if (toPar < 0) {
    return digits * (sign.minus + sign.none * enclosure.circle) + (toPar === -1 ? kind.triangle : 0);
  }
  const circledRate = CIRCLED_OVER_PAR_RATES[toPar] ?? 1;
  const marks = [kind.dash, ONE_READ_AS_SLASH_RATE * kind.cross][toPar] ?? 0;
  return digits * (sign.plus + sign.none * (1 - enclosure.circle * (1 - circledRate))) + marks;
}

/** Returns how well each number of strokes explains what the cell shows under `notation`. */
export function getScoreLikelihoods(hole: HoleObservation, notation: Notation): Distribution {
  return STROKE_VALUES.map((strokes) =>
    notation === "strokes" ? getStrokesLikelihood(hole.prediction, strokes) : getToParLikelihood(hole, strokes),
  );
}
