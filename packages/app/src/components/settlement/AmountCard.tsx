import type { ReactNode } from "react";
import { Card } from "@/ui/Card";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";

interface AmountCardProps {
  label: string;
  amount: string;
  note?: string;
  /** Actions, below the amount. */
  children?: ReactNode;
}

/** A hero card around one amount of money. */
export function AmountCard({ label, amount, note, children }: AmountCardProps): ReactNode {
  return (
    <Card background="header" gap={1}>
      <Stack>
        <Stack accessible aria-label={`${label} ${amount}`}>
          <Text variant="detail" color="onHeaderMuted" align="center">
            {label}
          </Text>
          <Text variant="numberHero" color="onHeader" align="center" numberOfLines={1} adjustsFontSizeToFit>
            {amount}
          </Text>
        </Stack>
        {note ? (
          <Text variant="detail" color="onHeaderMuted" align="center">
            {note}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Card>
  );
}
