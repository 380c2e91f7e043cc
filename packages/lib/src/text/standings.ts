import type { Format } from "../schema/gameConfig";
import type { BoardView, Standing } from "../scoring/standings";
import { formatList } from "./names";
import { formatCount, joinDetails } from "./phrases";
import { describeToPar, formatToPar } from "./scores";

export const MAX_NAMED_LEADERS = 2;

export const BOARD_VIEW_LABELS: Record<BoardView, string> = { gross: "Gross", net: "Net" };

export function getColumnHeadings(format: Format, view: BoardView): { nameHeading: string; scoreHeading: string } {
  return {
    nameHeading: format === "bestBall" || format === "scramble" ? "Team" : "Player",
    scoreHeading: format === "stableford" ? "Pts" : BOARD_VIEW_LABELS[view],
  };
}

/** Returns the ranked quantity: points in stableford, otherwise to-par. */
export function formatStandingScore({ points, toPar }: Standing): string {
  return points === null ? formatToPar(toPar) : String(points);
}

/** Returns a leaderboard row's accessible name, such as "T3, Sam Whitlock, 1 under, thru 14". */
export function describeStanding({ position, name, toPar, points, thru, isComplete }: Standing): string {
  if (toPar === null) return `${name}, ${position === null ? "no score yet" : "withdrawn"}`;
  const score = points === null ? describeToPar(toPar) : formatCount(points, "point");
  return `${position}, ${name}, ${score}, ${isComplete ? "finished" : `thru ${thru}`}`;
}

export function describeWinners(names: readonly string[]): string {
  if (names.length === 0) return "Finished with no scores";
  if (names.length === 1) return `Net winner: ${names[0]}`;
  return names.length > MAX_NAMED_LEADERS
    ? `A ${names.length}-way tie for first on net`
    : `Net winners: ${formatList(names)}`;
}

/** Names a finished outing's winners and, after a rain finish, how many holes counted. */
export function describeFinalResult(
  netStandings: readonly Standing[],
  holeCount: number,
  ignoredHoleCount: number,
): string {
  return joinDetails(
    describeWinners(netStandings.filter(({ rank }) => rank === 1).map(({ name }) => name)),
    ignoredHoleCount > 0 && `${formatCount(holeCount - ignoredHoleCount, "hole")} counted`,
  );
}
