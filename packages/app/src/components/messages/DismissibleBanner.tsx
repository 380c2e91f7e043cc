import type { ColorName } from "@turncard/lib/design/tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "@/ui/Button";
import { Icon, type IconName } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { COLORS_BY_TONE, type Tone } from "@/ui/tones";

interface DismissibleBannerProps {
  title: string;
  detail: string;
  icon: IconName;
  tone: Tone;
  action?: { label: string; onPress(): void };
  onDismiss(): void;
}

/** A two-line strip across the screen, with a close button. */
export function DismissibleBanner({ title, detail, icon, tone, action, onDismiss }: DismissibleBannerProps): ReactNode {
  const { background, foreground } = COLORS_BY_TONE[tone];
  return (
    <Row gap={0} role="alert" aria-live="polite" style={styles.banner(background)}>
      <Icon name={icon} size={18} color={foreground} />
      <Stack isFlexible style={styles.text}>
        <Text variant="detailStrong" color={foreground}>
          {title}
        </Text>
        <Text variant="caption" color={foreground} numberOfLines={1}>
          {detail}
        </Text>
      </Stack>
      {action && <Button isCompact variant="plain" {...action} />}
      <IconButton
        icon="close"
        iconSize={18}
        color={foreground}
        accessibilityLabel={`Dismiss: ${title}`}
        onPress={onDismiss}
      />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: (background: ColorName) => ({
    paddingLeft: theme.getSpacing(2),
    paddingRight: theme.getSpacing(0.5),
    backgroundColor: theme.colors[background],
  }),
  text: { paddingLeft: theme.getSpacing(1), paddingVertical: theme.getSpacing(0.75) },
}));
