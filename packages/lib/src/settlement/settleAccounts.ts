import { uniqBy } from "es-toolkit";
import type { Entry } from "../schema/entry";
import type { Member } from "../schema/group";
import type { Account, LedgerTransfer, Party, Payment } from "../schema/ledger";
import { mergeAccounts } from "./accounts";
import { applyTransfers, type Balance, computeTransfers, type Transfer } from "./transfers";

const UNKNOWN_MEMBER_NAME = "Former player";

type Identity = Pick<Account, "id" | "entryId" | "userId" | "name">;

export interface Directory {
  /** Empty for a trip. */
  entries: readonly Entry[];
  members: readonly Member[];
}

/** Returns who `party` is now, after any claim, merge or undone claim. */
function identifyParty({ memberId, entryId }: Party, { entries, members }: Directory): Identity {
  const findMember = (id: string | null | undefined): Member | undefined => members.find((member) => member.id === id);
  const entry = entries.find(({ id }) => id === entryId);
  const ownMemberId = entry?.memberId ?? memberId;
  const id = findMember(ownMemberId)?.mergedIntoMemberId ?? ownMemberId;
  const member = findMember(id);
  return {
    id,
    entryId: entry?.id ?? null,
    userId: member?.userId ?? null,
    name: entry?.displayName ?? member?.name ?? UNKNOWN_MEMBER_NAME,
  };
}

export function getParty({ id, entryId }: Account): Party {
  return { memberId: id, entryId };
}

/** Returns `accounts` under their current identities, with an empty account for a party that has only a payment. */
export function identifyAccounts(
  accounts: readonly Account[],
  payments: readonly Payment[],
  directory: Directory,
): Account[] {
  const parties = payments.flatMap(({ from, to }) => [from, to]);
  return mergeAccounts([
    ...accounts.map((account) => ({ ...account, ...identifyParty(getParty(account), directory) })),
    ...parties.map((party) => ({ ...identifyParty(party, directory), balanceCents: 0, items: [] })),
  ]);
}

/** Returns whether `transfers` clear `balances` with one transfer a pair and nobody both paying and receiving. */
function isDirectSettlement(transfers: readonly Transfer[], balances: readonly Balance[]): boolean {
  const payerIds = new Set(transfers.map((transfer) => transfer.fromId));
  return (
    applyTransfers(balances, transfers).every((balance) => balance.balanceCents === 0) &&
    transfers.every((transfer) => !payerIds.has(transfer.toId)) &&
    uniqBy(transfers, ({ fromId, toId }) => `${fromId}_${toId}`).length === transfers.length
  );
}

interface SettlementInput {
  /** From `identifyAccounts`. */
  accounts: readonly Account[];
  payments: readonly Payment[];
  directory: Directory;
  /** The unpaid transfers that players have already seen. They are kept while valid, since one may be under way. */
  announcedTransfers: readonly Transfer[];
}

/** Returns the transfers that remain after `payments`, followed by a paid transfer for each payment. */
export function settleAccounts({
  accounts,
  payments,
  directory,
  announcedTransfers,
}: SettlementInput): LedgerTransfer[] {
  const paidTransfers = payments.map(({ id, from, to, amountCents }) => ({
    fromId: identifyParty(from, directory).id,
    toId: identifyParty(to, directory).id,
    amountCents,
    paymentId: id,
  }));
  const outstandingBalances = applyTransfers(accounts, paidTransfers);
  const unpaidTransfers = isDirectSettlement(announcedTransfers, outstandingBalances)
    ? announcedTransfers
    : computeTransfers(outstandingBalances);
  return [
    ...unpaidTransfers.map((transfer) => ({ ...transfer, paymentId: null })),
    // A payment between two members who have since been merged moves nothing.
    ...paidTransfers.filter(({ fromId, toId }) => fromId !== toId),
  ];
}
