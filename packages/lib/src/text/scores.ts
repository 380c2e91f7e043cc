import { formatCount, joinDetails, MINUS_SIGN } from "./phrases";

export const EMPTY_VALUE = "–";

const SCORE_NAME_BY_TO_PAR: Record<number, string> = {
  [-3]: "Albatross",
  [-2]: "Eagle",
  [-1]: "Birdie",
  0: "Par",
  1: "Bogey",
  2: "Double bogey",
  3: "Triple bogey",
};

/** Returns "−4", "E", "+2", or a dash for a player with no score. */
export function formatToPar(toPar: number | null): string {
  if (toPar === null) return EMPTY_VALUE;
  if (toPar === 0) return "E";
  return toPar > 0 ? `+${toPar}` : `${MINUS_SIGN}${-toPar}`;
}

/** Returns the spoken form of `toPar`, for screen readers and alerts. */
export function describeToPar(toPar: number): string {
  if (toPar === 0) return "even par";
  return `${Math.abs(toPar)} ${toPar < 0 ? "under" : "over"}`;
}

export function formatThru({ thru, isComplete }: { thru: number; isComplete: boolean }): string {
  if (isComplete) return "F";
  return thru === 0 ? EMPTY_VALUE : String(thru);
}

export function getScoreName(strokes: number, par: number): string {
  if (strokes === 1) return "Hole in one";
  return SCORE_NAME_BY_TO_PAR[strokes - par] ?? describeToPar(strokes - par);
}

/** Returns "12 strokes", "No strokes" or, for a plus handicap, "Plays off +2". */
export function formatStrokesReceived(playingHandicap: number): string {
  if (playingHandicap === 0) return "No strokes";
  return playingHandicap > 0 ? formatCount(playingHandicap, "stroke") : `Plays off +${-playingHandicap}`;
}

/** Returns "1–3, 7" for `numbers` in ascending order. */
export function formatRanges(numbers: readonly number[]): string {
  let text = "";
  numbers.forEach((number, index) => {
    if (index === 0) text = String(number);
    else if (numbers[index - 1] !== number - 1) text += `, ${number}`;
    else if (numbers[index + 1] !== number + 1) text += `–${number}`;
  });
  return text;
}

/** Returns "Hole 4" or "Holes 1–3, 7" for `holes` in ascending order. */
export function formatHoles(holes: readonly number[]): string {
  return `${holes.length === 1 ? "Hole" : "Holes"} ${formatRanges(holes)}`;
}

/** Returns "Foursome 1 · 12 strokes". `playingHandicap` is null for a best-ball team. */
export function describeFoursomeAndStrokes({
  foursome,
  playingHandicap,
}: {
  foursome: number;
  playingHandicap: number | null;
}): string {
  return joinDetails(`Foursome ${foursome}`, playingHandicap !== null && formatStrokesReceived(playingHandicap));
}
