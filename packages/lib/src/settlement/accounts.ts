import { groupBy, sumBy } from "es-toolkit";
import type { BalanceItem } from "../games/gameResult";
import type { Entry } from "../schema/entry";
import type { Account } from "../schema/ledger";

/** Returns an account for each of `entries` that is in the money, in the same order. */
export function createAccounts(entries: readonly Entry[], balanceItems: readonly BalanceItem[]): Account[] {
  const itemsByEntryId = groupBy(balanceItems, (item) => item.entryId);
  return entries
    .filter((entry) => entry.isInMoney)
    .map(({ id: entryId, memberId, userId, displayName }) => {
      const items = (itemsByEntryId[entryId] ?? []).map(({ label, amountCents }) => ({ label, amountCents }));
      const balanceCents = sumBy(items, (item) => item.amountCents);
      return { id: memberId, entryId, userId, name: displayName, balanceCents, items };
    });
}

/** Combines accounts with an equal id. The first supplies the identity. */
export function mergeAccounts(accounts: readonly Account[]): Account[] {
  const accountById = new Map<string, Account>();
  for (const account of accounts) {
    const merged = accountById.get(account.id) ?? { ...account, balanceCents: 0, items: [] };
    accountById.set(account.id, {
      ...merged,
      balanceCents: merged.balanceCents + account.balanceCents,
      items: [...merged.items, ...account.items],
    });
  }
  return [...accountById.values()];
}

/** Returns a trip's accounts, with one item for each day that a member played. */
export function combineDayAccounts(days: readonly { label: string; accounts: readonly Account[] }[]): Account[] {
  return mergeAccounts(
    days.flatMap(({ label, accounts }) =>
      accounts.map((account) => ({ ...account, entryId: null, items: [{ label, amountCents: account.balanceCents }] })),
    ),
  );
}

/** A payer or a payee may mark or unmark a payment. So may a captain when either of them is a guest. */
export function canMarkPayment(
  parties: readonly Pick<Account, "userId">[],
  userId: string,
  isCaptain: boolean,
): boolean {
  return parties.some((party) => party.userId === userId || (isCaptain && party.userId === null));
}

export function getAccount(accounts: readonly Account[], id: string): Account {
  const account = accounts.find((candidate) => candidate.id === id);
  if (!account) throw new RangeError(`no account has id ${id}`);
  return account;
}
