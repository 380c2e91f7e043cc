import type { Account, LedgerTransfer } from "@turncard/lib/schema/ledger";
import { getAccount } from "@turncard/lib/settlement/accounts";
import { formatMoney } from "@turncard/lib/text/money";
import { formatCount, joinDetails } from "@turncard/lib/text/phrases";
import { createNameShortener } from "@turncard/lib/text/shortNames";
import { sortBy } from "es-toolkit";
import type { ReactElement, ReactNode } from "react";
import { TruncatedList } from "@/components/games/TruncatedList";
import { useSession } from "@/hooks/useSession";
import { Section } from "@/ui/Section";
import { TransferRow } from "./TransferRow";

export interface ListedTransfer {
  transfer: LedgerTransfer;
  payer: Account;
  payee: Account;
}

interface TransferListProps {
  accounts: readonly Account[];
  transfers: readonly LedgerTransfer[];
  /** Omitted in a preview. */
  marking?: { canMark(item: ListedTransfer): boolean; onSelect(item: ListedTransfer): void };
}

/** Who pays whom, with the user's own payments first. */
export function TransferList({ accounts, transfers, marking }: TransferListProps): ReactNode {
  const { userId } = useSession();
  if (transfers.length === 0) return null;
  const shortenName = createNameShortener(accounts.map((account) => account.name));
  const getShownName = (account: Account): string => (account.userId === userId ? "You" : shortenName(account.name));
  const isOwn = ({ payer, payee }: ListedTransfer): boolean => payer.userId === userId || payee.userId === userId;
  const items = transfers.map((transfer) => ({
    transfer,
    payer: getAccount(accounts, transfer.fromId),
    payee: getAccount(accounts, transfer.toId),
  }));

  function renderItem(item: ListedTransfer): ReactElement {
    const { transfer, payer, payee } = item;
    const isPaid = transfer.paymentId !== null;
    return (
      <TransferRow
        key={transfer.paymentId ?? `${payer.id}:${payee.id}`}
        payerName={getShownName(payer)}
        payeeName={getShownName(payee)}
        amountCents={transfer.amountCents}
        isPaid={isPaid}
        accessibilityLabel={`${payer.name} ${isPaid ? "paid" : "pays"} ${payee.name} ${formatMoney(transfer.amountCents)}`}
        hasChevronColumn={marking !== undefined}
        onPress={marking?.canMark(item) ? () => marking.onSelect(item) : undefined}
      />
    );
  }

  return (
    <Section title={joinDetails("Everyone", formatCount(transfers.length, "payment"))}>
      <TruncatedList
        items={sortBy(items, [(item) => !isOwn(item), (item) => item.payer.name, (item) => item.payee.name])}
        isPinned={isOwn}
        renderItem={renderItem}
      />
    </Section>
  );
}
