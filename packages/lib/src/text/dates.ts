import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

const DAY_NAME_BY_OFFSET: Record<number, string> = { [-1]: "Yesterday", 0: "Today", 1: "Tomorrow" };

/** Returns the local calendar date of `date` as `YYYY-MM-DD`. */
export function toCalendarDate(date: Date): string {
  return format(date, "yyyy-MM-dd");
}

/** Returns local midnight of a `YYYY-MM-DD` date. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

/** Returns "Today", "Jan 9" or, in another year, "Jan 9, 2026". */
export function formatCalendarDate(calendarDate: string, now: Date = new Date()): string {
  const date = parseCalendarDate(calendarDate);
  const pattern = date.getFullYear() === now.getFullYear() ? "MMM d" : "MMM d, yyyy";
  return DAY_NAME_BY_OFFSET[differenceInCalendarDays(date, now)] ?? format(date, pattern);
}

export function formatTimeOfDay(timestamp: number): string {
  return format(timestamp, "h:mm aaa");
}
