import { mapValues } from "es-toolkit";
import { z } from "zod";
import { scoreValueSchema } from "../schema/score";
import { notationSchema } from "./cardReading";

const sumNameSchema = z.enum(["out", "in", "total"]);
export type SumName = z.infer<typeof sumNameSchema>;

/** What the user has decided in Review about one player. */
const rowDraftSchema = z.object({
  /** An index into the reading's `rows`; null when the player is not on the card. */
  candidateIndex: z.int().nullable(),
  /** Null uses the notation that the reader chose. */
  notation: notationSchema.nullable(),
  answerByHole: z.record(z.string(), scoreValueSchema),
  /** Written sums that the user has answered a question about. They are not checked again. */
  settledSums: z.array(sumNameSchema),
});
export type RowDraft = z.infer<typeof rowDraftSchema>;

/** Keyed by the entry id of each scorecard row's player. */
export const rowDraftsSchema = z.record(z.string(), rowDraftSchema);
export type RowDrafts = z.infer<typeof rowDraftsSchema>;

export function createRowDraft(candidateIndex: number | null): RowDraft {
  return { candidateIndex, notation: null, answerByHole: {}, settledSums: [] };
}

/** Gives a candidate row to `entryId`. Its previous holder gets `entryId`'s row in exchange; answers move with rows. */
export function assignCandidate(drafts: RowDrafts, entryId: string, candidateIndex: number | null): RowDrafts {
  const previousDraft = drafts[entryId] ?? createRowDraft(null);
  const assignedDraft =
    Object.values(drafts).find((draft) => candidateIndex !== null && draft.candidateIndex === candidateIndex) ??
    createRowDraft(candidateIndex);
  return {
    ...mapValues(drafts, (draft) => (draft === assignedDraft ? previousDraft : draft)),
    [entryId]: assignedDraft,
  };
}
