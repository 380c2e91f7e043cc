import { expect, test } from "vitest";
import { getRotatingSponsor, groupByTier } from "./tiers";

const SPONSORS = [
  { name: "Bakery", tier: 3 },
  { name: "Brewery", tier: 1 },
  { name: "Agency", tier: 3 },
] as const;

test("groups sponsors under the tiers that have any, top tier first", () => {
  expect(groupByTier(SPONSORS).map(({ heading }) => heading)).toEqual(["Title sponsor", "Supporting sponsors"]);
});

test("rotates by tier and then in the order added, and wraps", () => {
  const names = [0, 1, 2, 3].map((stepIndex) => getRotatingSponsor(SPONSORS, stepIndex)?.name);

  expect(names).toEqual(["Brewery", "Bakery", "Agency", "Brewery"]);
});

test("has no rotating sponsor for an empty list", () => {
  expect(getRotatingSponsor([], 4)).toBeUndefined();
});
