import { markPaidCallable, undoPaymentCallable } from "@turncard/lib/callables/settlement";
import type { EventScope } from "@turncard/lib/schema/eventScope";
import { formatMoney } from "@turncard/lib/text/money";
import type { ReactNode } from "react";
import { useAction } from "@/hooks/useAction";
import { useSession } from "@/hooks/useSession";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { playSuccessHaptic } from "@/ui/haptics";
import { Sheet } from "@/ui/Sheet";
import { AmountCard } from "./AmountCard";
import type { ListedTransfer } from "./TransferList";

interface TransferSheetProps {
  scope: EventScope;
  item: ListedTransfer;
  isOffline: boolean;
  onClose(): void;
}

/** Marks one transfer as paid, or undoes that. */
export function TransferSheet({
  scope,
  item: { transfer, payer, payee },
  isOffline,
  onClose,
}: TransferSheetProps): ReactNode {
  const { callFunction } = useSession();
  const { paymentId } = transfer;
  const isPaid = paymentId !== null;
  const togglePayment = useAction(async () => {
    if (isPaid) await callFunction(undoPaymentCallable, { scope, paymentId });
    else await callFunction(markPaidCallable, { scope, transfer });
    playSuccessHaptic();
    onClose();
  });

  return (
    <Sheet title={isPaid ? "Paid" : "Not paid yet"} onClose={onClose}>
      <AmountCard label={`${payer.name} to ${payee.name}`} amount={formatMoney(transfer.amountCents)} />
      {isOffline ? (
        <Banner icon="cloud-off-outline" message="You're offline. You can change this once you have signal." />
      ) : (
        <ErrorBanner message={togglePayment.errorMessage} />
      )}
      <Button
        variant={isPaid ? "secondary" : "primary"}
        icon={isPaid ? "undo" : "check"}
        label={isPaid ? "Mark as not paid" : "Mark as paid"}
        isDisabled={isOffline}
        isPending={togglePayment.isPending}
        onPress={togglePayment.run}
      />
    </Sheet>
  );
}
