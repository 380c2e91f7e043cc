import { z } from "zod";
import { extractJoinCode, JOIN_CODE_LENGTH } from "../join/joinCode";
import { eventScopeSchema } from "../schema/eventScope";
import { gameConfigSchema } from "../schema/gameConfig";
import { holeRangeSchema } from "../schema/outing";
import {
  calendarDateSchema,
  createNameSchema,
  foursomeNumberSchema,
  holeNumberSchema,
  idSchema,
} from "../schema/primitives";
import { defineCallable } from "./defineCallable";
import { tripPreviewSchema } from "./tripPreview";

export const joinCodeSchema = z
  .string()
  .overwrite(extractJoinCode)
  .length(JOIN_CODE_LENGTH, "A code has six characters.");

export const displayNameSchema = createNameSchema("Enter the name to show on the leaderboard.");

const foursomePreviewSchema = z.object({
  foursome: foursomeNumberSchema,
  startHole: holeNumberSchema,
  playerNames: z.array(z.string()),
});
export type FoursomePreview = z.infer<typeof foursomePreviewSchema>;

/** An unclaimed entry under the caller's sign-up name. `playerNames` lists the rest of its foursome. */
const guestSpotSchema = foursomePreviewSchema.extend({
  entryId: idSchema,
  /** Null in a scramble, where only the team gets strokes. */
  playingHandicap: z.int().nullable(),
});
export type GuestSpot = z.infer<typeof guestSpotSchema>;

const outingPreviewSchema = z.object({
  kind: z.literal("outing"),
  outingId: idSchema,
  name: z.string(),
  courseName: z.string(),
  date: calendarDateSchema,
  holeRange: holeRangeSchema,
  isSim: z.boolean(),
  gameConfig: gameConfigSchema,
  captainName: z.string().nullable(),
  hasJoined: z.boolean(),
  guestSpots: z.array(guestSpotSchema),
  /** Foursomes with room for another player. */
  openFoursomes: z.array(foursomePreviewSchema),
});
export type OutingPreview = z.infer<typeof outingPreviewSchema>;

const codePreviewSchema = z.discriminatedUnion("kind", [outingPreviewSchema, tripPreviewSchema]);

export const previewCodeCallable = defineCallable({
  name: "previewCode",
  requestSchema: z.object({ code: joinCodeSchema }),
  responseSchema: codePreviewSchema,
});

const spotChoiceSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("guestSpot"), entryId: idSchema }),
  z.object({ kind: z.literal("foursome"), foursome: foursomeNumberSchema }),
  z.object({ kind: z.literal("newFoursome") }),
]);
export type SpotChoice = z.infer<typeof spotChoiceSchema>;

export const joinOutingCallable = defineCallable({
  name: "joinOuting",
  requestSchema: z.object({ code: joinCodeSchema, displayName: displayNameSchema, spot: spotChoiceSchema }),
  responseSchema: z.object({ outingId: idSchema }),
});

export const replaceJoinCodeCallable = defineCallable({
  name: "replaceJoinCode",
  requestSchema: z.object({ scope: eventScopeSchema }),
  responseSchema: z.null(),
});
