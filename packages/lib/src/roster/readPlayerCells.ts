import { compact } from "es-toolkit";
import { type PlayerRecord, reorderLastNameFirst } from "./playerRecord";
import { findFoursomeLabel, readPlayerLines } from "./readPlayerLines";

/** Includes a number with a mark, such as "12.4*" or "(1.5)", so that validation refuses it instead of dropping it. */
const HANDICAP_CELL_PATTERN = /^([+\-−(]?\s?\d{1,3}([.,]\d+)?\D?|scr(atch)?|nh|n\/a)$/i;
const NUMBERED_HEADING_PATTERN = /^(player|golfer|name)\s*#?\d$/i;

function isHandicapCell(cell: string): boolean {
  return HANDICAP_CELL_PATTERN.test(cell);
}

function isNameCell(cell: string): boolean {
  return /\p{L}/u.test(cell) && !/[@\d]/.test(cell) && !isHandicapCell(cell);
}

/** Reads a name in one or two cells, the first number after it, and an email anywhere. */
function readPlayerRow(cells: readonly string[]): Omit<PlayerRecord, "foursome"> {
  const [name = "", ...laterCells] = cells.slice(cells.findIndex(isNameCell));
  const [nextCell = ""] = laterCells;
  return {
    name: !name.includes(" ") && isNameCell(nextCell) ? `${name} ${nextCell}` : reorderLastNameFirst(name),
    handicapIndex: laterCells.find(isHandicapCell) ?? "",
    email: cells.find((cell) => cell.includes("@")) ?? "",
  };
}

/** Reads each cell as a part of a message line: a player, or the handicap or email of the player before it. */
function readRowAsLine(cells: readonly string[]): PlayerRecord[] {
  const parts = cells.map((cell) => (isNameCell(cell) ? reorderLastNameFirst(cell) : cell));
  return readPlayerLines(parts.join("; "), false);
}

/** Reads cells that have no header naming their columns: a row for each player or, in a tee sheet, for each foursome. */
export function readPlayerCells(rows: readonly string[][]): PlayerRecord[] {
  const headingRowIndex = rows.findIndex(
    (cells) => cells.filter((cell) => NUMBERED_HEADING_PATTERN.test(cell)).length > 1,
  );
  const hasTeeSheetHeading = headingRowIndex >= 0;
  let foursome = "";
  return rows.slice(headingRowIndex + 1).flatMap((row, rowIndex) => {
    const cells = compact(row);
    const label = findFoursomeLabel(cells[0] ?? "");
    const fullNameCount = cells.filter((cell) => isNameCell(cell) && cell.includes(" ")).length;
    const isFoursomeRow = hasTeeSheetHeading || (label !== undefined && fullNameCount > 1);
    // In a shotgun every row of a tee sheet has the same time, so the row identifies the foursome.
    foursome = isFoursomeRow ? `row ${rowIndex}` : (label ?? foursome);
    const records = isFoursomeRow || !cells.some(isNameCell) ? readRowAsLine(cells) : [readPlayerRow(cells)];
    return records.map((record) => ({ ...record, foursome }));
  });
}
