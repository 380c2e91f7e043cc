import type { PublicSponsor } from "@turncard/lib/web/publicBoard";
import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { getTvSlide } from "./tvRotation";

const BAKERY: PublicSponsor = { name: "Bakery", logoUrl: null, tier: 3 };
const BANK: PublicSponsor = { name: "Bank", logoUrl: null, tier: 2 };
const BREWERY: PublicSponsor = { name: "Brewery", logoUrl: null, tier: 2 };

/** Returns each step's page number or full-screen sponsor. */
function listSlides(stepIndexes: number[], rowCount: number, sponsors: PublicSponsor[] = []): (number | string)[] {
  return stepIndexes
    .map((stepIndex) => getTvSlide(stepIndex, rowCount, sponsors))
    .map((slide) => (slide.kind === "sponsor" ? slide.sponsor.name : slide.pageIndex + 1));
}

test.each([0, 9])("stays on one page with %i rows", (rowCount) => {
  expect(listSlides(range(3), rowCount)).toEqual([1, 1, 1]);
});

test("cycles through the pages of a larger field", () => {
  expect(listSlides(range(7), 19)).toEqual([1, 2, 3, 1, 2, 3, 1]);
});

test("gives the top sponsor every sixth step and skips no page", () => {
  expect(listSlides(range(8), 144, [BAKERY, BANK])).toEqual([1, 2, 3, 4, 5, "Bank", 6, 7]);
});

test("alternates between sponsors who share the top tier", () => {
  expect(listSlides([5, 11, 17], 4, [BAKERY, BANK, BREWERY])).toEqual(["Bank", "Brewery", "Bank"]);
});

test("shows every tier beside the standings", () => {
  expect(range(2).map((stepIndex) => getTvSlide(stepIndex, 4, [BAKERY, BANK]).sponsor?.name)).toEqual([
    "Bank",
    "Bakery",
  ]);
});
