import type { EventScope } from "@turncard/lib/schema/eventScope";
import type { Ledger } from "@turncard/lib/schema/ledger";
import { canMarkPayment } from "@turncard/lib/settlement/accounts";
import { type ReactNode, useState } from "react";
import { getLedgerSource } from "@/api/gameSources";
import { LoadBoundary } from "@/components/common/LoadBoundary";
import { useLiveData } from "@/hooks/useLiveData";
import { useSession } from "@/hooks/useSession";
import { Banner } from "@/ui/Banner";
import { EmptyState } from "@/ui/EmptyState";
import { ScreenBody } from "@/ui/ScreenBody";
import { Section } from "@/ui/Section";
import { AccountItems } from "./AccountItems";
import { BalanceList } from "./BalanceList";
import { OwnPayments } from "./OwnPayments";
import { type ListedTransfer, TransferList } from "./TransferList";
import { TransferSheet } from "./TransferSheet";

interface SettlementViewProps {
  scope: EventScope;
  eventName: string;
  isCaptain: boolean;
  /** True while a trip has days left that can change the amounts. */
  hasDaysLeft?: boolean;
}

/** The body of an outing's or a trip's final settlement: the user's own payments, then everyone's. */
export function SettlementView({ scope, eventName, isCaptain, hasDaysLeft = false }: SettlementViewProps): ReactNode {
  const { userId } = useSession();
  const data = useLiveData(getLedgerSource(scope));
  const [openTransfer, setOpenTransfer] = useState<ListedTransfer | null>(null);

  function renderLedger(ledger: Ledger | null): ReactNode {
    if (!ledger || ledger.accounts.length === 0) {
      const message = `Who pays whom shows here once ${scope.kind === "trip" ? "a day" : "an outing"} with money on it is finished.`;
      return <EmptyState icon="cash-multiple" title="Nothing to settle yet" message={message} />;
    }
    const ownAccount = ledger.accounts.find((account) => account.userId === userId);
    return (
      <ScreenBody>
        {hasDaysLeft && (
          <Banner icon="timer-sand" message="There's more golf to play. Wait for the last day and you only pay once." />
        )}
        {ownAccount && (
          <>
            <OwnPayments ledger={ledger} account={ownAccount} eventName={eventName} isOffline={data.isOffline} />
            <Section title="How you got there">
              <AccountItems account={ownAccount} transfers={ledger.transfers} />
            </Section>
          </>
        )}
        <TransferList
          accounts={ledger.accounts}
          transfers={ledger.transfers}
          marking={{
            canMark: ({ payer, payee }) => canMarkPayment([payer, payee], userId, isCaptain),
            onSelect: setOpenTransfer,
          }}
        />
        <BalanceList title="Won and lost" accounts={ledger.accounts} />
        {openTransfer && (
          <TransferSheet
            scope={scope}
            item={openTransfer}
            isOffline={data.isOffline}
            onClose={() => setOpenTransfer(null)}
          />
        )}
      </ScreenBody>
    );
  }

  if (data.errorCode === "notMember") {
    return (
      <EmptyState
        icon="lock-outline"
        title="Between the players"
        message="Only the players and captains can see who pays whom."
      />
    );
  }
  return <LoadBoundary data={data}>{renderLedger}</LoadBoundary>;
}
