import type { ReactNode } from "react";
import { RunningTotal } from "@/components/games/RunningTotal";
import { usePreviewSettlement } from "@/hooks/usePreviewSettlement";
import { useRootNavigation } from "@/navigators/rootStack";
import type { MoneyState } from "@/stores/moneyState";
import type { OutingState } from "@/stores/outingState";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { ScreenBody } from "@/ui/ScreenBody";
import { Section } from "@/ui/Section";
import { AccountItems } from "./AccountItems";
import { BalanceList } from "./BalanceList";
import { TransferList } from "./TransferList";

interface SettlementPreviewProps {
  state: OutingState;
  money: MoneyState;
}

/** Balances that cannot be paid here: those of an outing in play, or of one day of a trip. */
export function SettlementPreview({ state, money }: SettlementPreviewProps): ReactNode {
  const { id: outingId, tripId, status } = state.outing;
  const { accounts, ownAccount } = money;
  const navigation = useRootNavigation();
  const settlement = usePreviewSettlement(state, accounts);
  const canFinish = state.isCaptain && status === "open";

  const footer = (canFinish || tripId !== null) && (
    <>
      {canFinish && (
        <Button
          icon="flag-checkered"
          label="Finish outing"
          onPress={() => navigation.navigate("FinishOuting", { outingId })}
        />
      )}
      {tripId !== null && (
        <Button
          variant={canFinish ? "secondary" : "primary"}
          label="Open the trip's Settle Up"
          onPress={() => navigation.navigate("Trip", { tripId, screen: "SettleUp" }, { pop: true })}
        />
      )}
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <Banner
        icon={tripId === null ? "timer-sand" : "bag-suitcase-outline"}
        message={
          tripId === null
            ? "Don't pay yet. This can change until a captain finishes the outing."
            : "Don't pay for this day alone. The trip adds up its days and settles once."
        }
      />
      <RunningTotal state={state} money={money} />
      {ownAccount && (
        <Section title="How you got there">
          <AccountItems account={ownAccount} transfers={settlement.transfers} />
        </Section>
      )}
      <TransferList accounts={settlement.accounts} transfers={settlement.transfers} />
      <BalanceList title={status === "open" ? "Won and lost so far" : "Won and lost"} accounts={accounts} />
    </ScreenBody>
  );
}
