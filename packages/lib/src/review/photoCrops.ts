import { compact, meanBy } from "es-toolkit";
import type { CardReading, PhotoBox, RowReading } from "./cardReading";

// Handwriting often crosses the grid's lines, so a crop is larger than its cells.
const CELL_CROP_SCALE = 1.5;
const ROW_CROP_SCALE = 1.15;

export type PhotoLayout = Pick<CardReading, "photoWidth" | "photoHeight" | "rotationDegrees">;

/** In pixels of the photo. */
interface CenteredBox {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
}

/** What is visible through a `width` × `height` window when the photo is rotated clockwise about the window's centre. */
export interface Crop extends CenteredBox {
  rotationDegrees: number;
  /** The size of the cell to mark at the centre. */
  outline?: { width: number; height: number };
}

function toCenteredBox({ x, y, width, height }: PhotoBox, { photoWidth, photoHeight }: PhotoLayout): CenteredBox {
  return {
    centerX: (x + width / 2) * photoWidth,
    centerY: (y + height / 2) * photoHeight,
    width: width * photoWidth,
    height: height * photoHeight,
  };
}

function containsCenter(outer: CenteredBox, { centerX, centerY }: CenteredBox): boolean {
  return Math.abs(centerX - outer.centerX) <= outer.width / 2 && Math.abs(centerY - outer.centerY) <= outer.height / 2;
}

function getUprightCrop(box: PhotoBox, layout: PhotoLayout): Crop {
  const { width, height, ...center } = toCenteredBox(box, layout);
  const { rotationDegrees } = layout;
  const size = rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
  return { ...center, ...size, rotationDegrees };
}

/** Returns the whole photo, upright. */
export function getPhotoCrop(layout: PhotoLayout): Crop {
  return getUprightCrop({ x: 0, y: 0, width: 1, height: 1 }, layout);
}

/** Returns an upright square around one cell. */
export function getCellCrop(box: PhotoBox, layout: PhotoLayout): Crop {
  const { width, height, ...crop } = getUprightCrop(box, layout);
  const side = Math.max(width, height) * CELL_CROP_SCALE;
  return { ...crop, width: side, height: side, outline: { width, height } };
}

/**
 * Returns a strip along a player's name and first nine, levelled so that the holes run from left to right.
 * The row's own box would also show its neighbours' names whenever the card is tilted.
 */
export function getRowCrop({ box, cellBoxes }: Pick<RowReading, "box" | "cellBoxes">, layout: PhotoLayout): Crop {
  const row = toCenteredBox(box, layout);
  const cells = compact(cellBoxes)
    .map((cellBox) => toCenteredBox(cellBox, layout))
    .filter((cell) => containsCenter(row, cell));
  const [firstCell] = cells;
  const lastCell = cells[cells.length - 1];
  if (!firstCell || !lastCell) return { ...row, rotationDegrees: 0 };

  const deltaX = lastCell.centerX - firstCell.centerX;
  const deltaY = lastCell.centerY - firstCell.centerY;
  const thickness = meanBy(cells, (cell) => (Math.abs(deltaX) >= Math.abs(deltaY) ? cell.height : cell.width));
  return {
    ...row,
    width: Math.max(row.width, row.height),
    height: thickness * ROW_CROP_SCALE,
    rotationDegrees: (-Math.atan2(deltaY, deltaX) * 180) / Math.PI,
  };
}
