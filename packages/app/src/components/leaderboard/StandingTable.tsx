import type { Standing } from "@turncard/lib/scoring/standings";
import { formatThru } from "@turncard/lib/text/scores";
import { describeStanding } from "@turncard/lib/text/standings";
import type { ReactNode } from "react";
import { RankedTable, type RankedTableProps } from "./RankedTable";
import { type CellValue, getToParValue, type StandingColumn } from "./standingColumns";

const THRU_COLUMN: StandingColumn<Standing> = {
  heading: "Thru",
  variant: "numberSmall",
  width: 5,
  getValue: (standing) => ({ text: formatThru(standing), color: "muted" }),
};

interface StandingTableProps
  extends Pick<
    RankedTableProps<Standing>,
    "label" | "nameHeading" | "standings" | "ownStandingId" | "getSubtitle" | "onPressRow"
  > {
  scoreHeading: string;
}

function getScoreCellValue({ points, toPar }: Standing): CellValue {
  return points === null ? getToParValue(toPar) : { text: String(points), color: "text" };
}

/** An outing's standings, with the score and the holes played. */
export function StandingTable({ scoreHeading, ...tableProps }: StandingTableProps): ReactNode {
  const hasTeams = tableProps.standings.some((standing) => standing.entryIds.length > 1);
  return (
    <RankedTable
      {...tableProps}
      nameLineCount={hasTeams ? 2 : 1}
      columns={[{ heading: scoreHeading, variant: "number", width: 5, getValue: getScoreCellValue }, THRU_COLUMN]}
      describeRow={describeStanding}
    />
  );
}
