import { z } from "zod";
import { personNameSchema } from "../schema/user";
import { defineCallable } from "./defineCallable";

export const renameAccountCallable = defineCallable({
  name: "renameAccount",
  requestSchema: personNameSchema,
  responseSchema: z.null(),
});

export const deleteAccountCallable = defineCallable({
  name: "deleteAccount",
  timeoutMs: 60_000,
  requestSchema: z.null(),
  responseSchema: z.null(),
});
