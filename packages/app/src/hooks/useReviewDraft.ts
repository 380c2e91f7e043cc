import { rowDraftsSchema } from "@turncard/lib/review/rowDrafts";
import { omit } from "es-toolkit";
import { z } from "zod";
import { useStore } from "zustand";
import { defineUserStore } from "@/stores/defineUserStore";
import type { Session } from "@/stores/session";
import { useSession } from "./useSession";

/** An absent field takes its default: the scanned foursome, and the rows that `matchRows` proposes. */
const reviewDraftSchema = z
  .object({ foursome: z.int(), rowDrafts: rowDraftsSchema, areRowsConfirmed: z.boolean() })
  .partial();
type ReviewDraft = z.infer<typeof reviewDraftSchema>;

const getDraftStore = defineUserStore(
  "reviewDrafts",
  z.object({ draftByCardId: z.record(z.string(), reviewDraftSchema) }),
  { draftByCardId: {} },
);

/** A card's answers in Review. They post nothing, and survive leaving the screen or the app. */
export function useReviewDraft(cardId: string): [ReviewDraft, (change: ReviewDraft) => void] {
  const store = getDraftStore(useSession());
  const draft = useStore(store, (state) => state.draftByCardId[cardId]);

  function updateDraft(change: ReviewDraft): void {
    store.setState(({ draftByCardId }) => ({
      draftByCardId: { ...draftByCardId, [cardId]: { ...draftByCardId[cardId], ...change } },
    }));
  }

  return [draft ?? {}, updateDraft];
}

export function removeReviewDraft(session: Session, cardId: string): void {
  getDraftStore(session).setState(({ draftByCardId }) => ({ draftByCardId: omit(draftByCardId, [cardId]) }));
}
