import { expect, test } from "vitest";
import { changeOutingDate, createOutingFormValues, outingFormSchema } from "./outingForm";

const SATURDAY_VALUES = createOutingFormValues("2027-05-15");

test("asks for a course", () => {
  expect(() => outingFormSchema.parse(SATURDAY_VALUES)).toThrow("Pick a course, or add one.");
});

test("the default name follows the weekday", () => {
  expect(changeOutingDate(SATURDAY_VALUES, "2027-05-16").name).toBe("Sunday Golf");
});

test("a typed name stays when the date changes", () => {
  expect(changeOutingDate({ ...SATURDAY_VALUES, name: "Spring Open" }, "2027-05-16").name).toBe("Spring Open");
});
