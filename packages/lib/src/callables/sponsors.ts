import { z } from "zod";
import { idSchema } from "../schema/primitives";
import { sponsorSchema } from "../schema/sponsor";
import { defineCallable } from "./defineCallable";

/** Replaces the sponsor with the same id, or adds it. The phone generates the id, so a retry adds one sponsor. */
export const saveSponsorCallable = defineCallable({
  name: "saveSponsor",
  requestSchema: z.object({ outingId: idSchema, sponsor: sponsorSchema }),
  responseSchema: z.null(),
});

export const removeSponsorCallable = defineCallable({
  name: "removeSponsor",
  requestSchema: z.object({ outingId: idSchema, sponsorId: idSchema }),
  responseSchema: z.null(),
});
