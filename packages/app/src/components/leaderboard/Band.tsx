import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

const HIT_SLOP = 6;

interface BandProps {
  label: string;
  text: string;
  onPress(): void;
}

/** One line of the leaderboard's header: the format, the money game or the junk. */
export function Band({ label, text, onPress }: BandProps): ReactNode {
  return (
    <Touchable aria-label={`${label}: ${text}`} hitSlop={HIT_SLOP} onPress={() => onPress()} style={styles.band}>
      <Text variant="overline" color="accent" style={styles.label}>
        {label}
      </Text>
      <Text variant="detail" color="onHeader" numberOfLines={1} style={styles.text}>
        {text}
      </Text>
      <Icon name="chevron-right" size={16} color="onHeaderMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  band: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.getSpacing(1),
    minHeight: theme.touchTarget - 2 * HIT_SLOP,
    marginHorizontal: theme.getSpacing(2),
    borderTopWidth: 1,
    borderTopColor: theme.colors.headerControl,
  },
  label: { minWidth: theme.getSpacing(8) },
  text: { flex: 1 },
}));
