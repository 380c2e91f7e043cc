import { sum } from "es-toolkit";

/** Weights indexed by a number of strokes. */
export type Distribution = number[];

export function normalizeDistribution(weights: Distribution): Distribution {
  const total = sum(weights);
  return weights.map((weight) => weight / total);
}

export function multiplyDistributions(first: Distribution, second: Distribution): Distribution {
  return first.map((weight, index) => weight * (second[index] ?? 0));
}

/** Returns the distribution of the sum of two independent values. */
export function convolveDistributions(first: Distribution, second: Distribution): Distribution {
  const result = new Array<number>(first.length + second.length - 1).fill(0);
  for (let firstIndex = 0; firstIndex < first.length; firstIndex++) {
    for (let secondIndex = 0; secondIndex < second.length; secondIndex++) {
      const weight = (first[firstIndex] ?? 0) * (second[secondIndex] ?? 0);
      result[firstIndex + secondIndex] = (result[firstIndex + secondIndex] ?? 0) + weight;
    }
  }
  return result;
}

export function findMode(distribution: Distribution): number {
  return distribution.indexOf(Math.max(...distribution));
}
