import { mean, memoize, unzip } from "es-toolkit";
import type { Quad } from "../grid/grid";
import type { GrayImage } from "../image/grayImage";
import { type CellPrediction, parseLogits } from "./cellPrediction";
import { type CropFraming, cropCell, measureCellContrast, STANDARD_FRAMING } from "./cropCell";
import type { CellModel } from "./loadCellModel";

export interface CellClassifier {
  /** A fast test that lets callers skip empty cells. */
  measureContrast(quad: Quad): number;
  /** Runs the model once per distinct cell. */
  classifyCells(quads: Quad[]): Promise<CellPrediction[]>;
  /** Also averages several framings of each doubtful cell, which is slower and more accurate. */
  classifyCellsWithAugmentation(quads: Quad[]): Promise<CellPrediction[]>;
}

const AUGMENTED_FRAMINGS: CropFraming[] = [
  { margin: 0.12, offsetX: 0, offsetY: 0 },
  { margin: 0.22, offsetX: 0.05, offsetY: 0.05 },
  { margin: 0.22, offsetX: -0.05, offsetY: -0.05 },
];
const CERTAIN_PROBABILITY = 0.97;

function isCertain({ kind, tens, ones }: CellPrediction): boolean {
  return (
    Math.max(kind.empty + kind.text, (kind.written + kind.printed) * Math.max(...tens) * Math.max(...ones)) >
    CERTAIN_PROBABILITY
  );
}

export function createCellClassifier(model: CellModel, photo: GrayImage): CellClassifier {
  const computeLogits = (quad: Quad, framings: CropFraming[]) =>
    model(framings.map((framing) => cropCell(photo, quad, framing)));
  const computeStandardLogits = memoize((quad: Quad) => computeLogits(quad, [STANDARD_FRAMING]), {
    getCacheKey: (quad) => JSON.stringify(quad),
  });

  async function classifyEach(quads: Quad[], extraFramings: CropFraming[]): Promise<CellPrediction[]> {
    const predictions: CellPrediction[] = [];
    for (const quad of quads) {
      const logits = await computeStandardLogits(quad);
      const extraLogits = isCertain(parseLogits(logits.flat())) ? [] : await computeLogits(quad, extraFramings);
      predictions.push(parseLogits(unzip([...logits, ...extraLogits]).map(mean)));
    }
    return predictions;
  }

  return {
    measureContrast: (quad) => measureCellContrast(photo, quad),
    classifyCells: (quads) => classifyEach(quads, []),
    classifyCellsWithAugmentation: (quads) => classifyEach(quads, AUGMENTED_FRAMINGS),
  };
}
