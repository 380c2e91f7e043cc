import { StyleSheet } from "react-native-unistyles";

export const RAIL_WIDTH = 8;

/** The ladder's two rails and its crossbars. */
export const frameStyles = StyleSheet.create((theme) => ({
  frame: { backgroundColor: theme.colors.brand },
  rail: { position: "absolute", top: 0, bottom: 0, width: RAIL_WIDTH, borderRadius: theme.radius.full },
  crossbar: { height: theme.getSpacing(0.5) },
}));
