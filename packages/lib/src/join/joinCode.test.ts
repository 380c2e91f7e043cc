import { expect, test } from "vitest";
import { extractJoinCode, parseJoinLink } from "./joinCode";

test.each([
  "K7RM4X",
  "k7rm4x",
  " k7r m4x\n",
  "K7R-M4X",
  "Ｋ７ＲＭ４Ｘ",
  "K7RM4XA",
  "turncard://join/K7RM4X",
  "https://turncard.test/web/join/k7rm4x?from=chat",
  "Join SUNDAY SKINS on Turncard with code K7RM4X: https://turncard.test/join/K7RM4X",
  "SUNDAY game, the code is k7rm4x.",
  "Use K7RM4X tomorrow",
  "SUNDAY golf, use k7rm4x",
])("extracts the code from %j", (text) => {
  expect(extractJoinCode(text)).toBe("K7RM4X");
});

test("keeps a partly typed code", () => {
  expect(extractJoinCode("k7 r")).toBe("K7R");
});

test.each(["https://turncard.test/", "https://turncard.test/join/K7RM4XYZ"])("%s is not a join link", (url) => {
  expect(parseJoinLink(url)).toBeNull();
});
