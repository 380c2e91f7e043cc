import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { isNarrowLayout } from "@/ui/theme";

const HIT_SLOP = 4;

interface CodePillProps {
  code: string;
  onPress(): void;
}

/** The join code in a dark header. A narrow screen or large text leaves only its icon, so that the title fits. */
export function CodePill({ code, onPress }: CodePillProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={`Invite and share. Code ${code}`}
      hitSlop={HIT_SLOP}
      onPress={() => onPress()}
      style={styles.pill}
    >
      {!isNarrowLayout(width, fontScale) && (
        <Text variant="numberCaption" color="onHeader" maxFontSizeMultiplier={1.1} style={styles.code}>
          {code}
        </Text>
      )}
      <Icon name="qrcode" size={16} color="onHeader" />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.getSpacing(0.5),
    minHeight: theme.touchTarget - 2 * HIT_SLOP,
    paddingHorizontal: theme.getSpacing(1.25),
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.headerControl,
  },
  code: { letterSpacing: 1 },
}));
