import { stakeCentsSchema } from "@turncard/lib/schema/gameConfig";
import { formatDollarAmount, parseDollarAmount } from "@turncard/lib/text/dollarAmounts";
import { type ReactNode, useState } from "react";
import { TextField } from "@/ui/TextField";

interface AmountFieldProps {
  label: string;
  /** NaN while the text is not an amount. */
  cents: number;
  /** Shown while `cents` is valid. */
  hint: string;
  onChange(cents: number): void;
}

function formatInput(cents: number): string {
  return Number.isInteger(cents) ? formatDollarAmount(cents).replace(/\.00$/, "") : "";
}

export function AmountField({ label, cents, hint, onChange }: AmountFieldProps): ReactNode {
  const [typedText, setTypedText] = useState(() => formatInput(cents));

  function handleChangeText(text: string): void {
    setTypedText(text);
    onChange(parseDollarAmount(text));
  }

  return (
    <TextField
      label={label}
      prefix="$"
      // The typed form, such as "2.", is kept unless the parent has replaced the amount.
      value={Object.is(parseDollarAmount(typedText), cents) ? typedText : formatInput(cents)}
      onChangeText={handleChangeText}
      hint={hint}
      errorMessage={stakeCentsSchema.safeParse(cents).error?.issues[0]?.message}
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
    />
  );
}
