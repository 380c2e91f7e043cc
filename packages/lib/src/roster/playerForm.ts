import { z } from "zod";
import { parseHandicap } from "../handicap/handicapText";
import { handicapIndexSchema, playingHandicapSchema } from "../schema/entry";
import { emailSchema, nameSchema } from "../schema/primitives";

const handicapTextSchema = z.string().transform(parseHandicap);

/** A player's fields as typed or pasted. A blank handicap or email is null. */
export const guestFormSchema = z.object({
  name: nameSchema,
  handicapIndex: handicapTextSchema.pipe(handicapIndexSchema.nullable()),
  email: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(emailSchema.nullable()),
});

export const playerFormSchema = guestFormSchema.extend({
  playingHandicapOverride: handicapTextSchema.pipe(playingHandicapSchema.nullable()),
});
export type PlayerFormOutput = z.output<typeof playerFormSchema>;

export const DUPLICATE_NAME_MESSAGE = "That name is already on the list. Add an initial to tell them apart.";
