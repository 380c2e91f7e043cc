import { formatCount, joinDetails } from "../text/phrases";
import { describeToPar } from "../text/scores";
import type { ScoredDay, TripStanding } from "./tripStandings";

/** Returns "Thru 14", "Missed 1 day" or "2 rounds". */
export function describeTripRounds({ dayToPars, missedDayCount, liveThru }: TripStanding): string {
  const roundCount = dayToPars.filter((toPar) => toPar !== null).length;
  if (roundCount === 0) return "No score yet";
  const notes = joinDetails(
    missedDayCount > 0 && `Missed ${formatCount(missedDayCount, "day")}`,
    liveThru !== null && `Thru ${liveThru}`,
  );
  return notes || formatCount(roundCount, "round");
}

/** Returns a row's accessible name, such as "1, Sam Whitlock, 3 over, day 1: 2 over, day 2: 1 over". */
export function describeTripStanding(
  { position, name, toPar, dayToPars }: TripStanding,
  days: readonly ScoredDay[],
): string {
  if (toPar === null) return `${name}, no score yet`;
  const dayScores = dayToPars.map(
    (dayToPar, index) => `day ${days[index]?.dayNumber}: ${dayToPar === null ? "no score" : describeToPar(dayToPar)}`,
  );
  return [position, name, describeToPar(toPar), ...dayScores].join(", ");
}
