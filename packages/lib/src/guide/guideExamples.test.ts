import { expect, test } from "vitest";
import { computeGuideExample } from "./guideExamples";

test.each([
  ["skins", [-500, 2500, -2000]],
  ["nassau", [0, 0]],
  ["matchPlay", [1000, -1000]],
  ["bestBall", [1000, 1000, -1000, -1000]],
  ["scramble", [1000, 1000, -1000, -1000]],
  ["stableford", [-500, 1000, -500]],
  ["wolf", [500, 100, -1100, 500]],
  ["vegas", [280, 280, -280, -280]],
  ["rabbit", [-500, -500, 1000]],
  ["greenie", [400, -200, -200]],
  ["sandie", [-200, 400, -200]],
  ["barkie", [-200, -200, 400]],
  ["snake", [-400, 200, 200]],
] as const)("the %s example comes to %j", (topic, expectedCents) => {
  expect(computeGuideExample(topic).balances.map((balance) => balance.balanceCents)).toEqual(expectedCents);
});

test("the stroke play example is won on net by a player who is not lowest on gross", () => {
  expect(computeGuideExample("strokePlay").lines[0]).toMatchObject({ title: "Bo", value: "Net −1" });
});

test("the nassau example has the loser of the nine win its press", () => {
  expect(computeGuideExample("nassau").lines).toMatchObject([
    { detail: "Abe won 1 up" },
    { isPress: true, detail: "Bo won 1 up" },
  ]);
});
