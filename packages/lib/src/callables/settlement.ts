import { z } from "zod";
import { eventScopeSchema } from "../schema/eventScope";
import { transferSchema } from "../schema/ledger";
import { idSchema } from "../schema/primitives";
import { defineCallable } from "./defineCallable";

export const markPaidCallable = defineCallable({
  name: "markPaid",
  requestSchema: z.object({
    scope: eventScopeSchema,
    /** The transfer as the user saw it, so that a changed amount is never marked. */
    transfer: transferSchema,
  }),
  responseSchema: z.object({ paymentId: idSchema }),
});

export const undoPaymentCallable = defineCallable({
  name: "undoPayment",
  requestSchema: z.object({ scope: eventScopeSchema, paymentId: idSchema }),
  responseSchema: z.object({}),
});
