import { sumBy } from "es-toolkit";

/** The search visits at most 2^20 subsets. */
const MAX_EXACT_BALANCE_COUNT = 20;

export interface Balance {
  id: string;
  /** Positive when owed money. */
  balanceCents: number;
}

export interface Transfer {
  fromId: string;
  toId: string;
  amountCents: number;
}

/** Some minimal settlement always pairs two opposite balances, so pairing them first loses nothing. */
function pairOpposites(balances: readonly Balance[]): { pairs: Balance[][]; unpaired: Balance[] } {
  const pairs: Balance[][] = [];
  const unpaired: Balance[] = [];
  for (const balance of balances) {
    const oppositeIndex = unpaired.findIndex((other) => other.balanceCents === -balance.balanceCents);
    if (oppositeIndex === -1) unpaired.push(balance);
    else pairs.push([...unpaired.splice(oppositeIndex, 1), balance]);
  }
  return { pairs, unpaired };
}

function getLowestBitIndex(mask: number): number {
  return 31 - Math.clz32(mask & -mask);
}

/**
 * Partitions `balances` into the most groups that each sum to zero. A group of k balances needs k − 1 transfers, so
 * the most groups gives the fewest transfers.
 *
 * The search removes one balance at a time from a subset, held as a bit mask, and counts a group whenever the rest
 * sums to zero. A subset with a non-zero sum must lose a balance of the same sign before it can reach zero, so only
 * those are tried, and only the first of several equal ones.
 */
function partitionIntoZeroSumGroups(balances: readonly Balance[]): Balance[][] {
  const sortedBalances = [...balances].sort((first, second) => first.balanceCents - second.balanceCents);
  const amounts = sortedBalances.map((balance) => balance.balanceCents);
  const debtorMask = (1 << amounts.filter((amount) => amount < 0).length) - 1;
  const groupCountByMask = new Int8Array(1 << amounts.length).fill(-1);
  const removedIndexByMask = new Int8Array(1 << amounts.length);

  function countGroups(mask: number, sumCents: number): number {
    if (mask === 0) return 0;
    const knownCount = groupCountByMask[mask] ?? -1;
    if (knownCount >= 0) return knownCount;

    let bestCount = -1;
    let triedAmount = 0;
    let candidateMask = mask & (sumCents > 0 ? ~debtorMask : debtorMask);
    while (candidateMask !== 0) {
      const index = getLowestBitIndex(candidateMask);
      candidateMask ^= 1 << index;
      const amount = amounts[index] ?? 0;
      if (amount === triedAmount) continue;
      triedAmount = amount;
      const count = countGroups(mask ^ (1 << index), sumCents - amount);
      if (count > bestCount) {
        bestCount = count;
        removedIndexByMask[mask] = index;
      }
      // The groups can be formed in any order, so one start for the next group is enough.
      if (sumCents === 0) break;
    }
    const groupCount = bestCount + (sumCents === 0 ? 1 : 0);
    groupCountByMask[mask] = groupCount;
    return groupCount;
  }

  let mask = (1 << amounts.length) - 1;
  countGroups(mask, 0);

  const groups: Balance[][] = [];
  let group: Balance[] = [];
  while (mask !== 0) {
    const index = removedIndexByMask[mask] ?? 0;
    mask ^= 1 << index;
    group.push(...sortedBalances.slice(index, index + 1));
    if (sumBy(group, (balance) => balance.balanceCents) === 0) {
      groups.push(group);
      group = [];
    }
  }
  return groups;
}

/** Matches debtors to creditors, largest first. Each transfer clears a balance, and the last clears two. */
function settleGroup(group: readonly Balance[]): Transfer[] {
  const largestFirst = [...group].sort((first, second) => Math.abs(second.balanceCents) - Math.abs(first.balanceCents));
  const creditors = largestFirst
    .filter((balance) => balance.balanceCents > 0)
    .map(({ id, balanceCents }) => ({ id, owedCents: balanceCents }));
  const transfers: Transfer[] = [];
  for (const debtor of largestFirst.filter((balance) => balance.balanceCents < 0)) {
    let debtCents = -debtor.balanceCents;
    for (const creditor of creditors) {
      const amountCents = Math.min(debtCents, creditor.owedCents);
      if (amountCents === 0) continue;
      transfers.push({ fromId: debtor.id, toId: creditor.id, amountCents });
      debtCents -= amountCents;
      creditor.owedCents -= amountCents;
    }
  }
  return transfers;
}

/**
 * Returns transfers that clear `balances`: the fewest possible for up to `MAX_EXACT_BALANCE_COUNT` non-zero balances,
 * and at most n − 1 beyond that. Equal input gives equal output.
 */
export function computeTransfers(balances: readonly Balance[]): Transfer[] {
  const totalCents = sumBy(balances, (balance) => balance.balanceCents);
  if (totalCents !== 0) throw new RangeError(`balances must sum to 0, received a sum of ${totalCents}`);
  const { pairs, unpaired } = pairOpposites(balances.filter((balance) => balance.balanceCents !== 0));
  const groups = unpaired.length <= MAX_EXACT_BALANCE_COUNT ? partitionIntoZeroSumGroups(unpaired) : [unpaired];
  return [...groups, ...pairs].flatMap(settleGroup);
}

/** Returns what remains of `balances` once `transfers` are paid. */
export function applyTransfers(balances: readonly Balance[], transfers: readonly Transfer[]): Balance[] {
  const centsById = new Map(balances.map(({ id, balanceCents }) => [id, balanceCents]));
  for (const { fromId, toId, amountCents } of transfers) {
    centsById.set(fromId, (centsById.get(fromId) ?? 0) + amountCents);
    centsById.set(toId, (centsById.get(toId) ?? 0) - amountCents);
  }
  return [...centsById].map(([id, balanceCents]) => ({ id, balanceCents }));
}
