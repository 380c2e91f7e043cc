import { expect, test } from "vitest";
import { getSelectedOption, getSpotOptions } from "./spotOptions";

const FULL_FOURSOME = { foursome: 1, startHole: 1, playerNames: ["Ann", "Bob", "Cal", "Dee"] };
const SHORT_FOURSOME = { foursome: 2, startHole: 10, playerNames: ["Eli Strand", "Gus Moreau"] };

test("offers a saved spot first", () => {
  const guestSpots = [{ ...SHORT_FOURSOME, entryId: "sam", playingHandicap: 12 }];

  expect(getSpotOptions({ guestSpots, openFoursomes: [SHORT_FOURSOME] })[0]).toMatchObject({
    title: "Foursome 2 with Eli and Gus",
    subtitle: "Starting on hole 10 · 12 strokes",
  });
});

test("offers short foursomes, then a new one, then a fifth spot", () => {
  const options = getSpotOptions({ guestSpots: [], openFoursomes: [FULL_FOURSOME, SHORT_FOURSOME] });

  expect(options.map(({ title }) => title)).toEqual(["Foursome 2", "Start a new foursome", "Foursome 1, as a fifth"]);
});

test("selects the best option when the chosen one is no longer offered", () => {
  const options = getSpotOptions({ guestSpots: [], openFoursomes: [SHORT_FOURSOME] });

  expect(getSelectedOption(options, "foursome-1").title).toBe("Foursome 2");
});

test.each([
  {
    title: "names the starting hole when foursomes differ in it",
    openFoursomes: [FULL_FOURSOME, SHORT_FOURSOME],
    expected: "Eli Strand and Gus Moreau · Starting on hole 10",
  },
  {
    title: "omits a starting hole that all foursomes share",
    openFoursomes: [SHORT_FOURSOME],
    expected: "Eli Strand and Gus Moreau",
  },
])("$title", ({ openFoursomes, expected }) => {
  expect(getSpotOptions({ guestSpots: [], openFoursomes })[0]?.subtitle).toBe(expected);
});
