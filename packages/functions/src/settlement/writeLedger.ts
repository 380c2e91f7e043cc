import type { Entry } from "@turncard/lib/schema/entry";
import type { Member } from "@turncard/lib/schema/group";
import { type Account, getPaymentCollection, LEDGER_DOCUMENT_ID, type Ledger } from "@turncard/lib/schema/ledger";
import { getSettingsCollection, SETTINGS_DOCUMENT_ID, userSettingsSchema } from "@turncard/lib/schema/userSettings";
import { identifyAccounts, settleAccounts } from "@turncard/lib/settlement/settleAccounts";
import { compact, uniq } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";
import { findDocuments, openCollection, readDocuments } from "../database/documents";
import { getMemberReference } from "../groups/groupDocuments";
import { getLedgerReference } from "./ledgerDocuments";

/** A ledger without the fields that `writeLedger` derives. */
type LedgerContent = Pick<Ledger, "scope" | "groupId" | "tripId" | "days" | "accounts" | "transfers">;

/** Only fields that the security rules validate fully, so that no player's settings can make Finish fail. */
const payeeSettingsSchema = userSettingsSchema.pick({ id: true, ownerId: true, venmoUsername: true });

function findOwedAccounts({ accounts, transfers }: LedgerContent): Account[] {
  return accounts.filter(({ id }) => transfers.some(({ toId, paymentId }) => toId === id && paymentId === null));
}

async function readPayees(transaction: Transaction, accounts: readonly Account[]): Promise<Ledger["payees"]> {
  const references = compact(accounts.map(({ userId }) => userId)).map((userId) =>
    openCollection({ ...getSettingsCollection(userId), schema: payeeSettingsSchema }).doc(SETTINGS_DOCUMENT_ID),
  );
  const payeeSettings = compact(await findDocuments(references, transaction));
  return accounts.flatMap(({ id: accountId, userId }) => {
    const venmoUsername = payeeSettings.find(({ ownerId }) => ownerId === userId)?.venmoUsername;
    return venmoUsername ? { accountId, venmoUsername } : [];
  });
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
  const references = uniq(ids).map((id) => getMemberReference(groupId, id));
  return compact(await findDocuments(references, transaction));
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
