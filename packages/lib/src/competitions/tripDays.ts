import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { compact } from "es-toolkit";
import type { TripDay } from "../schema/trip";
import { formatCalendarDate, parseCalendarDate } from "../text/dates";
import { formatCount, joinDetails } from "../text/phrases";

/** A trip stays on Home this long after its last round, which leaves time to settle up. */
const SETTLEMENT_DAY_COUNT = 14;

type DaySchedule = Pick<TripDay, "date" | "status">;

/** Returns the dates that are set, earliest first. */
function getDates(days: readonly DaySchedule[]): string[] {
  return compact(days.map((day) => day.date)).sort();
}

export function isTripFinished(days: readonly DaySchedule[]): boolean {
  return days.length > 0 && days.every((day) => day.status === "finished");
}

export function isTripActive(days: readonly DaySchedule[], now: Date): boolean {
  const lastDate = getDates(days).pop();
  if (!isTripFinished(days) || lastDate === undefined) return true;
  return differenceInCalendarDays(now, parseCalendarDate(lastDate)) <= SETTLEMENT_DAY_COUNT;
}

/** Returns "3 days penciled · Starts May 14", "Day 2 of 3", "2 of 3 days played" or "Final · 3 days". */
export function describeTripProgress(days: readonly DaySchedule[], now: Date = new Date()): string {
  if (days.length === 0) return "No days yet";
  if (isTripFinished(days)) return joinDetails("Final", formatCount(days.length, "day"));

  const openDayIndex = days.map((day) => day.status).lastIndexOf("open");
  if (openDayIndex >= 0) return `Day ${openDayIndex + 1} of ${days.length}`;

  const finishedDayCount = days.filter((day) => day.status === "finished").length;
  if (finishedDayCount > 0) return `${finishedDayCount} of ${days.length} days played`;

  const [firstDate] = getDates(days);
  return joinDetails(
    `${formatCount(days.length, "day")} penciled`,
    firstDate && `Starts ${formatCalendarDate(firstDate, now)}`,
  );
}
