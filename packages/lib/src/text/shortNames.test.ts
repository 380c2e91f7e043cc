import { expect, test } from "vitest";
import { createNameShortener } from "./shortNames";

test.each([
  { names: ["Sam Park", "Jo Park"], expected: ["Sam", "Jo"] },
  { names: ["Sam Park", "Sam O'Neil"], expected: ["Sam P.", "Sam O."] },
  { names: ["Sam Park", "Sam Price", "Sam Dunn"], expected: ["Sam Park", "Sam Price", "Sam D."] },
  { names: ["Sam", "Sam Park"], expected: ["Sam", "Sam P."] },
  { names: ["Sam P.", "Sam Park"], expected: ["Sam P.", "Sam Park"] },
  { names: ["Sam Park Jr", "Sam Park Sr"], expected: ["Sam Park Jr", "Sam Park Sr"] },
  { names: ["Guest 10", "Guest 200"], expected: ["Guest 10", "Guest 200"] },
])("shortens $names to $expected", ({ names, expected }) => {
  expect(names.map(createNameShortener(names))).toEqual(expected);
});
