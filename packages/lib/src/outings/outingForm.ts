import { format } from "date-fns/format";
import { z } from "zod";
import { courseSchema } from "../schema/course";
import { gameConfigSchema } from "../schema/gameConfig";
import { type OutingDetails, outingDetailsSchema } from "../schema/outing";
import { parseCalendarDate } from "../text/dates";

const { name, date, holeRange, isSim } = outingDetailsSchema.shape;

export const outingFormSchema = z
  .object({
    name,
    date,
    holeRange,
    isSim,
    course: courseSchema.nullable().pipe(z.object(courseSchema.shape, "Pick a course, or add one.")),
    gameConfig: z.custom<z.output<typeof gameConfigSchema>>((config) => gameConfigSchema.safeParse(config).success, {
      error: "Check the stake and junk amounts.",
      abort: false,
    }),
  })
  .transform(({ gameConfig, ...fields }): OutingDetails => ({ ...fields, ...gameConfig }));
export type OutingFormValues = z.input<typeof outingFormSchema>;

/** Returns "Saturday Golf". */
function getDefaultOutingName(calendarDate: string): string {
  return `${format(parseCalendarDate(calendarDate), "EEEE")} Golf`;
}

export function createOutingFormValues(calendarDate: string): OutingFormValues {
  return {
    name: getDefaultOutingName(calendarDate),
    date: calendarDate,
    holeRange: "all",
    isSim: false,
    course: null,
    gameConfig: { format: "strokePlay", game: null, junk: [] },
  };
}

export function toOutingFormValues(details: OutingDetails): OutingFormValues {
  return {
    name: details.name,
    date: details.date,
    holeRange: details.holeRange,
    isSim: details.isSim,
    course: details.course,
    gameConfig: { format: details.format, game: details.game, junk: details.junk },
  };
}

/** Moves an outing to `calendarDate`. A name that is still the default follows the weekday. */
export function changeOutingDate(values: OutingFormValues, calendarDate: string): OutingFormValues {
  const isDefaultName = values.name === getDefaultOutingName(values.date);
  return { ...values, date: calendarDate, name: isDefaultName ? getDefaultOutingName(calendarDate) : values.name };
}
