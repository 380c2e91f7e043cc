import { maxBy } from "es-toolkit";
import { getCenter, getLength, type Interval } from "../grid/grid";

export type RowContent = "empty" | "printed" | "written";

export interface RowDescription {
  content: RowContent;
  /** The row's height divided by the median height in its nine. */
  relativeHeight: number;
  /** Which of the nine's anchors the row holds, or -1. */
  anchorIndex: number;
  /** The row's extent in the grid that both nines share side by side; undefined in any other layout. */
  sharedSpan: Interval | undefined;
}

interface Alignment<Row> {
  score: number;
  pairs: [Row, Row][];
}

const CONTENT_SCORES: Record<RowContent, Record<RowContent, number>> = {
  empty: { empty: 0.5, printed: -0.3, written: 0.2 },
  printed: { empty: -0.3, printed: 1, written: -0.5 },
  written: { empty: 0.2, printed: -0.5, written: 2.5 },
};
const ANCHOR_SCORE = 1.5;
const HEIGHT_PENALTY = 1;
const GAP_PENALTY = 1;
/** A fold may displace a row by this many row heights at no cost. */
const FREE_DISPLACEMENT = 1.3;

function getDisplacementPenalty(first: Interval | undefined, second: Interval | undefined): number {
  if (!first || !second) {
    return 0;
  }
  const displacement = Math.abs(getCenter(first) - getCenter(second)) / Math.min(getLength(first), getLength(second));
  return Math.max(0, displacement - FREE_DISPLACEMENT);
}

function scorePair(first: RowDescription, second: RowDescription): number {
  const shareAnchor = first.anchorIndex >= 0 && first.anchorIndex === second.anchorIndex;
  const heightDifference = Math.abs(Math.log(first.relativeHeight / second.relativeHeight));
  return (
    CONTENT_SCORES[first.content][second.content] +
    (shareAnchor ? ANCHOR_SCORE : 0) -
    HEIGHT_PENALTY * heightDifference -
    getDisplacementPenalty(first.sharedSpan, second.sharedSpan)
  );
}

/**
 * Pairs the rows of the front nine with their continuations in the back nine by Smith-Waterman alignment. Positions
 * alone do not suffice, because a fold displaces them and the two tables may lie one above the other.
 */
export function alignRows<Row extends RowDescription>(frontRows: Row[], backRows: Row[]): [Row, Row][] {
  const emptyAlignment: Alignment<Row> = { score: 0, pairs: [] };
  const selectBest = (alignments: Alignment<Row>[]) => maxBy(alignments, ({ score }) => score) ?? emptyAlignment;
  const addGap = ({ score, pairs } = emptyAlignment) => ({ score: score - GAP_PENALTY, pairs });
  let best = emptyAlignment;
  let previous: Alignment<Row>[] = [];
  for (const frontRow of frontRows) {
    const current: Alignment<Row>[] = [];
    for (const [index, backRow] of backRows.entries()) {
      const { score, pairs } = previous[index - 1] ?? emptyAlignment;
      const extended: Alignment<Row> = {
        score: score + scorePair(frontRow, backRow),
        pairs: [...pairs, [frontRow, backRow]],
      };
      current.push(selectBest([emptyAlignment, extended, addGap(previous[index]), addGap(current[index - 1])]));
    }
    best = selectBest([best, ...current]);
    previous = current;
  }
  return best.pairs;
}
