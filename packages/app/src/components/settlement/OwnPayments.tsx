import type { Account, Ledger } from "@turncard/lib/schema/ledger";
import { getAccount } from "@turncard/lib/settlement/accounts";
import { formatMoney } from "@turncard/lib/text/money";
import { formatList } from "@turncard/lib/text/names";
import { sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { AmountCard } from "./AmountCard";
import { PayCard } from "./PayCard";
import { VenmoPrompt } from "./VenmoPrompt";

const MAX_NAMED_PAYER_COUNT = 3;

interface OwnPaymentsProps {
  ledger: Ledger;
  account: Account;
  eventName: string;
  isOffline: boolean;
}

/** What the user still has to pay or collect. A settlement never has one player do both. */
export function OwnPayments({ ledger, account, eventName, isOffline }: OwnPaymentsProps): ReactNode {
  const unpaidTransfers = ledger.transfers.filter((transfer) => transfer.paymentId === null);
  const debts = unpaidTransfers.filter((transfer) => transfer.fromId === account.id);
  const credits = unpaidTransfers.filter((transfer) => transfer.toId === account.id);

  if (debts.length > 0) {
    return debts.map((transfer) => (
      <PayCard
        key={`${transfer.toId}:${transfer.amountCents}`}
        ledger={ledger}
        transfer={transfer}
        eventName={eventName}
        isOffline={isOffline}
      />
    ));
  }
  if (credits.length === 0) return <AmountCard label="Nothing to pay or collect" amount="All square" />;
  const payerNames = credits.map((transfer) => getAccount(ledger.accounts, transfer.fromId).name);
  return (
    <>
      <AmountCard
        label="You collect"
        amount={formatMoney(sumBy(credits, (transfer) => transfer.amountCents))}
        note={`From ${payerNames.length > MAX_NAMED_PAYER_COUNT ? `${payerNames.length} players` : formatList(payerNames)}`}
      />
      <VenmoPrompt />
    </>
  );
}
