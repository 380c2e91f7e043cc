import type { Entry } from "@turncard/lib/schema/entry";
import { getMemberCollection, type Member } from "@turncard/lib/schema/group";
import { type Account, getPaymentCollection, LEDGER_DOCUMENT_ID, type Ledger } from "@turncard/lib/schema/ledger";
import { getSettingsCollection, SETTINGS_DOCUMENT_ID } from "@turncard/lib/schema/userSettings";
import { identifyAccounts, settleAccounts } from "@turncard/lib/settlement/settleAccounts";
import { uniq } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";
import { findDocument, openCollection, readDocuments } from "../database/documents";
import { getLedgerReference } from "./ledgerDocuments";

/** A ledger without the fields that `writeLedger` derives. */
type LedgerContent = Pick<Ledger, "scope" | "groupId" | "tripId" | "days" | "accounts" | "transfers">;

function findOwedAccounts({ accounts, transfers }: LedgerContent): Account[] {
  return accounts.filter(({ id }) => transfers.some(({ toId, paymentId }) => toId === id && paymentId === null));
}

async function readPayees(transaction: Transaction, accounts: readonly Account[]): Promise<Ledger["payees"]> {
  const payees = await Promise.all(
    accounts.map(async ({ id: accountId, userId }) => {
      if (userId === null) return [];
      const reference = openCollection(getSettingsCollection(userId)).doc(SETTINGS_DOCUMENT_ID);
      const venmoUsername = (await findDocument(reference, transaction))?.venmoUsername;
      return venmoUsername ? [{ accountId, venmoUsername }] : [];
    }),
  );
  return payees.flat();
}

/** Stores `content` with its payees' current Venmo usernames. It reads and then writes. */
export async function writeLedger(transaction: Transaction, content: LedgerContent): Promise<void> {
  const owedAccounts = findOwedAccounts(content);
  transaction.set(getLedgerReference(content.scope), {
    ...content,
    id: LEDGER_DOCUMENT_ID,
    payees: await readPayees(transaction, owedAccounts),
    memberIds: content.accounts.map((account) => account.id),
    owedMemberIds: owedAccounts.map((account) => account.id),
    owedUserIds: owedAccounts.flatMap((account) => account.userId ?? []),
  });
}

async function readMembersById(transaction: Transaction, groupId: string, ids: readonly string[]): Promise<Member[]> {
  if (ids.length === 0) return [];
  const collection = openCollection(getMemberCollection(groupId));
  const snapshots = await transaction.getAll(...uniq(ids).map((id) => collection.doc(id)));
  return snapshots.flatMap((snapshot) => snapshot.data() ?? []);
}

interface ReconcileOptions {
  /** The outing's roster. Empty for a trip. */
  entries: readonly Entry[];
  /** A payment that the caller deletes in the same transaction. */
  undonePaymentId?: string;
}

/** Stores `content` after bringing its accounts and transfers in line with the members and the payments. It reads and then writes. */
export async function reconcileLedger(
  transaction: Transaction,
  content: LedgerContent,
  { entries, undonePaymentId }: ReconcileOptions,
): Promise<void> {
  const { scope, groupId } = content;
  const storedPayments = await readDocuments(
    openCollection(getPaymentCollection(scope)).orderBy("markedAt"),
    transaction,
  );
  const payments = storedPayments.filter((payment) => payment.id !== undonePaymentId);
  const members = await readMembersById(transaction, groupId, [
    ...entries.map((entry) => entry.memberId),
    ...content.accounts.map((account) => account.id),
    ...payments.flatMap(({ from, to }) => [from.memberId, to.memberId]),
  ]);
  const mergeTargetIds = members.flatMap((member) => member.mergedIntoMemberId ?? []);
  const mergeTargets = await readMembersById(transaction, groupId, mergeTargetIds);

  const directory = { entries, members: [...members, ...mergeTargets] };
  const accounts = identifyAccounts(content.accounts, payments, directory);
  const announcedTransfers = content.transfers.filter(
    ({ paymentId }) => paymentId === null || paymentId === undonePaymentId,
  );
  const transfers =
    content.tripId === null ? settleAccounts({ accounts, payments, directory, announcedTransfers }) : [];
  await writeLedger(transaction, { ...content, accounts, transfers });
}
