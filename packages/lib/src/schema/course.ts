import { z } from "zod";
import type { CollectionDefinition } from "./collection";
import { createNameSchema, idSchema } from "./primitives";

const PAR_MESSAGE = "Par is 3, 4, 5 or 6.";
const STROKE_INDEX_MESSAGE = "Give every hole a stroke index from 1 to 18.";
const RATING_MESSAGE = "A course rating is between 45 and 85, like 71.2.";
const SLOPE_MESSAGE = "A slope is a whole number from 55 to 155.";

export const PAR_VALUES = [3, 4, 5, 6];

/** Names the first two holes that share a stroke index, or returns null. A null item is a hole not yet entered. */
export function describeDuplicateStrokeIndex(strokeIndexes: readonly (number | null)[]): string | null {
  for (const [holeIndex, strokeIndex] of strokeIndexes.entries()) {
    const firstHoleIndex = strokeIndexes.indexOf(strokeIndex);
    if (strokeIndex !== null && firstHoleIndex < holeIndex) {
      return `Holes ${firstHoleIndex + 1} and ${holeIndex + 1} both have stroke index ${strokeIndex}.`;
    }
  }
  return null;
}

const strokeIndexesSchema = z
  .array(z.int(STROKE_INDEX_MESSAGE).min(1, STROKE_INDEX_MESSAGE).max(18, STROKE_INDEX_MESSAGE))
  .length(18)
  .superRefine((strokeIndexes, context) => {
    const message = describeDuplicateStrokeIndex(strokeIndexes);
    if (message) context.addIssue({ code: "custom", message });
  });

export const courseSchema = z.object({
  name: createNameSchema("Enter the course name."),
  pars: z.array(z.int(PAR_MESSAGE).min(3, PAR_MESSAGE).max(6, PAR_MESSAGE)).length(18),
  strokeIndexes: strokeIndexesSchema,
  rating: z.number(RATING_MESSAGE).min(45, RATING_MESSAGE).max(85, RATING_MESSAGE).nullable(),
  slope: z.int(SLOPE_MESSAGE).min(55, SLOPE_MESSAGE).max(155, SLOPE_MESSAGE).nullable(),
});
export type Course = z.infer<typeof courseSchema>;

const savedCourseSchema = courseSchema.extend({ id: idSchema });
export type SavedCourse = z.infer<typeof savedCourseSchema>;

export function getCourseCollection(groupId: string): CollectionDefinition<SavedCourse> {
  return { path: `groups/${groupId}/courses`, schema: savedCourseSchema };
}
