export interface Position {
  /** 1-based. Tied values share a rank and the next rank skips. */
  rank: number;
  /** "1" or "T3". */
  label: string;
}

/** Returns the position of each distinct value in `values`, where the lowest value ranks first. */
export function getPositionByValue(values: readonly number[]): Map<number, Position> {
  const countByValue = new Map<number, number>();
  for (const value of values) countByValue.set(value, (countByValue.get(value) ?? 0) + 1);

  const positionByValue = new Map<number, Position>();
  let rank = 1;
  for (const [value, count] of [...countByValue].sort((first, second) => first[0] - second[0])) {
    positionByValue.set(value, { rank, label: count > 1 ? `T${rank}` : String(rank) });
    rank += count;
  }
  return positionByValue;
}
