import { sum } from "es-toolkit";

/** The probabilities that the classifier gives one cell. The order of the logits is set in `training/labels.py`. */
export interface CellPrediction {
  kind: Record<"empty" | "written" | "printed" | "text" | "dash" | "cross" | "triangle", number>;
  sign: Record<"none" | "minus" | "plus", number>;
  enclosure: Record<"none" | "circle" | "polygon", number>;
  /** Indexed by digit; index 10 means that the number has no such digit. */
  hundreds: number[];
  tens: number[];
  ones: number[];
  /** Indexed by the clockwise quarter turns by which printed digits appear rotated. */
  rotation: number[];
}

export const LOGIT_COUNT = 50;
export const ABSENT_DIGIT = 10;

function computeSoftmax(logits: number[]): number[] {
  const maximum = Math.max(...logits);
  const weights = logits.map((logit) => Math.exp(logit - maximum));
  const total = sum(weights);
  return weights.map((weight) => weight / total);
}

export function parseLogits(logits: number[]): CellPrediction {
  const parseHead = (start: number, end: number) => computeSoftmax(logits.slice(start, end));
  const [empty = 0, written = 0, printed = 0, text = 0, dash = 0, cross = 0, triangle = 0] = parseHead(0, 7);
  const [unsigned = 0, minus = 0, plus = 0] = parseHead(7, 10);
  const [unenclosed = 0, circle = 0, polygon = 0] = parseHead(10, 13);
  return {
    kind: { empty, written, printed, text, dash, cross, triangle },
    sign: { none: unsigned, minus, plus },
    enclosure: { none: unenclosed, circle, polygon },
    hundreds: parseHead(13, 24),
    tens: parseHead(24, 35),
    ones: parseHead(35, 46),
    rotation: parseHead(46, LOGIT_COUNT),
  };
}

/** Returns the probability that the cell's digits spell `value`, given that it holds a number. */
export function getValueProbability({ hundreds, tens, ones }: CellPrediction, value: number): number {
  const hundredsDigit = value >= 100 ? Math.floor(value / 100) : ABSENT_DIGIT;
  const tensDigit = value >= 10 ? Math.floor(value / 10) % 10 : ABSENT_DIGIT;
  return (hundreds[hundredsDigit] ?? 0) * (tens[tensDigit] ?? 0) * (ones[value % 10] ?? 0);
}

/** Returns the number that the cell's likeliest digits spell. */
export function getLikeliestValue({ hundreds, tens, ones }: CellPrediction): number {
  const digits = [hundreds, tens, ones].map((probabilities) => probabilities.indexOf(Math.max(...probabilities)));
  return Number(digits.filter((digit) => digit !== ABSENT_DIGIT).join(""));
}

/** Neat handwriting passes for print and blurred print for handwriting, so both kinds count. */
export function getNumberProbability({ kind }: CellPrediction): number {
  return kind.written + kind.printed;
}
