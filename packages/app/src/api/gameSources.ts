import type { EventScope } from "@turncard/lib/schema/eventScope";
import { getJunkEventCollection, type JunkEventDocument } from "@turncard/lib/schema/junkEvent";
import {
  getLedgerCollection,
  getPaymentCollection,
  LEDGER_DOCUMENT_ID,
  type Ledger,
  type Payment,
} from "@turncard/lib/schema/ledger";
import { getWolfPickCollection, type WolfPickDocument } from "@turncard/lib/schema/wolfPick";
import { createOptionalDocumentSource, createQuerySource, type LiveSource } from "./liveSource";

export function getJunkEventsSource(outingId: string): LiveSource<JunkEventDocument[]> {
  return createQuerySource(getJunkEventCollection(outingId));
}

export function getWolfPicksSource(outingId: string): LiveSource<WolfPickDocument[]> {
  return createQuerySource(getWolfPickCollection(outingId));
}

export function getLedgerSource(scope: EventScope): LiveSource<Ledger | null> {
  return createOptionalDocumentSource(getLedgerCollection(scope), LEDGER_DOCUMENT_ID);
}

export function getPaymentsSource(scope: EventScope): LiveSource<Payment[]> {
  return createQuerySource(getPaymentCollection(scope));
}
