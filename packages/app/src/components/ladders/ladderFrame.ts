import { StyleSheet } from "react-native-unistyles";

export const RAIL_WIDTH = 10;

/** The ladder's two rails and its crossbars. */
export const frameStyles = StyleSheet.create((theme, runtime) => ({
  // The dark theme's brand colour is bright enough to compete with the Challenge button.
  frame: { backgroundColor: runtime.themeName === "dark" ? theme.colors.outline : theme.colors.header },
  rail: { position: "absolute", top: 0, bottom: 0, width: RAIL_WIDTH, borderRadius: theme.radius.full },
  crossbar: { height: theme.getSpacing(0.75) },
}));
