import { z } from "zod";
import { timestampSchema } from "../schema/primitives";
import { defineCallable } from "./defineCallable";

export const getServerTimeCallable = defineCallable({
  name: "getServerTime",
  timeoutMs: 8000,
  requestSchema: z.null(),
  responseSchema: z.object({ serverTime: timestampSchema }),
});
