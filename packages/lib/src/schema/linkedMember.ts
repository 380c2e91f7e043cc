import { z } from "zod";
import { idSchema } from "./primitives";

/** A reference to a group member, with copies of the fields that lists show without reading the members. */
export const linkedMemberSchema = z.object({
  memberId: idSchema,
  /** Null for a guest. */
  userId: idSchema.nullable(),
  name: z.string(),
});
export type LinkedMember = z.infer<typeof linkedMemberSchema>;
