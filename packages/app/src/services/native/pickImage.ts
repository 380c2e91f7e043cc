import { RequestError } from "@turncard/lib/errors/RequestError";
import { LIMITS } from "@turncard/lib/limits";
import { MAX_IMAGE_SIDE_BY_KIND, type MediaKey } from "@turncard/lib/schema/media";
import { ImageManipulator, SaveFormat, type SaveOptions } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import type { ImageSource } from "@/services/cardServices";

const SAVE_OPTIONS_BY_KIND: Record<MediaKey["kind"], SaveOptions> = {
  card: { format: SaveFormat.JPEG, compress: 0.85 },
  logo: { format: SaveFormat.PNG },
};

async function resizeImage({ uri, width, height }: ImagePickerAsset, kind: MediaKey["kind"]): Promise<string> {
  const maxSide = MAX_IMAGE_SIDE_BY_KIND[kind];
  const context = ImageManipulator.manipulate(uri);
  try {
    if (Math.max(width, height) > maxSide) context.resize(width > height ? { width: maxSide } : { height: maxSide });
    const image = await context.renderAsync();
    const savedImage = await image.saveAsync(SAVE_OPTIONS_BY_KIND[kind]);
    image.release();
    return savedImage.uri;
  } catch (error) {
    throw new RequestError("photoCorrupt", `resizing the image at ${uri} failed`, { cause: error });
  } finally {
    context.release();
  }
}

async function importResult({ assets }: ImagePickerResult, kind: MediaKey["kind"]): Promise<string | null> {
  const asset = assets?.[0];
  if (!asset) return null;
  const pixelCount = asset.width * asset.height;
  if (pixelCount > LIMITS.uploadPixels) {
    throw new RequestError("photoTooLarge", `image has ${pixelCount} pixels, limit ${LIMITS.uploadPixels}`);
  }
  return resizeImage(asset, kind);
}

/** Implements `ImagePicker.pickImage`. The gallery is the system's picker, which needs no permission. */
export async function pickImage(source: ImageSource, kind: MediaKey["kind"]): Promise<string | null> {
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
    throw new RequestError("cameraDenied", "camera permission is not granted");
  }
  const launchPicker = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  return importResult(await launchPicker({ mediaTypes: "images" }), kind);
}

/** Implements `ImagePicker.recoverImage`. */
export async function recoverImage(kind: MediaKey["kind"]): Promise<string | null> {
  const result = await getPendingResultAsync();
  if (!result) return null;
  if ("code" in result) throw new RequestError("photoCorrupt", `pending result is ${result.code}: ${result.message}`);
  return importResult(result, kind);
}
