import { isEqual, maxBy } from "es-toolkit";
import Papa from "papaparse";
import { cleanName } from "../text/names";
import { type PlayerRecord, reorderLastNameFirst } from "./playerRecord";
import { readPlayerCells } from "./readPlayerCells";

const DELIMITERS = ["\t", ",", ";", "|"];
/** Title rows can precede the header. */
const HEADER_SEARCH_ROW_COUNT = 10;
const SUMMARY_ROW_PATTERN = /^(totals?\b|average\b|count:?$)/i;
const TAB_AFTER_LETTER_PATTERN = /\p{L}[^\n]*\t/u;
/** A line of a CSV file, such as `Sam,Whitlock,12.4`. A typed list has a space after its commas. */
const CSV_ROW_PATTERN = /^(?:"[^"\n]+"|[^,\d\n]+,\p{L}[^,\d\n]*),[+-]?\d/mu;

/** Matched against a heading's letters, in lower case. */
const HEADING_PATTERNS = {
  name: /^(full|player|golfer|member)?names?$|^(player|golfer)s?$/,
  firstName: /^(first|given)(name)?$/,
  lastName: /^(last|family|sur)(name)?$/,
  handicapIndex: /^(ghin|usga|whs|current)?(handicap|hcp|hdcp|hcap|index)(index)?$|^h[ic]$/,
  email: /^email(address)?$/,
  foursome: /^(foursome|group)(no|number)?$|^teetime$/,
};
type Column = keyof typeof HEADING_PATTERNS;
const COLUMNS = Object.keys(HEADING_PATTERNS) as Column[];

interface Header {
  delimiter: string;
  rowIndex: number;
  /** Parallel to the header's cells; undefined for a column that is not read. */
  columns: (Column | undefined)[];
}

function readRows(text: string, delimiter: string, maxRowCount?: number): string[][] {
  return Papa.parse<string[]>(text, { delimiter, preview: maxRowCount }).data.map((cells) => cells.map(cleanName));
}

function findColumn(heading: string): Column | undefined {
  const letters = heading.toLowerCase().replace(/[^\p{L}\d]/gu, "");
  return COLUMNS.find((column) => HEADING_PATTERNS[column].test(letters));
}

/** Returns the row and delimiter that name the most columns. A header has a name column and at least one other cell. */
function findHeader(text: string): Header | undefined {
  const headers = DELIMITERS.flatMap((delimiter) =>
    readRows(text, delimiter, HEADER_SEARCH_ROW_COUNT).map((cells, rowIndex) => ({
      delimiter,
      rowIndex,
      columns: cells.map(findColumn),
    })),
  ).filter(({ columns }) => columns.length > 1 && (columns.includes("name") || columns.includes("firstName")));
  return maxBy(headers, ({ columns }) => columns.filter(Boolean).length);
}

function findCellDelimiter(text: string): "\t" | "," | null {
  if (TAB_AFTER_LETTER_PATTERN.test(text)) return "\t";
  return CSV_ROW_PATTERN.test(text) ? "," : null;
}

function readHeadedRow(cells: readonly string[], columns: Header["columns"]): PlayerRecord {
  const getCell = (column: Column): string => cells[columns.indexOf(column)] ?? "";
  const [name, lastName] = [getCell("name"), getCell("lastName")];
  return {
    name:
      name !== "" && name.includes(lastName)
        ? reorderLastNameFirst(name)
        : `${name || getCell("firstName")} ${lastName}`.trim(),
    handicapIndex: getCell("handicapIndex"),
    email: getCell("email"),
    foursome: getCell("foursome"),
  };
}

function isPlayerRow({ name, handicapIndex, email }: PlayerRecord): boolean {
  return /[\p{L}\d]/u.test(name + handicapIndex + email) && !SUMMARY_ROW_PATTERN.test(name);
}

/** Reads spreadsheet or CSV cells, or delimited text with a header row. Returns null when `text` is neither. */
export function readPlayerTable(text: string): PlayerRecord[] | null {
  const header = findHeader(text);
  if (!header) {
    const delimiter = findCellDelimiter(text);
    return delimiter && readPlayerCells(readRows(text, delimiter)).filter(isPlayerRow);
  }

  const [headerCells, ...rows] = readRows(text, header.delimiter).slice(header.rowIndex);
  return rows
    .filter((cells) => !isEqual(cells, headerCells))
    .map((cells) => readHeadedRow(cells, header.columns))
    .filter(isPlayerRow);
}
