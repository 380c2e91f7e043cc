import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconName } from "@/ui/Icon";
import { Spinner } from "@/ui/Spinner";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

const ICON_SIZE = 28;

interface ActionTileProps {
  icon: IconName;
  label: string;
  isPending?: boolean;
  onPress(): void;
}

export function ActionTile({ icon, label, isPending = false, onPress }: ActionTileProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isPending} onPress={() => onPress()} style={styles.tile}>
      <View style={styles.icon}>{isPending ? <Spinner /> : <Icon name={icon} size={ICON_SIZE} color="brand" />}</View>
      <Text variant="detailStrong" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: {
    flex: 1,
    alignSelf: "stretch",
    alignItems: "center",
    gap: theme.getSpacing(0.5),
    paddingVertical: theme.getSpacing(1.25),
    paddingHorizontal: theme.getSpacing(0.5),
    borderRadius: theme.radius.medium,
    backgroundColor: theme.colors.surface,
  },
  icon: { height: ICON_SIZE, justifyContent: "center" },
}));
