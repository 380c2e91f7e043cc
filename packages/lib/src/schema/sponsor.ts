import { z } from "zod";
import { LIMITS } from "../limits";
import { createNameSchema, idSchema } from "./primitives";

export const sponsorSchema = z.object({
  id: idSchema,
  name: createNameSchema("Enter the sponsor's name."),
  logoUrl: z.url().nullable(),
  /** 1 is the top tier. */
  tier: z.int().min(1).max(3),
});
export type Sponsor = z.infer<typeof sponsorSchema>;

export const sponsorListSchema = z
  .array(sponsorSchema)
  .max(LIMITS.sponsorsPerOuting, `An outing can have up to ${LIMITS.sponsorsPerOuting} sponsors.`);
