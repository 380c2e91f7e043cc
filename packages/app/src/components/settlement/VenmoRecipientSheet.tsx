import { zodResolver } from "@hookform/resolvers/zod";
import { venmoUsernameSchema } from "@turncard/lib/settlement/venmo";
import { formatDollarAmount } from "@turncard/lib/text/dollarAmounts";
import { formatMoney } from "@turncard/lib/text/money";
import { getFirstName } from "@turncard/lib/text/names";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { Button } from "@/ui/Button";
import { copyText } from "@/ui/copyText";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { VenmoUsernameField } from "./VenmoUsernameField";

const formSchema = z.object({ username: venmoUsernameSchema });

interface VenmoRecipientSheetProps {
  payeeName: string;
  amountCents: number;
  onSubmit(username: string): void;
  onClose(): void;
}

/** For a payee with no Venmo username on file: the payer types it, or copies the amount. */
export function VenmoRecipientSheet({
  payeeName,
  amountCents,
  onSubmit,
  onClose,
}: VenmoRecipientSheetProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { username: "" },
  });
  const submitForm = handleSubmit(({ username }) => onSubmit(username));

  function copyAmount(): void {
    copyText(formatDollarAmount(amountCents), `Copied ${formatMoney(amountCents)}`);
    onClose();
  }

  return (
    <Sheet
      title={`Pay ${getFirstName(payeeName)} ${formatMoney(amountCents)}`}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
    >
      <Text variant="detail" color="muted">
        {payeeName} hasn't added a Venmo username. Type it if you know it, or copy the amount.
      </Text>
      <VenmoUsernameField control={control} name="username" onSubmitEditing={() => submitForm()} />
      <Button label="Open Venmo" onPress={submitForm} />
      <Button variant="secondary" icon="content-copy" label="Copy amount" onPress={copyAmount} />
    </Sheet>
  );
}
