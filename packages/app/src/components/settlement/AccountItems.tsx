import type { Account, LedgerTransfer } from "@turncard/lib/schema/ledger";
import { createStatement } from "@turncard/lib/settlement/statement";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { BalanceText } from "@/components/games/BalanceText";
import { ListGroup } from "@/ui/ListGroup";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

interface AccountItemsProps {
  account: Account;
  /** Adds what has been paid and what is left. */
  transfers?: readonly LedgerTransfer[];
}

/** The parts of one balance. */
export function AccountItems({ account, transfers = [] }: AccountItemsProps): ReactNode {
  return (
    <ListGroup>
      {createStatement(account, transfers).map(({ label, amountCents, isTotal }, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: two opponents with one name give two equal labels.
        <Row key={index} gap={2} style={styles.row}>
          <Text variant={isTotal ? "detailStrong" : "detail"} style={styles.label}>
            {label}
          </Text>
          <BalanceText cents={amountCents} />
        </Row>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { minHeight: theme.touchTarget, paddingHorizontal: theme.getSpacing(2), paddingVertical: theme.getSpacing(1) },
  label: { flex: 1 },
}));
