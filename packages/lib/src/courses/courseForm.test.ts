import { describe, expect, test } from "vitest";
import type { z } from "zod";
import { PAR_FOUR_COURSE } from "../testing/buildRound";
import { createCourseCard, describeCourse, findNextCell, setCellValue, toCourseCard } from "./courseCard";
import { type CourseFormValues, courseFormSchema, toCourseFormValues } from "./courseForm";

type FormOverrides = Partial<CourseFormValues>;

const FULL_CARD = toCourseCard(PAR_FOUR_COURSE);
const NINE_HOLE_CARD = createCourseCard({
  pars: [4, 3, 4, 5, 4, 3, 4, 4, 4],
  strokeIndexes: [3, 9, 1, 5, 2, 8, 4, 7, 6],
});

function parseForm(overrides: FormOverrides): z.output<typeof courseFormSchema> {
  return courseFormSchema.parse({ ...toCourseFormValues(PAR_FOUR_COURSE), ...overrides });
}

describe("an 18-hole card", () => {
  test("returns an unedited course unchanged", () => {
    expect(parseForm({})).toEqual(PAR_FOUR_COURSE);
  });

  test("names both holes of a duplicate stroke index", () => {
    const card = setCellValue(FULL_CARD, { row: "strokeIndexes", holeIndex: 11 }, 3);

    expect(() => parseForm({ card })).toThrow("Holes 3 and 12 both have stroke index 3.");
  });

  test("names the first empty cell", () => {
    expect(() => parseForm({ card: { ...NINE_HOLE_CARD, holeCount: 18 } })).toThrow("Hole 10 needs a par.");
  });

  test("accepts a rating with a decimal comma", () => {
    expect(parseForm({ rating: " 71,2 " }).rating).toBe(71.2);
  });

  test.each(["35.5", "128", "seventy"])("refuses the rating %s", (rating) => {
    expect(() => parseForm({ rating })).toThrow("A course rating is between 45 and 85");
  });

  test("moves from the last par to the first stroke index", () => {
    expect(findNextCell(FULL_CARD, { row: "pars", holeIndex: 17 })).toEqual({ row: "strokeIndexes", holeIndex: 0 });
  });
});

describe("a nine-hole card", () => {
  test("becomes that nine twice, with odd stroke indexes first", () => {
    expect(parseForm({ card: NINE_HOLE_CARD })).toMatchObject({
      pars: [4, 3, 4, 5, 4, 3, 4, 4, 4, 4, 3, 4, 5, 4, 3, 4, 4, 4],
      strokeIndexes: [5, 17, 1, 9, 3, 15, 7, 13, 11, 6, 18, 2, 10, 4, 16, 8, 14, 12],
    });
  });

  test("doubles a nine-hole rating", () => {
    expect(parseForm({ card: NINE_HOLE_CARD, rating: "34.3" }).rating).toBe(68.6);
  });

  test("keeps an 18-hole rating", () => {
    expect(parseForm({ card: NINE_HOLE_CARD, rating: "68.6" }).rating).toBe(68.6);
  });

  test("is still described as nine holes once stored", () => {
    expect(describeCourse(parseForm({ card: NINE_HOLE_CARD }))).toBe("9 holes · Par 35");
  });
});
