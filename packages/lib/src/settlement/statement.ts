import { sumBy } from "es-toolkit";
import type { Account, LedgerTransfer } from "../schema/ledger";

interface StatementRow {
  label: string;
  amountCents: number;
  isTotal?: boolean;
}

/** Returns the rows that lead from an account's items, through its payments, to what is left. */
export function createStatement(
  { id, items, balanceCents }: Account,
  transfers: readonly LedgerTransfer[],
): StatementRow[] {
  const rows: StatementRow[] = [...items];
  if (items.length !== 1) {
    rows.push({
      label: items.length === 0 ? "Nothing won or lost" : "Total",
      amountCents: balanceCents,
      isTotal: true,
    });
  }

  const payments = transfers.filter((transfer) => transfer.paymentId !== null);
  const paidCents = sumBy(payments, ({ fromId, amountCents }) => (fromId === id ? amountCents : 0));
  const collectedCents = sumBy(payments, ({ toId, amountCents }) => (toId === id ? amountCents : 0));
  const remainingCents = balanceCents + paidCents - collectedCents;
  if (paidCents > 0) rows.push({ label: "Already paid", amountCents: paidCents });
  if (collectedCents > 0) rows.push({ label: "Already collected", amountCents: -collectedCents });
  if (remainingCents !== balanceCents && remainingCents !== 0) {
    rows.push({
      label: remainingCents < 0 ? "Left to pay" : "Left to collect",
      amountCents: remainingCents,
      isTotal: true,
    });
  }
  return rows;
}
