import { courseFormValuesSchema } from "@turncard/lib/courses/courseForm";
import { storedOutingDraftSchema } from "@turncard/lib/outings/outingDraft";
import { z } from "zod";
import type { PersistedStore } from "@/stores/createPersistedStore";
import { defineUserStore } from "@/stores/defineUserStore";
import { useSession } from "./useSession";

const setupDraftsSchema = z.object({
  outing: storedOutingDraftSchema.nullable(),
  /** The input of Add a course. */
  course: courseFormValuesSchema.nullable(),
  /** The input of Paste a list. */
  playerListText: z.string(),
});

const getDraftStore = defineUserStore("setupDrafts", setupDraftsSchema, {
  outing: null,
  course: null,
  playerListText: "",
});

/** Returns the store of a captain's unfinished input. Each draft is cleared when it is submitted or discarded. */
export function useSetupDraftStore(): PersistedStore<z.infer<typeof setupDraftsSchema>> {
  return getDraftStore(useSession());
}
