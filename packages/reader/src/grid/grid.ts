import type { Point, Projection } from "../image/grayImage";

export interface Interval {
  start: number;
  end: number;
}

/** The corners of an upright cell in the photo: top left, top right, bottom right, bottom left. */
export type Quad = readonly [Point, Point, Point, Point];

/** A coordinate system in which the card's lines are straight. */
export interface Plane {
  project: Projection;
  /** True when x runs down the upright card and y runs across it. */
  isTransposed: boolean;
}

export interface Grid extends Plane {
  columns: Interval[];
  rows: Interval[];
}

export function getCenter({ start, end }: Interval): number {
  return (start + end) / 2;
}

export function getLength({ start, end }: Interval): number {
  return end - start;
}

export function containsPosition({ start, end }: Interval, position: number): boolean {
  return start <= position && position < end;
}

/** Returns the intervals between consecutive `edges`. */
export function createIntervals(edges: readonly number[]): Interval[] {
  return edges.slice(1).map((end, index) => ({ start: edges[index] ?? end, end }));
}

export function getCellQuad({ project, isTransposed }: Plane, column: Interval, row: Interval): Quad {
  const topLeft = project(column.start, row.start);
  const alongX = project(column.end, row.start);
  const bottomRight = project(column.end, row.end);
  const alongY = project(column.start, row.end);
  return isTransposed ? [topLeft, alongY, bottomRight, alongX] : [topLeft, alongX, bottomRight, alongY];
}

/** Returns the quad whose crop shows the cell rotated clockwise by `quarterTurnCount` right angles. */
export function rotateQuad(quad: Quad, quarterTurnCount: number): Quad {
  const [topLeft, topRight, bottomRight, bottomLeft] = quad;
  return quarterTurnCount === 0 ? quad : rotateQuad([bottomLeft, topLeft, topRight, bottomRight], quarterTurnCount - 1);
}

export function transposeGrid({ project, isTransposed, columns, rows }: Grid): Grid {
  return { project: (x, y) => project(y, x), isTransposed: !isTransposed, columns: rows, rows: columns };
}

/** Returns `grid` as it appears after the photo is rotated clockwise by `quarterTurnCount` right angles. */
export function rotateGrid(grid: Grid, quarterTurnCount: number): Grid {
  if (quarterTurnCount === 0) {
    return grid;
  }
  const rotated: Grid = {
    ...grid,
    project: (x, y) => grid.project(y, -x),
    columns: grid.rows.map(({ start, end }) => ({ start: -end, end: -start })).reverse(),
    rows: grid.columns,
  };
  return rotateGrid(rotated, quarterTurnCount - 1);
}
