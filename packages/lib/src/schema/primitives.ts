import { z } from "zod";
import { LIMITS } from "../limits";
import { cleanName } from "../text/names";

/** A document id. Excludes `/` (the path separator) and `_` (the separator in composite ids). */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();

/** `YYYY-MM-DD`, with no time zone. */
export const calendarDateSchema = z.iso.date("Pick a date.");

export const holeNumberSchema = z.int().min(1).max(18);

export const foursomeNumberSchema = z.int().min(1).max(LIMITS.playersPerOuting);

export const emailSchema = z
  .string()
  .overwrite((text) => text.replace(/\s/g, "").toLowerCase())
  .max(254, "That email is too long.")
  .pipe(z.email("Enter an email like sam@example.com."));

/** Returns a schema for a required single-line name; `emptyMessage` is shown when it is blank. */
export function createNameSchema(emptyMessage: string, maxLength: number = LIMITS.nameLength): z.ZodString {
  return z.string().overwrite(cleanName).min(1, emptyMessage).max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export const nameSchema = createNameSchema("Enter a name.");
