import { z } from "zod";
import { idSchema } from "./primitives";

export const cardMediaKeySchema = z.object({ kind: z.literal("card"), outingId: idSchema, id: idSchema });
export const logoMediaKeySchema = z.object({ kind: z.literal("logo"), id: idSchema });

/** Identifies a stored image. The phone generates `id`, so that a repeated upload stores one image. */
export type MediaKey = z.infer<typeof cardMediaKeySchema> | z.infer<typeof logoMediaKeySchema>;

/** The longer side of a stored image, in pixels. */
export const MAX_IMAGE_SIDE_BY_KIND = { card: 2400, logo: 800 } as const;

export function getCardMediaKey({ outingId, cardId }: { outingId: string; cardId: string }): MediaKey {
  return { kind: "card", outingId, id: cardId };
}

/** Returns the image's path under the `media` function. */
export function getMediaPath(key: MediaKey): string {
  return key.kind === "card" ? `cards/${key.outingId}/${key.id}` : `logos/${key.id}`;
}

/** Returns the key of the logo that `logoUrl` addresses, or undefined when its path is not a logo's. */
export function findLogoKey(logoUrl: string): MediaKey | undefined {
  return logoMediaKeySchema.safeParse({ kind: "logo", id: logoUrl.split("/media/logos/")[1] }).data;
}
