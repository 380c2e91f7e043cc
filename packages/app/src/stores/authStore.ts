import { signUpSchema } from "@turncard/lib/callables/auth";
import { z } from "zod";
import { createPersistedStore } from "./createPersistedStore";

const authStateSchema = z.object({
  /** Saved so that start-up does not wait for Firebase Authentication, which first tries the network. */
  userId: z.string().nullable(),
  /** Set while a sign-in code is awaited. The system can end the app while the user reads their mail. */
  pendingSignUp: signUpSchema.nullable(),
  /** The code of a join link that has not been shown yet. */
  pendingJoinCode: z.string().nullable(),
});

export const useAuthStore = createPersistedStore("turncard:auth", authStateSchema, {
  userId: null,
  pendingSignUp: null,
  pendingJoinCode: null,
});
