import type { CardReading, PhotoBox } from "./cardReading";

export type PhotoLayout = Pick<CardReading, "photoWidth" | "photoHeight" | "rotationDegrees">;

export interface PixelBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Returns `box` in pixels, after rotating the photo clockwise about its top left corner. Coordinates can be negative. */
export function getUprightBox(box: PhotoBox, { photoWidth, photoHeight, rotationDegrees }: PhotoLayout): PixelBox {
  const x = box.x * photoWidth;
  const y = box.y * photoHeight;
  const width = box.width * photoWidth;
  const height = box.height * photoHeight;
  switch (rotationDegrees) {
    case 0:
      return { x, y, width, height };
    case 90:
      return { x: -y - height, y: x, width: height, height: width };
    case 180:
      return { x: -x - width, y: -y - height, width, height };
    case 270:
      return { x: y, y: -x - width, width: height, height: width };
  }
}

const ROTATION_AFTER_LEFT_TURN = { 0: 270, 90: 0, 180: 90, 270: 180 } as const;

/** Returns a layout in which `box` is horizontal. A player's column is turned so that its top is on the left. */
export function getHorizontalLayout(box: PhotoBox, layout: PhotoLayout): PhotoLayout {
  const { width, height } = getUprightBox(box, layout);
  return width >= height ? layout : { ...layout, rotationDegrees: ROTATION_AFTER_LEFT_TURN[layout.rotationDegrees] };
}
