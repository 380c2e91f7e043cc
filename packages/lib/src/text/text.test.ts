import { expect, test } from "vitest";
import { formatCalendarDate } from "./dates";
import { formatMoney } from "./money";
import { cleanName, formatList, getInitials, getNameKey } from "./names";
import { formatHoles, formatStrokesReceived, formatToPar } from "./scores";

test.each([
  [1300, "$13"],
  [1250, "$12.50"],
  [5, "$0.05"],
  [-100_000, "−$1,000"],
])("formats %i cents as %s", (cents, expected) => {
  expect(formatMoney(cents)).toBe(expected);
});

test.each([
  [-4, "−4"],
  [0, "E"],
  [2, "+2"],
  [null, "–"],
])("formats to-par %s as %s", (toPar, expected) => {
  expect(formatToPar(toPar)).toBe(expected);
});

test.each([
  [1, "1 stroke"],
  [0, "No strokes"],
  [-2, "Plays off +2"],
])("formats playing handicap %i as %s", (playingHandicap, expected) => {
  expect(formatStrokesReceived(playingHandicap)).toBe(expected);
});

test.each([
  ["2027-01-08", "Today"],
  ["2027-01-09", "Tomorrow"],
  ["2027-05-14", "May 14"],
  ["2026-05-14", "May 14, 2026"],
])("formats %s as %s late on 8 January 2027", (date, expected) => {
  expect(formatCalendarDate(date, new Date(2027, 0, 8, 23, 59))).toBe(expected);
});

test("formats consecutive holes as ranges", () => {
  expect(formatHoles([1, 2, 3, 7, 9, 10])).toBe("Holes 1–3, 7, 9–10");
});

test("formats a list with a final conjunction", () => {
  expect(formatList(["Maya", "Cal", "Jo"])).toBe("Maya, Cal and Jo");
});

test("cleans pasted whitespace and invisible characters from a name", () => {
  expect(cleanName("\uFEFF\u202A Sam\u00A0\tWhit\u200Block\n")).toBe("Sam Whitlock");
});

test("a name key ignores case, accents, spacing and apostrophe style", () => {
  expect(getNameKey(" JOSÉ  O’Núñez")).toBe("joseo'nunez");
});

test("initials come from the first and last words", () => {
  expect(getInitials("mary jo van Dyke")).toBe("MD");
});
