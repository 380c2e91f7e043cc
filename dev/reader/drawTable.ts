import { drawHandwriting } from "./drawHandwriting";

export interface TableRow {
  /** The row's label, then one text per column. */
  texts: string[];
  isHandwritten?: boolean;
  fill?: string;
  color?: string;
}

export interface Table {
  x: number;
  y: number;
  rows: TableRow[];
  /** Draws each row as a column, so that holes run down the card. */
  isVertical?: boolean;
}

const LABEL_WIDTH = 170;
const CELL_WIDTH = 66;
const CELL_HEIGHT = 60;
const VERTICAL_CELL_WIDTH = 112;

function getCellBox({ x, y, isVertical }: Table, rowIndex: number, columnIndex: number) {
  if (isVertical) {
    return { left: x + rowIndex * VERTICAL_CELL_WIDTH, top: y + columnIndex * CELL_HEIGHT, width: VERTICAL_CELL_WIDTH };
  }
  const top = y + rowIndex * CELL_HEIGHT;
  if (columnIndex === 0) {
    return { left: x, top, width: LABEL_WIDTH };
  }
  return { left: x + LABEL_WIDTH + (columnIndex - 1) * CELL_WIDTH, top, width: CELL_WIDTH };
}

/** Returns SVG for a scorecard's table. */
export function drawTable(table: Table): string {
  const cells = table.rows.flatMap((row, rowIndex) =>
    row.texts.map((text, columnIndex) => ({ ...row, ...getCellBox(table, rowIndex, columnIndex), text })),
  );
  const boxes = cells.map(
    ({ left, top, width, fill = "none" }) =>
      `<rect x="${left}" y="${top}" width="${width}" height="${CELL_HEIGHT}" fill="${fill}" stroke="#56645c" stroke-width="1.5"/>`,
  );
  const texts = cells.map(({ left, top, width, text, isHandwritten, color = "#1d2621" }) =>
    isHandwritten
      ? drawHandwriting(text, left + width / 2, top + CELL_HEIGHT / 2, 0.58 * CELL_HEIGHT)
      : `<text x="${left + width / 2}" y="${top + 38}" fill="${color}" font-family="Liberation Sans, Arial, sans-serif"
          font-size="23" font-weight="bold" text-anchor="middle">${text}</text>`,
  );
  return [...boxes, ...texts].join("");
}
