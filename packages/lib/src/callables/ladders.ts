import { uniq } from "es-toolkit";
import { z } from "zod";
import { LIMITS } from "../limits";
import { matchResultSchema } from "../schema/ladder";
import { createNameSchema, idSchema } from "../schema/primitives";
import { defineCallable } from "./defineCallable";

const ladderKeySchema = z.object({ groupId: idSchema, ladderId: idSchema });
export type LadderKey = z.infer<typeof ladderKeySchema>;

const challengeKeySchema = ladderKeySchema.extend({ challengeId: idSchema });
export type ChallengeKey = z.infer<typeof challengeKeySchema>;

export const ladderFormSchema = z.object({
  name: createNameSchema("Name the ladder."),
  /** Top rung first. */
  memberIds: z
    .array(idSchema)
    .min(2, "A ladder needs at least two players.")
    .max(LIMITS.membersPerGroup)
    .refine((memberIds) => uniq(memberIds).length === memberIds.length, "Each player gets one rung."),
});
export type LadderFormValues = z.infer<typeof ladderFormSchema>;

/** The phone generates `ladderId`, so that a retried request creates one ladder. */
export const createLadderCallable = defineCallable({
  name: "createLadder",
  requestSchema: ladderKeySchema.extend(ladderFormSchema.shape),
  responseSchema: z.null(),
});

export const updateLadderCallable = defineCallable({
  name: "updateLadder",
  requestSchema: ladderKeySchema.extend({
    ...ladderFormSchema.shape,
    /** The rungs that the captain started from, so that an edit cannot revert a result reported meanwhile. */
    baseMemberIds: z.array(idSchema).max(LIMITS.membersPerGroup),
  }),
  responseSchema: z.null(),
});

export const deleteLadderCallable = defineCallable({
  name: "deleteLadder",
  requestSchema: ladderKeySchema,
  responseSchema: z.null(),
});

export const joinLadderCallable = defineCallable({
  name: "joinLadder",
  requestSchema: ladderKeySchema,
  responseSchema: z.null(),
});

export const crownChampionCallable = defineCallable({
  name: "crownChampion",
  requestSchema: ladderKeySchema,
  responseSchema: z.null(),
});

export const relaunchLadderCallable = defineCallable({
  name: "relaunchLadder",
  requestSchema: ladderKeySchema,
  responseSchema: z.null(),
});

/** The caller is the challenger, or a captain acting for a guest. The phone generates `challengeId`. */
export const issueChallengeCallable = defineCallable({
  name: "issueChallenge",
  requestSchema: challengeKeySchema.extend({ challengerId: idSchema, defenderId: idSchema }),
  responseSchema: z.null(),
});

export const voidChallengeCallable = defineCallable({
  name: "voidChallenge",
  requestSchema: challengeKeySchema,
  responseSchema: z.null(),
});

export const reportMatchCallable = defineCallable({
  name: "reportMatch",
  requestSchema: challengeKeySchema.extend({ result: matchResultSchema }),
  responseSchema: z.null(),
});

export const correctMatchCallable = defineCallable({ ...reportMatchCallable, name: "correctMatch" });
