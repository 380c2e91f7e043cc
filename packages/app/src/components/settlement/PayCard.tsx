import { markPaidCallable } from "@turncard/lib/callables/settlement";
import type { Ledger, LedgerTransfer } from "@turncard/lib/schema/ledger";
import { getAccount } from "@turncard/lib/settlement/accounts";
import { formatMoney } from "@turncard/lib/text/money";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { openVenmo } from "@/api/openVenmo";
import { useAction } from "@/hooks/useAction";
import { useSession } from "@/hooks/useSession";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { playSuccessHaptic } from "@/ui/haptics";
import { Stack } from "@/ui/Stack";
import { AmountCard } from "./AmountCard";
import { VenmoRecipientSheet } from "./VenmoRecipientSheet";

interface PayCardProps {
  ledger: Ledger;
  /** An unpaid transfer from the user. */
  transfer: LedgerTransfer;
  /** The note on the Venmo payment. */
  eventName: string;
  isOffline: boolean;
}

/** Venmo reports no outcome, so opening it only brings "Mark as paid" to the front. */
export function PayCard({ ledger, transfer, eventName, isOffline }: PayCardProps): ReactNode {
  const { callFunction } = useSession();
  const [isAskingUsername, setIsAskingUsername] = useState(false);
  const [hasOpenedVenmo, setHasOpenedVenmo] = useState(false);
  const { toId, amountCents } = transfer;
  const payee = getAccount(ledger.accounts, toId);
  const storedUsername = ledger.payees.find(({ accountId }) => accountId === toId)?.venmoUsername;

  const payWithVenmo = useAction(async (username: string) => {
    setIsAskingUsername(false);
    await openVenmo({ username, amountCents, note: eventName });
    setHasOpenedVenmo(true);
  });
  const markPaid = useAction(async () => {
    await callFunction(markPaidCallable, { scope: ledger.scope, transfer });
    playSuccessHaptic();
  });

  function startPayment(): void {
    if (storedUsername) void payWithVenmo.run(storedUsername);
    else setIsAskingUsername(true);
  }

  const actions = hasOpenedVenmo ? (
    <Stack style={styles.actions}>
      <Button
        variant="accent"
        icon="check"
        label="Mark as paid"
        isPending={markPaid.isPending}
        onPress={markPaid.run}
      />
      <Button variant="plainOnHeader" isCompact label="Open Venmo again" onPress={startPayment} />
    </Stack>
  ) : (
    <Stack style={styles.actions}>
      <Button variant="accent" label="Pay with Venmo" onPress={startPayment} />
      <Button
        variant="plainOnHeader"
        isCompact
        label="I paid another way"
        isPending={markPaid.isPending}
        onPress={markPaid.run}
      />
    </Stack>
  );

  return (
    <AmountCard
      label={`You pay ${payee.name}`}
      amount={formatMoney(amountCents)}
      note={storedUsername && `@${storedUsername}`}
    >
      {isOffline ? (
        <Banner icon="cloud-off-outline" message="Come back with signal to pay with Venmo or mark this paid." />
      ) : (
        <>
          <ErrorBanner message={markPaid.errorMessage ?? payWithVenmo.errorMessage} />
          {actions}
        </>
      )}
      {isAskingUsername && (
        <VenmoRecipientSheet
          payeeName={payee.name}
          amountCents={amountCents}
          onSubmit={payWithVenmo.run}
          onClose={() => setIsAskingUsername(false)}
        />
      )}
    </AmountCard>
  );
}

const styles = StyleSheet.create((theme) => ({
  actions: { gap: theme.getSpacing(0.5), marginBottom: -theme.getSpacing(1) },
}));
