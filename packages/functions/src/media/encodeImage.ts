import { RequestError } from "@turncard/lib/errors/RequestError";
import { LIMITS } from "@turncard/lib/limits";
import { MAX_IMAGE_SIDE_BY_KIND, type MediaKey } from "@turncard/lib/schema/media";
import { addLogoBackdrop } from "../sponsors/addLogoBackdrop";

/** Leaves room for the other fields in a Firestore document of 1 MiB. */
const MAX_STORED_BYTES = 900_000;

interface Encoding {
  format: "jpeg" | "png";
  maxSide: number;
  quality?: number;
}

/** In order of preference. The last of each kind fits `MAX_STORED_BYTES` even for random noise. */
const ENCODINGS_BY_KIND: Record<MediaKey["kind"], Encoding[]> = {
  card: [
    { format: "jpeg", maxSide: MAX_IMAGE_SIDE_BY_KIND.card, quality: 85 },
    { format: "jpeg", maxSide: MAX_IMAGE_SIDE_BY_KIND.card, quality: 70 },
    { format: "jpeg", maxSide: 1800, quality: 65 },
    { format: "jpeg", maxSide: 1200, quality: 50 },
  ],
  logo: [
    { format: "png", maxSide: MAX_IMAGE_SIDE_BY_KIND.logo },
    { format: "png", maxSide: 440 },
  ],
};

function throwCorruptPhoto(cause: unknown): never {
  throw new RequestError("photoCorrupt", "upload is not a decodable JPEG, PNG or WebP image", { cause });
}

/** Returns `upload` upright, without metadata and under `MAX_STORED_BYTES`: a card as JPEG, a logo as PNG. */
export async function encodeImage(upload: Buffer, kind: MediaKey["kind"]): Promise<Buffer> {
  if (upload.length > LIMITS.uploadBytes) {
    throw new RequestError("photoTooLarge", `upload has ${upload.length} bytes, limit ${LIMITS.uploadBytes}`);
  }
  if (upload.length === 0) throwCorruptPhoto("upload is empty");
  // Imported lazily, so that the other functions in the bundle start without the native module.
  const { default: sharp } = await import("sharp");
  const metadata = await sharp(upload, { limitInputPixels: false }).metadata().catch(throwCorruptPhoto);
  if (!["jpeg", "png", "webp"].includes(metadata.format)) throwCorruptPhoto(`format is ${metadata.format}`);
  const pixelCount = metadata.width * metadata.height;
  if (pixelCount > LIMITS.uploadPixels) {
    throw new RequestError("photoTooLarge", `upload has ${pixelCount} pixels, limit ${LIMITS.uploadPixels}`);
  }

  const image = kind === "logo" ? await addLogoBackdrop(upload).catch(throwCorruptPhoto) : upload;
  for (const { format, maxSide, quality } of ENCODINGS_BY_KIND[kind]) {
    const bytes = await sharp(image, { autoOrient: true })
      .resize(maxSide, maxSide, { fit: "inside", withoutEnlargement: true })
      .toFormat(format, { quality })
      .toBuffer()
      .catch(throwCorruptPhoto);
    if (bytes.length <= MAX_STORED_BYTES) return bytes;
  }
  throw new RequestError("photoTooLarge", `no encoding of the ${kind} fits in ${MAX_STORED_BYTES} bytes`);
}
