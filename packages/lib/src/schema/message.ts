import { z } from "zod";
import { idSchema, timestampSchema } from "./primitives";

export const messageSchema = z.object({
  id: z.string(),
  ownerId: idSchema,
  authorName: z.string(),
  text: z.string(),
  kind: z.enum(["chat", "notice", "beerCart"]),
  sentAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;
