import { StyleSheet } from "react-native-unistyles";

/** Column styles shared by the table's heading and its rows. */
export const columnStyles = StyleSheet.create((theme, runtime) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.getSpacing(0.5),
    paddingHorizontal: theme.getSpacing(1.5),
  },
  position: { flexDirection: "row", alignItems: "center", minWidth: theme.getSpacing(7) * runtime.fontScale },
  name: { flex: 1 },
  score: { minWidth: theme.getSpacing(5) * runtime.fontScale },
  thru: { minWidth: theme.getSpacing(5) * runtime.fontScale },
}));
