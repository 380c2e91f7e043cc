import type { ColorName } from "@turncard/lib/design/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { COLORS_BY_TONE, type Tone } from "./tones";

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  /** Square corners, for a strip across the whole screen. */
  isFullWidth?: boolean;
  numberOfLines?: number;
  onPress?(): void;
}

export function Banner({
  message,
  icon,
  tone = "warning",
  isFullWidth = false,
  numberOfLines,
  onPress,
}: BannerProps): ReactNode {
  const { background, foreground } = COLORS_BY_TONE[tone];
  const content = (
    <View role="alert" aria-live="polite" style={styles.banner(background, isFullWidth)}>
      <Icon name={icon} size={18} color={foreground} />
      <Text variant="detailMedium" color={foreground} numberOfLines={numberOfLines} style={styles.message}>
        {message}
      </Text>
      {onPress && <Icon name="chevron-right" size={18} color={foreground} />}
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable aria-label={message} hitSlop={4} onPress={() => onPress()}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: (background: ColorName, isFullWidth: boolean) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: theme.getSpacing(1),
    paddingHorizontal: theme.getSpacing(2),
    paddingVertical: theme.getSpacing(isFullWidth ? 1 : 1.5),
    borderRadius: isFullWidth ? 0 : theme.radius.medium,
    backgroundColor: theme.colors[background],
  }),
  message: { flex: 1 },
}));
