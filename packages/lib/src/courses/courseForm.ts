import { z } from "zod";
import { type Course, courseSchema } from "../schema/course";
import { HOLES_PER_NINE } from "../scoring/holes";
import { courseCardSchema, findCardError, toCourseCard, toCourseHoles } from "./courseCard";

/** A nine-hole card prints either rating; one up to this value is for nine holes. */
const MAX_NINE_HOLE_RATING = 42.5;

const optionalNumberTextSchema = z
  .string()
  .trim()
  .transform((text) => (text === "" ? null : Number(text.replace(",", "."))));

/** The form as entered so far, valid or not. */
export const courseFormValuesSchema = z.object({
  name: z.string(),
  rating: z.string(),
  slope: z.string(),
  card: courseCardSchema,
});
export type CourseFormValues = z.infer<typeof courseFormValuesSchema>;

export const courseFormSchema = z
  .object({
    name: courseSchema.shape.name,
    rating: optionalNumberTextSchema,
    slope: optionalNumberTextSchema,
    card: courseCardSchema.superRefine((card, context) => {
      const message = findCardError(card);
      if (message) context.addIssue({ code: "custom", message });
    }),
  })
  .transform(({ card, rating, ...fields }) => {
    const isNineHoleRating = card.holeCount === HOLES_PER_NINE && rating !== null && rating <= MAX_NINE_HOLE_RATING;
    return { ...fields, ...toCourseHoles(card), rating: isNineHoleRating ? rating * 2 : rating };
  })
  .pipe(courseSchema);

export function toCourseFormValues(course: Course | null, defaultName = ""): CourseFormValues {
  return {
    name: course?.name ?? defaultName,
    rating: String(course?.rating ?? ""),
    slope: String(course?.slope ?? ""),
    card: toCourseCard(course ?? { pars: [], strokeIndexes: [] }),
  };
}
