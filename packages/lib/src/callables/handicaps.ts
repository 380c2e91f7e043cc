import { z } from "zod";
import { guestFormSchema } from "../roster/playerForm";
import { handicapIndexSchema } from "../schema/entry";
import { idSchema } from "../schema/primitives";
import { defineCallable } from "./defineCallable";

export const seedFormSchema = z.object({ seedIndex: guestFormSchema.shape.handicapIndex });

export const seedHandicapCallable = defineCallable({
  name: "seedHandicap",
  requestSchema: z.object({
    groupId: idSchema,
    memberId: idSchema,
    isSim: z.boolean(),
    /** Null removes the seed. */
    seedIndex: handicapIndexSchema.nullable(),
  }),
  responseSchema: z.null(),
});
