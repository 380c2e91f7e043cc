import type { Account } from "@turncard/lib/schema/ledger";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { BalanceText } from "@/components/games/BalanceText";
import { ListGroup } from "@/ui/ListGroup";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

interface AccountItemsProps {
  account: Account;
}

/** The parts of one balance and, when there are several, their total. */
export function AccountItems({ account: { items, balanceCents } }: AccountItemsProps): ReactNode {
  return (
    <ListGroup>
      {items.map(({ label, amountCents }, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: two opponents with one name give two equal labels.
        <Row key={index} gap={2} style={styles.row}>
          <Text variant="detail" style={styles.label}>
            {label}
          </Text>
          <BalanceText cents={amountCents} />
        </Row>
      ))}
      {items.length !== 1 && (
        <Row gap={2} style={styles.row}>
          <Text variant="detailStrong" style={styles.label}>
            {items.length === 0 ? "Nothing won or lost" : "Total"}
          </Text>
          <BalanceText cents={balanceCents} />
        </Row>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { minHeight: theme.touchTarget, paddingHorizontal: theme.getSpacing(2), paddingVertical: theme.getSpacing(1) },
  label: { flex: 1 },
}));
