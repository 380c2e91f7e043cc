import { z } from "zod";
import { claimKeySchema, claimSchema } from "../schema/claim";
import { calendarDateSchema, idSchema } from "../schema/primitives";
import { defineCallable } from "./defineCallable";

const guestKeySchema = claimKeySchema.omit({ userId: true });

const claimOfferSchema = guestKeySchema.extend({
  state: z.enum(["immediate", "needsApproval", "pending", "refused"]),
  roundCount: z.int(),
  /** The month of the latest round, as `YYYY-MM`. */
  latestMonth: z.string(),
  /** Null when a matching name is all that connects the caller to the guest. */
  details: z
    .object({
      groupName: z.string(),
      guestName: z.string(),
      /** Newest first. */
      latestOutings: z.array(
        z.object({ id: idSchema, name: z.string(), date: calendarDateSchema, isSim: z.boolean() }),
      ),
    })
    .nullable(),
});
export type ClaimOffer = z.infer<typeof claimOfferSchema>;

const claimSummarySchema = z.object({ claimableRoundCount: z.int(), pendingRoundCount: z.int() });
export type ClaimSummary = z.infer<typeof claimSummarySchema>;

/** The counts that Home shows. It reads far less than `listClaimOffers`. */
export const getClaimSummaryCallable = defineCallable({
  name: "getClaimSummary",
  requestSchema: z.null(),
  responseSchema: claimSummarySchema,
});

export const listClaimOffersCallable = defineCallable({
  name: "listClaimOffers",
  requestSchema: z.null(),
  responseSchema: z.array(claimOfferSchema),
});

export const claimGuestCallable = defineCallable({
  name: "claimGuest",
  requestSchema: guestKeySchema,
  responseSchema: claimSchema.pick({ status: true }),
});

export const dismissClaimOfferCallable = defineCallable({
  name: "dismissClaimOffer",
  requestSchema: guestKeySchema,
  responseSchema: z.null(),
});

/** A captain approves a request, or links a guest to one of the group's accounts without one. */
export const linkGuestCallable = defineCallable({
  name: "linkGuest",
  requestSchema: claimKeySchema,
  responseSchema: z.null(),
});

export const declineClaimCallable = defineCallable({
  name: "declineClaim",
  requestSchema: claimKeySchema,
  responseSchema: z.null(),
});

export const undoClaimCallable = defineCallable({
  name: "undoClaim",
  requestSchema: claimKeySchema,
  responseSchema: z.null(),
});
