import { z } from "zod";
import { defineUserStore } from "./defineUserStore";

const messageStateSchema = z.object({
  draftByScopeId: z.record(z.string(), z.string()),
  /** `sentAt` of the newest message that this phone has shown. */
  lastReadAtByScopeId: z.record(z.string(), z.number()),
  dismissedBeerCartId: z.string().nullable(),
});

export const getMessageStore = defineUserStore("messages", messageStateSchema, {
  draftByScopeId: {},
  lastReadAtByScopeId: {},
  dismissedBeerCartId: null,
});
