import { markPaidCallable, undoPaymentCallable } from "@turncard/lib/callables/settlement";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { type EventScope, getEventPath } from "@turncard/lib/schema/eventScope";
import { getPaymentCollection, type Ledger } from "@turncard/lib/schema/ledger";
import { canMarkPayment, getAccount } from "@turncard/lib/settlement/accounts";
import { getParty } from "@turncard/lib/settlement/settleAccounts";
import type { Transfer } from "@turncard/lib/settlement/transfers";
import type { Transaction } from "firebase-admin/firestore";
import { readEventAsParticipant } from "../access/readEvent";
import { implementCallable } from "../callables/implementCallable";
import { openCollection } from "../database/documents";
import { readEntries } from "../outings/outingDocuments";
import { findLedger, runLedgerTransaction } from "./ledgerDocuments";
import { reconcileLedger, writeLedger } from "./writeLedger";

interface LedgerAccess {
  ledger: Ledger;
  userId: string;
  isCaptain: boolean;
}

async function readLedgerAsParticipant(
  scope: EventScope,
  userId: string,
  transaction: Transaction,
): Promise<LedgerAccess> {
  const { group } = await readEventAsParticipant(scope, userId, transaction);
  const ledger = await findLedger(scope, transaction);
  if (!ledger) throw new RequestError("settlementNotFinal", `${getEventPath(scope)} has no ledger`);
  return { ledger, userId, isCaptain: group.captainIds.includes(userId) };
}

function requirePaymentParty({ ledger, userId, isCaptain }: LedgerAccess, { fromId, toId }: Transfer): void {
  const parties = [getAccount(ledger.accounts, fromId), getAccount(ledger.accounts, toId)];
  if (!canMarkPayment(parties, userId, isCaptain)) {
    throw new RequestError("notPaymentParty", `user ${userId} may not mark the transfer from ${fromId} to ${toId}`);
  }
}

/** Idempotent: when payer and payee both mark a transfer, it is paid once. */
export const markPaid = implementCallable(markPaidCallable, ({ scope, transfer }, { userId }) =>
  runLedgerTransaction(scope, async (transaction) => {
    const access = await readLedgerAsParticipant(scope, userId, transaction);
    const { ledger } = access;
    const { fromId, toId, amountCents } = transfer;
    const matches = ledger.transfers.filter(
      (candidate) => candidate.fromId === fromId && candidate.toId === toId && candidate.amountCents === amountCents,
    );
    const match = matches.find((candidate) => candidate.paymentId === null) ?? matches[0];
    if (!match) {
      throw new RequestError(
        "transferChanged",
        `the ledger has no transfer of ${amountCents} from ${fromId} to ${toId}`,
      );
    }
    requirePaymentParty(access, match);
    if (match.paymentId !== null) return { paymentId: match.paymentId };

    const reference = openCollection(getPaymentCollection(scope)).doc();
    const transfers = ledger.transfers.map((other) =>
      other === match ? { ...match, paymentId: reference.id } : other,
    );
    await writeLedger(transaction, { ...ledger, transfers });
    transaction.create(reference, {
      id: reference.id,
      from: getParty(getAccount(ledger.accounts, fromId)),
      to: getParty(getAccount(ledger.accounts, toId)),
      amountCents,
      markedAt: Date.now(),
    });
    return { paymentId: reference.id };
  }),
);

/** Idempotent: a payment that is already undone changes nothing. */
export const undoPayment = implementCallable(undoPaymentCallable, ({ scope, paymentId }, { userId }) =>
  runLedgerTransaction(scope, async (transaction) => {
    const access = await readLedgerAsParticipant(scope, userId, transaction);
    const transfer = access.ledger.transfers.find((candidate) => candidate.paymentId === paymentId);
    if (!transfer) return {};
    requirePaymentParty(access, transfer);

    const entries = scope.kind === "outing" ? await readEntries(scope.id, transaction) : [];
    await reconcileLedger(transaction, access.ledger, { entries, undonePaymentId: paymentId });
    transaction.delete(openCollection(getPaymentCollection(scope)).doc(paymentId));
    return {};
  }),
);
