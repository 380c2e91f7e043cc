import { mapValues, range } from "es-toolkit";
import { ABSENT_DIGIT, type CellPrediction } from "../cells/cellPrediction";
import type { NineObservation } from "../decoding/observations";

type Kind = keyof CellPrediction["kind"];

const KIND_BY_MARK: Record<string, Kind> = { ".": "empty", "-": "dash", x: "cross", "^": "triangle" };
const NO_KIND = { empty: 0, written: 0, printed: 0, text: 0, dash: 0, cross: 0, triangle: 0 };
const STROKE_INDEXES = [7, 13, 17, 1, 5, 9, 15, 11, 3];

function buildDigit(character: string | undefined): number[] {
  return range(ABSENT_DIGIT + 1).map((digit) => Number(digit === Number(character ?? ABSENT_DIGIT)));
}

/**
 * Builds a certain prediction from a number such as "5", "-1" or the circled "(1)", or from a mark: "." is empty, "-" a
 * dash, "x" a cross and "^" a triangle. "4|6" is either digit with equal probability.
 */
export function buildPrediction(text: string, numberKind: Kind = "written"): CellPrediction {
  const [first = "", second = first] = text.split("|").map((option) => option.replace(/\D/g, ""));
  const minus = Number(text.startsWith("-"));
  const circle = Number(text.startsWith("("));
  const secondOnes = buildDigit(second.at(-1));
  return {
    kind: mapValues(NO_KIND, (_, kind) => Number(kind === (KIND_BY_MARK[text] ?? numberKind))),
    sign: { none: 1 - minus, minus, plus: 0 },
    enclosure: { none: 1 - circle, circle, polygon: 0 },
    hundreds: buildDigit(first.at(-3)),
    tens: buildDigit(first.at(-2)),
    ones: buildDigit(first.at(-1)).map((probability, digit) => (probability + (secondOnes[digit] ?? 0)) / 2),
    rotation: [1, 0, 0, 0],
  };
}

/** Builds a nine of par 4s from the space-separated texts of its hole cells and its sum cells. */
export function buildNine(holeTexts: string, sumTexts = "."): NineObservation {
  return {
    holes: holeTexts.split(" ").map((text, index) => ({
      prediction: buildPrediction(text),
      holeNumber: index + 1,
      par: 4,
      strokeIndex: STROKE_INDEXES[index] ?? 0,
    })),
    sums: sumTexts.split(" ").map((text) => buildPrediction(text)),
  };
}
