/** Draws the seeded outing's sample card and the reader's test fixtures: `npx tsx dev/reader/generateCards.ts`. */
import { writeFile } from "node:fs/promises";
import { range, sum } from "es-toolkit";
import { HERON_POINT } from "../fixtures/courses";
import type { TableRow } from "./drawTable";
import { SAMPLE_CARD_PATH } from "./paths";
import { type CardDesign, renderCardPhoto } from "./renderCardPhoto";
import { SAMPLE_STROKES_BY_NAME } from "./sampleCard";

interface Column {
  heading: string;
  holeIndexes: number[];
}

const FIXTURE_DIRECTORY = new URL("../../packages/reader/fixtures/", import.meta.url);
const BLUE_YARDS = [392, 521, 168, 437, 405, 376, 191, 538, 421, 388, 444, 176, 512, 409, 149, 428, 547, 381];
const WHITE_YARDS = BLUE_YARDS.map((yards) => Math.round(0.92 * yards));

function createNineColumns(holeIndexes: number[], sumHeading: string): Column[] {
  const holeColumns = holeIndexes.map((holeIndex) => ({ heading: String(holeIndex + 1), holeIndexes: [holeIndex] }));
  return [...holeColumns, { heading: sumHeading, holeIndexes }];
}

const FRONT_COLUMNS = createNineColumns(range(0, 9), "OUT");
const BACK_COLUMNS = [...createNineColumns(range(9, 18), "IN"), { heading: "TOT", holeIndexes: range(0, 18) }];
const ALL_COLUMNS = [...FRONT_COLUMNS, ...BACK_COLUMNS];

function createRows(columns: Column[], valuesByName: Record<string, number[]>): TableRow[] {
  const formatSums = (values: number[]) =>
    columns.map(({ holeIndexes }) => {
      const terms = holeIndexes.flatMap((holeIndex) => values[holeIndex] ?? []);
      return terms.length === holeIndexes.length ? String(sum(terms)) : "";
    });
  const strokeIndexTexts = columns.map(({ heading }) => String(HERON_POINT.strokeIndexes[Number(heading) - 1] ?? ""));
  return [
    { texts: ["HOLE", ...columns.map(({ heading }) => heading)], fill: "#1f4a38", color: "#fff" },
    { texts: ["BLUE", ...formatSums(BLUE_YARDS)], fill: "#3f6fa8", color: "#fff" },
    { texts: ["WHITE", ...formatSums(WHITE_YARDS)] },
    { texts: ["PAR", ...formatSums(HERON_POINT.pars)], fill: "#cfdcc6" },
    ...Object.entries(valuesByName).map(([name, values]) => ({
      texts: [name, ...formatSums(values)],
      isHandwritten: true,
    })),
    { texts: ["INDEX", ...strokeIndexTexts], fill: "#e6dfc8" },
  ];
}

function createFoldedCard(valuesByName: Record<string, number[]>): CardDesign {
  const rows = createRows(ALL_COLUMNS, valuesByName);
  return {
    courseName: HERON_POINT.name,
    width: 1636,
    height: 230 + 60 * rows.length,
    tables: [{ x: 40, y: 130, rows }],
  };
}

const FULL_ROUND = {
  Maya: [4, 5, 3, 5, 4, 5, 3, 5, 4, 5, 4, 3, 6, 4, 2, 5, 7, 4],
  Sam: [5, 4, 3, 5, 6, 4, 3, 6, 5, 6, 5, 4, 8, 5, 4, 4, 6, 5],
};
const FIXTURE_BY_FILE: Record<string, CardDesign> = {
  "blank.jpg": createFoldedCard({ Maya: [], Sam: [] }),
  "front-nine.jpg": createFoldedCard({ Maya: FULL_ROUND.Maya.slice(0, 9), Sam: FULL_ROUND.Sam.slice(0, 9) }),
  "to-par-with-putts.jpg": createFoldedCard({
    "": [2, 2, 1, 2, 2, 3, 2, 1, 2, 2, 2, 2, 2, 1, 1, 2, 3, 2],
    Maya: [0, 0, 0, 1, 0, 1, 0, 0, 0, 1, 0, 0, 1, 0, -1, 1, 2, 0],
  }),
  "vertical.jpg": {
    courseName: HERON_POINT.name,
    width: 864,
    height: 1550,
    tables: [{ x: 40, y: 130, rows: createRows(ALL_COLUMNS, FULL_ROUND), isVertical: true }],
  },
  "stacked.jpg": {
    courseName: HERON_POINT.name,
    width: 976,
    height: 1110,
    tables: [
      { x: 40, y: 130, rows: createRows(FRONT_COLUMNS, FULL_ROUND) },
      { x: 40, y: 600, rows: createRows(BACK_COLUMNS, FULL_ROUND) },
    ],
  },
};

await writeFile(SAMPLE_CARD_PATH, await renderCardPhoto(createFoldedCard(SAMPLE_STROKES_BY_NAME), 82));
for (const [file, design] of Object.entries(FIXTURE_BY_FILE)) {
  await writeFile(new URL(file, FIXTURE_DIRECTORY), await renderCardPhoto(design, 55));
}
