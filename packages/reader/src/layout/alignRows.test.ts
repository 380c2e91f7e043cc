import { expect, test } from "vitest";
import { alignRows, type RowContent } from "./alignRows";

function buildRows(contents: RowContent[], parRowIndex: number) {
  return contents.map((content, index) => ({
    index,
    content,
    relativeHeight: 1,
    anchorIndex: index === parRowIndex ? 2 : -1,
    sharedSpan: undefined,
  }));
}

function getIndexPairs(frontRows: ReturnType<typeof buildRows>, backRows: ReturnType<typeof buildRows>): string[] {
  return alignRows(frontRows, backRows).map(([front, back]) => `${front.index}-${back.index}`);
}

test("skips a heading that only one nine has", () => {
  const frontRows = buildRows(["empty", "printed", "written", "written"], 1);
  const backRows = buildRows(["printed", "written", "written"], 0);

  expect(getIndexPairs(frontRows, backRows)).toEqual(["1-0", "2-1", "3-2"]);
});

test("pairs a player who stopped after nine holes with the empty row", () => {
  const frontRows = buildRows(["printed", "written", "written", "printed"], 0);
  const backRows = buildRows(["printed", "empty", "written", "printed"], 0);

  expect(getIndexPairs(frontRows, backRows)).toEqual(["0-0", "1-1", "2-2", "3-3"]);
});

test("skips a spurious row in the middle of a nine", () => {
  const frontRows = buildRows(["printed", "written", "written", "printed"], 0);
  const backRows = buildRows(["printed", "written", "empty", "written", "printed"], 0);

  expect(getIndexPairs(frontRows, backRows)).toEqual(["0-0", "1-1", "2-3", "3-4"]);
});
