import { expect, test } from "vitest";
import { buildScoreDocuments } from "../testing/buildDocuments";
import { resolveScores } from "./resolveScores";

test("the latest updatedAt wins on each hole", () => {
  const documents = [
    ...buildScoreDocuments("ann", [null, 6], { ownerId: "a", updatedAt: 2 }),
    ...buildScoreDocuments("ann", [4, 4], { ownerId: "b", updatedAt: 1 }),
  ];

  expect(resolveScores(documents).get("ann")?.slice(0, 2)).toMatchObject([
    { strokes: 4, ownerId: "b" },
    { strokes: 6, ownerId: "a" },
  ]);
});

test.each([
  ["a", "b"],
  ["b", "a"],
])("equal times resolve to the greater ownerId in arrival order %s, %s", (...ownerIds) => {
  const documents = ownerIds.flatMap((ownerId) => buildScoreDocuments("ann", [4], { ownerId }));

  expect(resolveScores(documents).get("ann")?.[0]?.ownerId).toBe("b");
});
