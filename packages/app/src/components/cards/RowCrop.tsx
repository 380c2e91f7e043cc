import type { RowReading } from "@turncard/lib/review/cardReading";
import { getHorizontalLayout } from "@turncard/lib/review/photoGeometry";
import type { ReactNode } from "react";
import { PhotoCrop, type ReviewPhoto } from "./PhotoCrop";

interface RowCropProps {
  photo: ReviewPhoto;
  candidate: RowReading;
}

export function RowCrop({ photo, candidate: { box } }: RowCropProps): ReactNode {
  return (
    <PhotoCrop
      photo={{ ...photo, layout: getHorizontalLayout(box, photo.layout) }}
      box={box}
      shape="row"
      accessibilityLabel="The row in the photo"
    />
  );
}
