import { z } from "zod";
import { LIMITS } from "../limits";
import { getFullName } from "../text/names";
import type { CollectionDefinition } from "./collection";
import { createNameSchema, idSchema, timestampSchema } from "./primitives";

export const personNameSchema = z
  .object({
    firstName: createNameSchema("Enter your first name."),
    lastName: createNameSchema("Enter your last name."),
  })
  .refine((name) => getFullName(name).length <= LIMITS.nameLength, {
    path: ["lastName"],
    error: `Use ${LIMITS.nameLength} characters or fewer for your full name.`,
  });

const userSchema = z.object({
  id: idSchema,
  firstName: z.string(),
  lastName: z.string(),
  email: z.string(),
  /** `getNameKey` of the name given at sign-up. Immutable, so a rename cannot claim another player's rounds. */
  signUpNameKey: z.string(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

export const USER_COLLECTION: CollectionDefinition<User> = { path: "users", schema: userSchema };
