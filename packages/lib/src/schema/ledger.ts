import { z } from "zod";
import type { CollectionDefinition } from "./collection";
import { type EventScope, eventScopeSchema, getEventPath } from "./eventScope";
import { idSchema, timestampSchema } from "./primitives";

/** One person's money in an outing or a trip. */
const accountSchema = z.object({
  /** The member id, after following a merge. */
  id: idSchema,
  /** Null in a trip, and for someone who has left the roster since a payment. */
  entryId: idSchema.nullable(),
  /** Null for a guest. */
  userId: idSchema.nullable(),
  name: z.string(),
  /** The sum of `items`, before any payment. */
  balanceCents: z.int(),
  items: z.array(z.object({ label: z.string(), amountCents: z.int() })),
});
export type Account = z.infer<typeof accountSchema>;

/** `fromId` and `toId` are account ids. */
export const transferSchema = z.object({ fromId: idSchema, toId: idSchema, amountCents: z.int().positive() });

const ledgerTransferSchema = transferSchema.extend({
  /** Null while unpaid. */
  paymentId: idSchema.nullable(),
});
export type LedgerTransfer = z.infer<typeof ledgerTransferSchema>;

const ledgerDaySchema = z.object({ outingId: idSchema, label: z.string() });
export type LedgerDay = z.infer<typeof ledgerDaySchema>;

/** Derived from scores, members and payments. An outing has one only while it is finished. */
const ledgerSchema = z.object({
  id: z.string(),
  scope: eventScopeSchema,
  groupId: idSchema,
  /** Set on a trip's day, which has no transfers because the trip settles it. */
  tripId: idSchema.nullable(),
  /** The days that a trip's ledger sums. Empty for an outing. */
  days: z.array(ledgerDaySchema),
  accounts: z.array(accountSchema),
  /** Paid and unpaid. Together they clear every account. */
  transfers: z.array(ledgerTransferSchema),
  /** The Venmo usernames of the accounts that are still owed money. */
  payees: z.array(z.object({ accountId: idSchema, venmoUsername: z.string() })),
  /** This and the next two fields repeat `accounts`, for queries. */
  memberIds: z.array(idSchema),
  owedMemberIds: z.array(idSchema),
  owedUserIds: z.array(idSchema),
});
export type Ledger = z.infer<typeof ledgerSchema>;

export const LEDGER_COLLECTION_ID = "ledger";
export const LEDGER_DOCUMENT_ID = "final";

export function getLedgerCollection(scope: EventScope): CollectionDefinition<Ledger> {
  return { path: `${getEventPath(scope)}/${LEDGER_COLLECTION_ID}`, schema: ledgerSchema };
}

/** The entry identifies the party while it exists, because a claim can change an entry's member. */
const partySchema = z.object({ memberId: idSchema, entryId: idSchema.nullable() });
export type Party = z.infer<typeof partySchema>;

/** Money that changed hands. It outlives the ledger, so that a reopened outing settles only the difference. */
const paymentSchema = z.object({
  id: idSchema,
  from: partySchema,
  to: partySchema,
  amountCents: z.int().positive(),
  markedAt: timestampSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

export function getPaymentCollection(scope: EventScope): CollectionDefinition<Payment> {
  return { path: `${getEventPath(scope)}/payments`, schema: paymentSchema };
}
