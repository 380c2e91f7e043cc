import { LIGHT_COLORS } from "@turncard/lib/design/tokens";
import { MAX_IMAGE_SIDE_BY_KIND } from "@turncard/lib/schema/media";

// Channel values, from 0 to 255.
const MIN_OPAQUE_ALPHA = 128;
const MIN_LIGHT_GREY = 215;
const MAX_DARK_GREY = 70;

const MIN_LIGHT_EDGE_FRACTION = 0.25;
/** A fraction of the geometric mean of the logo's sides. */
const PADDING_FRACTION = 0.14;

/**
 * Returns whether light pixels, which vanish on white, form much of the logo's outline and outnumber the dark pixels,
 * which would vanish on the backdrop. `greys` and `alphas` have one value for each pixel.
 */
function isLightOnTransparent(greys: Buffer, alphas: Buffer): boolean {
  const isOpaque = (index: number): boolean => (alphas[index] ?? 255) >= MIN_OPAQUE_ALPHA;
  const isLight = (grey: number): boolean => grey >= MIN_LIGHT_GREY;
  const opaqueGreys = greys.filter((_, index) => isOpaque(index));
  const edgeGreys = greys.filter((_, index) => isOpaque(index) && !isOpaque(index - 1));
  return (
    edgeGreys.filter(isLight).length > edgeGreys.length * MIN_LIGHT_EDGE_FRACTION &&
    opaqueGreys.filter(isLight).length > opaqueGreys.filter((grey) => grey <= MAX_DARK_GREY).length
  );
}

/** Every view draws logos on white. Returns a light, transparent `logo` on a dark backdrop, and any other unchanged. */
export async function addLogoBackdrop(logo: Buffer): Promise<Buffer> {
  // Imported lazily, so that the other functions in the bundle start without the native module.
  const { default: sharp } = await import("sharp");
  const maxSide = MAX_IMAGE_SIDE_BY_KIND.logo;
  const { data: resizedLogo, info } = await sharp(logo, { autoOrient: true })
    .resize(maxSide, maxSide, { fit: "inside", withoutEnlargement: true })
    .ensureAlpha()
    .png()
    .toBuffer({ resolveWithObject: true });
  const greys = await sharp(resizedLogo).removeAlpha().greyscale().raw().toBuffer();
  const alphas = await sharp(resizedLogo).extractChannel("alpha").raw().toBuffer();
  if (!isLightOnTransparent(greys, alphas)) return logo;

  const padding = Math.round(Math.sqrt(info.width * info.height) * PADDING_FRACTION);
  const backdrop = `<svg width="${info.width + 2 * padding}" height="${info.height + 2 * padding}">
    <rect width="100%" height="100%" rx="${padding / 2}" fill="${LIGHT_COLORS.ink}"/>
  </svg>`;
  return sharp(Buffer.from(backdrop))
    .composite([{ input: resizedLogo }])
    .png()
    .toBuffer();
}
