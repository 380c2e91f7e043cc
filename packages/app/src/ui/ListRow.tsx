import type { ColorName } from "@turncard/lib/design/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Stack } from "./Stack";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ListRowProps extends Pick<TouchableProps, "role" | "aria-checked" | "aria-label" | "disabled"> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
  /** Defaults to true for a pressable row. */
  hasChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  ...touchableProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon ? <IconCircle icon={icon} /> : leading}
      <Stack isFlexible>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} color="muted" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.getSpacing(1.5),
    minHeight: theme.getSpacing(7),
    paddingHorizontal: theme.getSpacing(2),
    paddingVertical: theme.getSpacing(1.5),
  },
}));
