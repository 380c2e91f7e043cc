import type { RowReading } from "@turncard/lib/review/cardReading";
import { getRowCrop } from "@turncard/lib/review/photoCrops";
import type { ReactNode } from "react";
import { PhotoCrop, type ReviewPhoto } from "./PhotoCrop";

interface RowCropProps {
  photo: ReviewPhoto;
  candidate: RowReading;
}

export function RowCrop({ photo, candidate }: RowCropProps): ReactNode {
  return (
    <PhotoCrop photo={photo} crop={getRowCrop(candidate, photo.layout)} accessibilityLabel="The row in the photo" />
  );
}
