import { mean, memoize, unzip, zip } from "es-toolkit";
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
  getClassifiedCellCount(): number;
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
  const logitsByKey = new Map<string, number[]>();
  const getKey = ([topLeft, , bottomRight]: Quad) =>
    [topLeft.x, topLeft.y, bottomRight.x, bottomRight.y].map(Math.round).join();
  const getLogits = (quad: Quad) => logitsByKey.get(getKey(quad)) ?? [];

  async function classifyCells(quads: Quad[]): Promise<CellPrediction[]> {
    const newQuads = quads.filter((quad) => !logitsByKey.has(getKey(quad)));
    const newLogits = await model(newQuads.map((quad) => cropCell(photo, quad, STANDARD_FRAMING)));
    for (const [quad, logits] of zip(newQuads, newLogits)) {
      logitsByKey.set(getKey(quad), logits);
    }
    return quads.map((quad) => parseLogits(getLogits(quad)));
  }

  async function classifyCellsWithAugmentation(quads: Quad[]): Promise<CellPrediction[]> {
    const predictions: CellPrediction[] = [];
    for (const [quad, prediction] of zip(quads, await classifyCells(quads))) {
      const framings = isCertain(prediction) ? [] : AUGMENTED_FRAMINGS;
      const augmentedLogits = await model(framings.map((framing) => cropCell(photo, quad, framing)));
      predictions.push(parseLogits(unzip([getLogits(quad), ...augmentedLogits]).map(mean)));
    }
    return predictions;
  }

  const measureContrast = memoize((quad: Quad) => measureCellContrast(photo, quad), { getCacheKey: getKey });
  return {
    measureContrast,
    classifyCells,
    classifyCellsWithAugmentation,
    getClassifiedCellCount: () => logitsByKey.size,
  };
}
