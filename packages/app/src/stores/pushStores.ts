import { z } from "zod";
import { create } from "zustand";
import type { PushPermission } from "@/services/alertServices";
import { defineUserStore } from "./defineUserStore";

/** `permission` is undefined until the system has reported it. */
export const usePushPermissionStore = create<{ permission?: PushPermission }>(() => ({}));

/** The token that this phone last saved for the account. */
export const getPushTokenStore = defineUserStore("pushToken", z.object({ token: z.string().nullable() }), {
  token: null,
});
