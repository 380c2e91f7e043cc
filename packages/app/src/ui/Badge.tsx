import type { ColorName } from "@turncard/lib/design/tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";
import { COLORS_BY_TONE, type Tone } from "./tones";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = "brand", icon }: BadgeProps): ReactNode {
  const { background, foreground } = COLORS_BY_TONE[tone];
  return (
    <Row gap={0.5} style={styles.badge(background)}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: (background: ColorName) => ({
    paddingHorizontal: theme.getSpacing(1.25),
    paddingVertical: theme.getSpacing(0.5),
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors[background],
  }),
}));
