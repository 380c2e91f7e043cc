/** An index averages the lowest differentials, so without a margin its line would lie on the axis. */
const BOTTOM_MARGIN = 2;

export interface TrendScale {
  /** The bottom, middle and top values of the axis. All are integers. */
  ticks: number[];
  /** Returns the position of `value` on the axis, from 0 at the bottom to 1 at the top. */
  getFraction(value: number): number;
}

/** Returns a value axis that contains `values`, of which there is at least one. */
export function createTrendScale(values: readonly number[]): TrendScale {
  const minimum = Math.floor(Math.min(...values)) - BOTTOM_MARGIN;
  const tickStep = Math.ceil((Math.max(...values) - minimum) / 2);
  return {
    ticks: [minimum, minimum + tickStep, minimum + 2 * tickStep],
    getFraction: (value) => (value - minimum) / (2 * tickStep),
  };
}
