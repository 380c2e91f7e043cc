import type { TripDay } from "@turncard/lib/schema/trip";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text } from "@/ui/Text";

interface DayTileProps {
  dayNumber: number;
  status: TripDay["status"];
}

/** A day's number: outlined with dashes while penciled, and solid once opened. */
export function DayTile({ dayNumber, status }: DayTileProps): ReactNode {
  const isPenciled = status === "penciled";
  const color = isPenciled ? "muted" : "onBrand";
  return (
    <View style={styles.tile(isPenciled)}>
      <Text variant="tabLabel" color={color} allowFontScaling={false}>
        DAY
      </Text>
      <Text variant="number" color={color} allowFontScaling={false}>
        {dayNumber}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (isPenciled: boolean) => ({
    width: theme.touchTarget,
    alignItems: "center",
    paddingTop: theme.getSpacing(0.75),
    paddingBottom: theme.getSpacing(0.25),
    borderRadius: theme.radius.small,
    borderWidth: 1,
    borderStyle: isPenciled ? "dashed" : "solid",
    borderColor: isPenciled ? theme.colors.outline : theme.colors.brand,
    backgroundColor: isPenciled ? theme.colors.surface : theme.colors.brand,
  }),
}));
