import type { z } from "zod";
import { personNameSchema } from "../schema/user";
import { optionalVenmoUsernameSchema } from "../settlement/venmo";

export const accountFormSchema = personNameSchema.safeExtend({ venmoUsername: optionalVenmoUsernameSchema });
export type AccountForm = z.infer<typeof accountFormSchema>;
