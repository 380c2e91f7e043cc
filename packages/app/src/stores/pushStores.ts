import { z } from "zod";
import { create } from "zustand";
import type { PushPermission } from "@/services/alertServices";
import { defineUserStore } from "./defineUserStore";

/** `permission` is undefined until the system has reported it. */
export const usePushPermissionStore = create<{ permission?: PushPermission }>(() => ({}));

const pushStateSchema = z.object({
  /** The token that this phone last saved for the account. */
  token: z.string().nullable(),
  hasRequestedPermission: z.boolean(),
  /** The outing in which the user closed the banner about blocked notifications. */
  dismissedOutingId: z.string().nullable(),
});

export const getPushStore = defineUserStore("push", pushStateSchema, {
  token: null,
  hasRequestedPermission: false,
  dismissedOutingId: null,
});
