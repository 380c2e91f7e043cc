import type { Notation } from "@turncard/lib/review/cardReading";
import { meanBy, range, sum, sumBy } from "es-toolkit";
import { getValueProbability } from "../cells/cellPrediction";
import { findMode, multiplyDistributions } from "./distribution";
import type { HoleObservation, NineObservation } from "./observations";
import { getScoreLikelihoods, getScorePrior, getWrittenValueProbability, SKILL_PROFILES } from "./scoreModel";

export interface RowClassification {
  notation: Notation;
  /** The probability of `notation`, given that the row holds scores. */
  notationProbability: number;
  /** The probability that the row holds scores and not putts, points or other notes. */
  scoreRowProbability: number;
  legibleCellCount: number;
}

/** The likelihood of one hole's cell under a hypothesis about its row. */
type RowHypothesis = (hole: HoleObservation, previousHole: HoleObservation | undefined) => number;

/** The cells of a row share a writer and a purpose, so each counts as less than one independent observation. */
const CELL_EVIDENCE_WEIGHT = 0.5;
const MISREAD_LIKELIHOOD = 0.004;
const STRUCK_OUT_FREQUENCY = 0.03;
const GROSS_SUM_EVIDENCE = 10;
const MIN_SUM_TO_PAR_RATIO = 0.85;

/** Indexed by the written value. */
const PUTT_FREQUENCIES = [0.02, 0.27, 0.56, 0.14, 0.01];
const POINT_FREQUENCIES = [0.17, 0.25, 0.33, 0.19, 0.05, 0.01];
/** Indexed by the written value on a par 3; each further stroke of par adds one. */
const SHOTS_TO_GREEN_FREQUENCIES = [0.02, 0.38, 0.4, 0.14, 0.05, 0.01];

function matchFrequencies({ prediction }: HoleObservation, frequencies: number[], firstValue = 0): number {
  return sum(
    frequencies.map((frequency, index) => frequency * getWrittenValueProbability(prediction, firstValue + index)),
  );
}

/** The standing of a match changes by at most one a hole. A level match is rarely written as 0. */
function matchRunningTally({ prediction }: HoleObservation, previousHole: HoleObservation | undefined): number {
  return sumBy(range(10), (value) => {
    const previousProbability = previousHole
      ? getWrittenValueProbability(previousHole.prediction, value)
      : Number(value === 0);
    const nextValues = [value - 1, value, value + 1].filter((nextValue) => nextValue > 0);
    return (
      (previousProbability * sumBy(nextValues, (nextValue) => getWrittenValueProbability(prediction, nextValue))) / 3
    );
  });
}

const OTHER_ROWS: { prior: number; hypothesis: RowHypothesis }[] = [
  { prior: 0.1, hypothesis: (hole) => matchFrequencies(hole, PUTT_FREQUENCIES) },
  { prior: 0.02, hypothesis: (hole) => matchFrequencies(hole, POINT_FREQUENCIES) + 0.1 * hole.prediction.kind.dash },
  { prior: 0.03, hypothesis: (hole) => matchFrequencies(hole, SHOTS_TO_GREEN_FREQUENCIES, hole.par - 3) },
  { prior: 0.03, hypothesis: matchRunningTally },
  // Printed rows whose typeface passes for handwriting.
  { prior: 0.03, hypothesis: ({ prediction, par }) => getWrittenValueProbability(prediction, par) },
  { prior: 0.01, hypothesis: ({ prediction, holeNumber }) => getWrittenValueProbability(prediction, holeNumber) },
  // Ticks, crosses, words and signed numbers.
  {
    prior: 0.1,
    hypothesis: ({ prediction: { kind, sign } }) =>
      0.3 * (kind.text + kind.cross + kind.dash + kind.printed) + kind.written * (0.03 + 0.15 * (1 - sign.none)),
  },
];
const NOTATION_PRIORS: Record<Notation, number> = { strokes: 0.5, toPar: 0.2 };

function computeEvidence(holes: HoleObservation[], hypothesis: RowHypothesis): number {
  const logLikelihoods = holes.map((hole, index) => {
    const { empty, dash, cross } = hole.prediction.kind;
    return Math.log(
      hypothesis(hole, holes[index - 1]) + empty + STRUCK_OUT_FREQUENCY * (dash + cross) + MISREAD_LIKELIHOOD,
    );
  });
  return Math.exp(CELL_EVIDENCE_WEIGHT * sum(logLikelihoods));
}

/** Returns the likelihood that a player with `skillProfile` wrote `holes` in `notation`. */
export function computeSkillEvidence(holes: HoleObservation[], notation: Notation, skillProfile: number[]): number {
  return computeEvidence(holes, (hole) =>
    sum(multiplyDistributions(getScorePrior(skillProfile, hole.par), getScoreLikelihoods(hole, notation))),
  );
}

/** Putts and points are never summed to gross strokes, so such a sum marks a row of scores and its notation. */
function computeGrossSumEvidence({ holes, sums: [sumPrediction] }: NineObservation, notation: Notation): number {
  const grossSum = sumBy(holes, (hole) => findMode(getScoreLikelihoods(hole, notation)));
  if (!sumPrediction || grossSum < MIN_SUM_TO_PAR_RATIO * sumBy(holes, ({ par }) => par)) {
    return 1;
  }
  return 1 + GROSS_SUM_EVIDENCE * sumPrediction.kind.written * getValueProbability(sumPrediction, grossSum);
}

function getLegibility({ prediction: { kind, ones } }: HoleObservation): number {
  return (kind.written + kind.printed / 2) * Math.max(...ones);
}

/** Decides from the written values alone what a row records. */
export function classifyRow(nines: NineObservation[]): RowClassification {
  const holes = nines.flatMap((nine) => nine.holes);
  function getNotationWeight(notation: Notation): number {
    const holeEvidence = meanBy(SKILL_PROFILES, (profile) => computeSkillEvidence(holes, notation, profile));
    const sumEvidence = nines.reduce((product, nine) => product * computeGrossSumEvidence(nine, notation), 1);
    return NOTATION_PRIORS[notation] * holeEvidence * sumEvidence;
  }
  const strokesWeight = getNotationWeight("strokes");
  const toParWeight = getNotationWeight("toPar");
  const otherWeight = sumBy(OTHER_ROWS, ({ prior, hypothesis }) => prior * computeEvidence(holes, hypothesis));
  return {
    notation: strokesWeight >= toParWeight ? "strokes" : "toPar",
    notationProbability: Math.max(strokesWeight, toParWeight) / (strokesWeight + toParWeight),
    scoreRowProbability: (strokesWeight + toParWeight) / (strokesWeight + toParWeight + otherWeight),
    legibleCellCount: sumBy(holes, getLegibility),
  };
}
