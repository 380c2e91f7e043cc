import { LIMITS } from "@turncard/lib/limits";
import sharp from "sharp";
import { CardReadError } from "../cardReadError";
import type { GrayImage } from "./grayImage";

const WORKING_SIZE = 2000;

export interface DecodedPhoto {
  /** Scaled so that its longer side is `WORKING_SIZE`. */
  image: GrayImage;
  originalWidth: number;
  originalHeight: number;
}

function throwCorruptError(cause: unknown): never {
  throw new CardReadError("corrupt", "photo is not a decodable image", { cause });
}

async function readDisplayedSize(photo: Buffer): Promise<{ width: number; height: number }> {
  const metadata = await sharp(photo, { limitInputPixels: false }).metadata();
  return metadata.autoOrient;
}

export async function decodePhoto(photo: Buffer): Promise<DecodedPhoto> {
  if (photo.byteLength > LIMITS.uploadBytes) {
    throw new CardReadError(
      "too-large",
      `photo must be at most ${LIMITS.uploadBytes} bytes, received ${photo.byteLength}`,
    );
  }
  const { width, height } = await readDisplayedSize(photo).catch(throwCorruptError);
  if (width * height > LIMITS.uploadPixels) {
    throw new CardReadError(
      "too-large",
      `photo must be at most ${LIMITS.uploadPixels} pixels, received ${width}x${height}`,
    );
  }
  const { data, info } = await sharp(photo, { failOn: "error" })
    .autoOrient()
    .resize(WORKING_SIZE, WORKING_SIZE, { fit: "inside" })
    .flatten({ background: "white" })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwCorruptError);
  return {
    image: { pixels: new Float32Array(data), width: info.width, height: info.height },
    originalWidth: width,
    originalHeight: height,
  };
}
