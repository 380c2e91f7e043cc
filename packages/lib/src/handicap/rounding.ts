/** Divides two integers and rounds halves up. `denominator` must be positive. */
export function divideAndRound(numerator: number, denominator: number): number {
  return Math.floor((2 * numerator + denominator) / (2 * denominator));
}

/** Converts a value with one decimal to an integer, so that later arithmetic is exact. */
export function toTenths(value: number): number {
  return Math.round(value * 10);
}
