import { formatBalance } from "@turncard/lib/text/money";
import type { ReactNode } from "react";
import { Text, type TextProps } from "@/ui/Text";

interface BalanceTextProps extends TextProps {
  cents: number;
}

/** Winnings are green. Losses stay neutral, because red means under par. */
export function BalanceText({ cents, ...props }: BalanceTextProps): ReactNode {
  return (
    <Text variant="numberSmall" color={cents > 0 ? "brand" : "text"} {...props}>
      {formatBalance(cents)}
    </Text>
  );
}
