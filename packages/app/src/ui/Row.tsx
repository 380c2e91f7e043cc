import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface RowProps extends ViewProps {
  /** In spacing steps of 8 points. */
  gap?: number;
  isWrapping?: boolean;
}

/** A horizontal layout with vertically centred children. */
export function Row({ gap = 1, isWrapping = false, style, ...props }: RowProps): ReactNode {
  return <View style={[styles.row(gap, isWrapping), style]} {...props} />;
}

const styles = StyleSheet.create((theme) => ({
  row: (gap: number, isWrapping: boolean) => ({
    flexDirection: "row",
    flexWrap: isWrapping ? "wrap" : "nowrap",
    alignItems: "center",
    gap: theme.getSpacing(gap),
  }),
}));
