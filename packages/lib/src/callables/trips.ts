import { z } from "zod";
import { LIMITS } from "../limits";
import { handicapIndexSchema } from "../schema/entry";
import { outingDetailsSchema } from "../schema/outing";
import { calendarDateSchema, createNameSchema, idSchema } from "../schema/primitives";
import { cleanName } from "../text/names";
import { defineCallable } from "./defineCallable";
import { displayNameSchema, joinCodeSchema } from "./join";
import { newPlayerListSchema, newPlayerSchema } from "./outings";

const tripKeySchema = z.object({ tripId: idSchema });

const tripDayKeySchema = tripKeySchema.extend({ dayId: idSchema });
export type TripDayKey = z.infer<typeof tripDayKeySchema>;

export const tripNameSchema = createNameSchema("Name the trip.");

/** The phone generates `tripId`, so that a retried request creates one trip. */
export const createTripCallable = defineCallable({
  name: "createTrip",
  requestSchema: tripKeySchema.extend({
    /** Null uses the first group that the caller captains, or creates one. */
    groupId: idSchema.nullable(),
  }),
  responseSchema: z.null(),
});

export const renameTripCallable = defineCallable({
  name: "renameTrip",
  requestSchema: tripKeySchema.extend({ name: tripNameSchema }),
  responseSchema: z.null(),
});

export const deleteTripCallable = defineCallable({
  name: "deleteTrip",
  requestSchema: tripKeySchema,
  responseSchema: z.null(),
});

export const joinTripCallable = defineCallable({
  name: "joinTrip",
  requestSchema: z.object({
    code: joinCodeSchema,
    displayName: displayNameSchema,
    /** The guest whose spot on the roster the caller takes. */
    guestMemberId: idSchema.nullable(),
  }),
  responseSchema: z.null(),
});

export const penciledDaySchema = z.object({
  /** Empty while the course is undecided. */
  courseName: z.string().overwrite(cleanName).max(LIMITS.nameLength, `Use ${LIMITS.nameLength} characters or fewer.`),
  date: calendarDateSchema.nullable(),
});
export type PenciledDay = z.infer<typeof penciledDaySchema>;

/** Edits the penciled day `dayId`, or appends it when the trip has no such day. */
export const saveTripDayCallable = defineCallable({
  name: "saveTripDay",
  requestSchema: tripDayKeySchema.extend(penciledDaySchema.shape),
  responseSchema: z.null(),
});

export const moveTripDayCallable = defineCallable({
  name: "moveTripDay",
  requestSchema: tripDayKeySchema.extend({ targetIndex: z.int().min(0).lt(LIMITS.daysPerTrip) }),
  responseSchema: z.null(),
});

export const removeTripDayCallable = defineCallable({
  name: "removeTripDay",
  requestSchema: tripDayKeySchema,
  responseSchema: z.null(),
});

export const openTripDayCallable = defineCallable({
  name: "openTripDay",
  requestSchema: tripDayKeySchema.extend({
    details: outingDetailsSchema,
    /** The trip's players who are not listed sit the day out. A listed player who is not on the trip joins it. */
    players: newPlayerListSchema,
  }),
  responseSchema: z.object({ outingId: idSchema }),
});

const newTripPlayerSchema = newPlayerSchema.pick({
  name: true,
  isCaller: true,
  memberId: true,
  email: true,
  handicapIndex: true,
});

/** A player who is already on the trip keeps their spot, and takes the `handicapIndex` given, if any. */
export const addTripPlayersCallable = defineCallable({
  name: "addTripPlayers",
  requestSchema: tripKeySchema.extend({ players: z.array(newTripPlayerSchema).max(LIMITS.playersPerOuting) }),
  responseSchema: z.null(),
});

export const setTripHandicapCallable = defineCallable({
  name: "setTripHandicap",
  requestSchema: tripKeySchema.extend({ memberId: idSchema, handicapIndex: handicapIndexSchema.nullable() }),
  responseSchema: z.null(),
});

export const removeTripPlayerCallable = defineCallable({
  name: "removeTripPlayer",
  requestSchema: tripKeySchema.extend({ memberId: idSchema }),
  responseSchema: z.null(),
});
