import { z } from "zod";
import { type Course, courseSchema } from "../schema/course";
import { HOLES_PER_NINE } from "../scoring/holes";
import { type CourseCard, findCardError, toCourseCard, toCourseHoles } from "./courseCard";

/** A nine-hole card prints either rating; one up to this value is for nine holes. */
const MAX_NINE_HOLE_RATING = 42.5;

const optionalNumberTextSchema = z
  .string()
  .trim()
  .transform((text) => (text === "" ? null : Number(text.replace(",", "."))));

export const courseFormSchema = z
  .object({
    name: courseSchema.shape.name,
    rating: optionalNumberTextSchema,
    slope: optionalNumberTextSchema,
    card: z.custom<CourseCard>().superRefine((card, context) => {
      const message = findCardError(card);
      if (message) context.addIssue({ code: "custom", message });
    }),
  })
  .transform(({ card, rating, ...fields }) => {
    const isNineHoleRating = card.holeCount === HOLES_PER_NINE && rating !== null && rating <= MAX_NINE_HOLE_RATING;
    return { ...fields, ...toCourseHoles(card), rating: isNineHoleRating ? rating * 2 : rating };
  })
  .pipe(courseSchema);

export function toCourseFormValues(course: Course | null, defaultName = ""): z.input<typeof courseFormSchema> {
  return {
    name: course?.name ?? defaultName,
    rating: String(course?.rating ?? ""),
    slope: String(course?.slope ?? ""),
    card: toCourseCard(course ?? { pars: [], strokeIndexes: [] }),
  };
}
