import type { Outing } from "@turncard/lib/schema/outing";
import { writeScores } from "../fixtures/scores";
import { SAMPLE_STROKES_BY_NAME } from "../reader/sampleCard";

/** Gives foursome 1 the sample card's front nine with two typing errors, which a scan of that card corrects. */
export function seedSampleCardScores(outing: Outing): Promise<void> {
  const { Maya, Sam, Cal, Jo } = SAMPLE_STROKES_BY_NAME;
  const addStroke = (scores: number[], hole: number): number[] =>
    scores.map((strokes, holeIndex) => (holeIndex === hole - 1 ? strokes + 1 : strokes));
  return writeScores(outing, {
    "Maya Ortiz": Maya,
    "Sam Whitlock": addStroke(Sam, 2),
    "Cal Foster": addStroke(Cal, 5),
    "Jo Lindqvist": Jo,
  });
}
