import { formatMoney } from "@turncard/lib/text/money";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Badge } from "@/ui/Badge";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

const CHEVRON_SIZE = 20;

interface TransferRowProps {
  payerName: string;
  payeeName: string;
  amountCents: number;
  isPaid: boolean;
  accessibilityLabel: string;
  /** Keeps amounts aligned in a list where only some rows can be pressed. */
  hasChevronColumn: boolean;
  onPress?(): void;
}

export function TransferRow({
  payerName,
  payeeName,
  amountCents,
  isPaid,
  accessibilityLabel,
  hasChevronColumn,
  onPress,
}: TransferRowProps): ReactNode {
  const content = (
    <Row gap={1.5} style={styles.row}>
      <Row gap={0.5} isWrapping style={styles.names}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {payerName}
        </Text>
        <Icon name="arrow-right" size={16} color="muted" />
        <Text variant="bodyStrong" numberOfLines={1}>
          {payeeName}
        </Text>
      </Row>
      {isPaid && <Badge icon="check" label="Paid" />}
      <Text variant="numberSmall">{formatMoney(amountCents)}</Text>
      {hasChevronColumn && (
        <View style={styles.chevron}>{onPress && <Icon name="chevron-right" size={CHEVRON_SIZE} color="muted" />}</View>
      )}
    </Row>
  );
  return onPress ? (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { minHeight: theme.controlHeight, paddingHorizontal: theme.getSpacing(2), paddingVertical: theme.getSpacing(1) },
  names: { flex: 1 },
  chevron: { width: CHEVRON_SIZE },
}));
