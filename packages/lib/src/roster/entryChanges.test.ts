import { describe, expect, test } from "vitest";
import { buildEntry, buildOuting } from "../testing/buildDocuments";
import { PAR_FOUR_COURSE } from "../testing/buildRound";
import { applyDetailsChange, applyEntryChange, reorderEntries } from "./entryChanges";

const outing = buildOuting();
const entry = buildEntry("ann", { handicapIndex: 10, playingHandicap: 10 });
const overriddenEntry = { ...entry, playingHandicap: 3, isHandicapOverridden: true };

describe("applyEntryChange", () => {
  test.each([
    {
      title: "a new index changes the strokes before the first score",
      entry,
      change: { handicapIndex: 14 },
      hasScore: false,
      expected: 14,
    },
    { title: "a new index leaves frozen strokes", entry, change: { handicapIndex: 14 }, hasScore: true, expected: 10 },
    {
      title: "a new index leaves an override",
      entry: overriddenEntry,
      change: { handicapIndex: 14 },
      hasScore: false,
      expected: 3,
    },
    {
      title: "an override replaces frozen strokes",
      entry,
      change: { playingHandicapOverride: 0 },
      hasScore: true,
      expected: 0,
    },
    {
      title: "clearing an override returns to the index",
      entry: overriddenEntry,
      change: { playingHandicapOverride: null },
      hasScore: true,
      expected: 10,
    },
  ])("$title", ({ entry, change, hasScore, expected }) => {
    expect(applyEntryChange(entry, { entryId: "ann", ...change }, { ...outing, hasScore }).playingHandicap).toBe(
      expected,
    );
  });
});

describe("applyDetailsChange", () => {
  const harderOuting = buildOuting({ course: { ...PAR_FOUR_COURSE, rating: 74 } });
  const backNineOuting = buildOuting({ holeRange: "back" });

  test.each([
    {
      title: "a new rating changes the strokes before the first score",
      entry,
      next: harderOuting,
      hasScore: false,
      expected: 12,
    },
    { title: "a new rating leaves frozen strokes", entry, next: harderOuting, hasScore: true, expected: 10 },
    { title: "a change to nine holes halves frozen strokes", entry, next: backNineOuting, hasScore: true, expected: 5 },
    { title: "an override stays", entry: overriddenEntry, next: backNineOuting, hasScore: false, expected: 3 },
  ])("$title", ({ entry, next, hasScore, expected }) => {
    expect(applyDetailsChange(entry, { previous: outing, next, hasScore }).playingHandicap).toBe(expected);
  });

  test("moves the starting hole onto the nine being played", () => {
    expect(applyDetailsChange(entry, { previous: outing, next: backNineOuting, hasScore: false }).startHole).toBe(10);
  });
});

describe("reorderEntries", () => {
  const entries = ["ann", "bob", "cy"].map((id, index) => buildEntry(id, { rosterIndex: index * 10 }));

  test.each([
    { title: "exchanges the listed entries' indexes", entryIds: ["cy", "ann"], expected: [20, 10, 0] },
    { title: "ignores an unknown id", entryIds: ["removed", "bob", "ann"], expected: [10, 0, 20] },
    { title: "ignores a repeated id", entryIds: ["bob", "ann", "bob"], expected: [10, 0, 20] },
  ])("$title", ({ entryIds, expected }) => {
    expect(reorderEntries(entries, entryIds).map(({ rosterIndex }) => rosterIndex)).toEqual(expected);
  });
});
