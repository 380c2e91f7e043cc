import { z } from "zod";
import { SPONSOR_ERRORS } from "../errors/sponsorErrors";
import { LIMITS } from "../limits";
import { SPONSOR_TIERS } from "../sponsors/tiers";
import { createNameSchema, idSchema } from "./primitives";

export const sponsorSchema = z.object({
  id: idSchema,
  name: createNameSchema("Enter the sponsor's name."),
  logoUrl: z.url().nullable(),
  tier: z.literal(SPONSOR_TIERS),
});
export type Sponsor = z.infer<typeof sponsorSchema>;

export const sponsorListSchema = z
  .array(sponsorSchema)
  .max(LIMITS.sponsorsPerOuting, SPONSOR_ERRORS.sponsorLimit)
  .refine((sponsors) => new Set(sponsors.map(({ id }) => id)).size === sponsors.length, "A sponsor is listed twice.");

/** Replaces the item that has `sponsor.id`, keeping its index, or appends `sponsor`. */
export function upsertSponsor(sponsors: readonly Sponsor[], sponsor: Sponsor): Sponsor[] {
  if (!sponsors.some(({ id }) => id === sponsor.id)) return [...sponsors, sponsor];
  return sponsors.map((listedSponsor) => (listedSponsor.id === sponsor.id ? sponsor : listedSponsor));
}
