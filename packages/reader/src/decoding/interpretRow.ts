import type { CellReading, Notation, RowInterpretation } from "@turncard/lib/review/cardReading";
import { HOLES_PER_NINE } from "@turncard/lib/scoring/holes";
import { clamp, meanBy, range, round, sum, unzip, zipWith } from "es-toolkit";
import { applyWrittenSum, getSumLikelihoods, readWrittenSum } from "./applyWrittenSum";
import { computeSkillEvidence } from "./classifyRow";
import { type Distribution, findMode, multiplyDistributions, normalizeDistribution } from "./distribution";
import type { HoleObservation, NineObservation } from "./observations";
import { getScoreLikelihoods, getScorePrior, NO_SCORE, SKILL_PROFILES } from "./scoreModel";

export interface InterpretedRow {
  interpretation: RowInterpretation;
  /** Which of the back nine's sum cells holds the total. */
  totalIndex: number;
}

/** Calibration: the classifier saw only synthetic cells and is overconfident on real ones. */
const TEMPERATURE = 1.2;
const MIN_LIKELIHOOD = 0.002;
const MIN_BLANK_RATE = 0.02;
const MAX_BLANK_RATE = 0.95;
const MAX_ALTERNATIVE_COUNT = 3;
const MIN_ALTERNATIVE_CONFIDENCE = 0.005;
const UNSEEN_HOLE: Distribution = [1];

/** Returns each hole's distribution from its own cell, the player's skill and how much of the nine is blank. */
function decodeHoles(holes: HoleObservation[], notation: Notation, skillWeights: number[]): Distribution[] {
  const blankRate = clamp(
    meanBy(holes, ({ prediction }) => prediction.kind.empty),
    MIN_BLANK_RATE,
    MAX_BLANK_RATE,
  );
  return holes.map((hole) => {
    const weightedPriors = SKILL_PROFILES.map((profile, index) =>
      getScorePrior(profile, hole.par).map((frequency) => frequency * (skillWeights[index] ?? 0)),
    );
    const prior = unzip(weightedPriors).map((terms, strokes) =>
      strokes === NO_SCORE ? blankRate : (1 - blankRate) * sum(terms),
    );
    const likelihoods = getScoreLikelihoods(hole, notation).map((value) => value ** (1 / TEMPERATURE) + MIN_LIKELIHOOD);
    return normalizeDistribution(multiplyDistributions(prior, likelihoods));
  });
}

function getPlayedPar(distributions: Distribution[], holes: HoleObservation[]): number {
  return sum(zipWith(holes, distributions, ({ par }, distribution) => (findMode(distribution) === NO_SCORE ? 0 : par)));
}

function createCellReading(distribution: Distribution, maxConfidence: number): CellReading {
  const createOption = (strokes: number) => ({
    strokes: strokes === NO_SCORE ? null : strokes,
    confidence: round(Math.min(distribution[strokes] ?? 0, strokes === NO_SCORE ? 1 : maxConfidence), 3),
  });
  const mode = findMode(distribution);
  const alternatives = range(distribution.length)
    .filter((strokes) => strokes !== mode)
    .map(createOption)
    .filter(({ confidence }) => confidence >= MIN_ALTERNATIVE_CONFIDENCE)
    .sort((first, second) => second.confidence - first.confidence);
  return { ...createOption(mode), alternatives: alternatives.slice(0, MAX_ALTERNATIVE_COUNT) };
}

/** Reads a row in `notation`. No score is given a higher confidence than `maxConfidence`. */
export function interpretRow(nines: NineObservation[], notation: Notation, maxConfidence = 1): InterpretedRow {
  const allHoles = nines.flatMap(({ holes }) => holes);
  const skillWeights = normalizeDistribution(
    SKILL_PROFILES.map((profile) => computeSkillEvidence(allHoles, notation, profile)),
  );
  const decodedNines = nines.map(({ holes, sums: [sumPrediction] }) => {
    const distributions = decodeHoles(holes, notation, skillWeights);
    if (!sumPrediction) {
      return { distributions, writtenSum: null };
    }
    const sumLikelihoods = getSumLikelihoods(sumPrediction, notation, getPlayedPar(distributions, holes));
    return {
      distributions: applyWrittenSum(distributions, sumLikelihoods),
      writtenSum: readWrittenSum(distributions, sumLikelihoods),
    };
  });

  const allDistributions = decodedNines.flatMap(({ distributions }) => distributions);
  const playedPar = getPlayedPar(allDistributions, allHoles);
  const totals = (nines[1]?.sums.slice(1) ?? []).map((prediction) =>
    readWrittenSum(allDistributions, getSumLikelihoods(prediction, notation, playedPar)),
  );
  const totalOffset = Math.max(
    0,
    totals.findIndex((total) => total !== null),
  );

  const cells = decodedNines.flatMap(({ distributions }) =>
    range(HOLES_PER_NINE).map((position) => createCellReading(distributions[position] ?? UNSEEN_HOLE, maxConfidence)),
  );
  return {
    interpretation: {
      cells,
      writtenOut: decodedNines[0]?.writtenSum ?? null,
      writtenIn: decodedNines[1]?.writtenSum ?? null,
      writtenTotal: totals[totalOffset] ?? null,
    },
    totalIndex: 1 + totalOffset,
  };
}
