import { MIN_CLEAR_CONFIDENCE, type Notation } from "@turncard/lib/review/cardReading";
import { range, sum } from "es-toolkit";
import { type CellPrediction, getValueProbability } from "../cells/cellPrediction";
import {
  convolveDistributions,
  type Distribution,
  findMode,
  multiplyDistributions,
  normalizeDistribution,
} from "./distribution";

const MAX_SUM = 199;
/** The likelihood of a written sum that is unrelated to the holes: misread, or another quantity. */
const UNRELATED_SUM_LIKELIHOOD = 0.003;
/** How often a golfer's addition is off by -2, -1, 0, 1 and 2. */
const ADDITION_ERROR_FREQUENCIES = [0.006, 0.018, 0.952, 0.018, 0.006];
const MAX_ADDITION_ERROR = 2;
/** A written sum further than this from the holes is taken to be something else, such as points. */
const MAX_PLAUSIBLE_DIFFERENCE = 10;
/** Sums are cramped into one cell, and the classifier is overconfident about them. */
const SUM_TEMPERATURE = 1.5;

/** Returns how well each gross sum explains the cell. A to-par row may have its sums gross or relative to `par`. */
export function getSumLikelihoods(prediction: CellPrediction, notation: Notation, par: number): Distribution {
  return range(MAX_SUM + 1).map((strokes) => {
    const signProbability = strokes < par ? prediction.sign.minus : 1 - prediction.sign.minus;
    const relative =
      notation === "toPar" ? signProbability * getValueProbability(prediction, Math.abs(strokes - par)) : 0;
    return prediction.kind.written * (getValueProbability(prediction, strokes) + relative) ** (1 / SUM_TEMPERATURE);
  });
}

function computeSumDistribution(holes: Distribution[]): Distribution {
  return holes.reduce(convolveDistributions, [1]);
}

function applyAdditionErrors(sums: Distribution): Distribution {
  return convolveDistributions(sums, ADDITION_ERROR_FREQUENCIES).slice(MAX_ADDITION_ERROR);
}

/**
 * Conditions each hole on the written sum. The sum may settle a doubtful hole. Where it contradicts a clear one, that
 * hole keeps its value and only loses confidence.
 */
export function applyWrittenSum(holes: Distribution[], sumLikelihoods: Distribution): Distribution[] {
  const likelihoods = applyAdditionErrors(sumLikelihoods);
  return holes.map((hole, holeIndex) => {
    const otherSums = computeSumDistribution(holes.filter((_, index) => index !== holeIndex));
    const support = hole.map(
      (_, strokes) => sum(multiplyDistributions(otherSums, likelihoods.slice(strokes))) + UNRELATED_SUM_LIKELIHOOD,
    );
    const conditioned = normalizeDistribution(multiplyDistributions(hole, support));
    if (Math.max(...hole) < MIN_CLEAR_CONFIDENCE || findMode(conditioned) === findMode(hole)) {
      return conditioned;
    }
    return hole.map((probability, strokes) => 0.6 * probability + 0.4 * (conditioned[strokes] ?? 0));
  });
}

/** Returns the written sum, or null when it is illegible. A sum that differs from `holes` must be read more clearly. */
export function readWrittenSum(holes: Distribution[], sumLikelihoods: Distribution): number | null {
  const expectedSums = applyAdditionErrors(computeSumDistribution(holes));
  const holeSum = sum(holes.map(findMode));
  const weights = sumLikelihoods.map((likelihood, strokes) => {
    const isPlausible = Math.abs(strokes - holeSum) <= MAX_PLAUSIBLE_DIFFERENCE;
    return isPlausible ? likelihood * ((expectedSums[strokes] ?? 0) + UNRELATED_SUM_LIKELIHOOD) : 0;
  });
  const confidence =
    Math.max(...weights) / (sum(weights) + UNRELATED_SUM_LIKELIHOOD * (1.1 - Math.max(...sumLikelihoods)));
  return holeSum > 0 && confidence >= MIN_CLEAR_CONFIDENCE ? findMode(weights) : null;
}
