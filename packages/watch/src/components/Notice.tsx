import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ColorName } from "@turncard/lib/design/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../theme";
import { WatchText } from "./WatchText";

interface NoticeProps {
  icon: keyof typeof MaterialCommunityIcons.glyphMap;
  color?: ColorName;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A state that fills the face. */
export function Notice({ icon, color = "brand", title, message, children }: NoticeProps): ReactNode {
  return (
    <View style={styles.notice}>
      <MaterialCommunityIcons name={icon} size={28} color={COLORS[color]} aria-hidden />
      <WatchText variant="label" role="heading">
        {title}
      </WatchText>
      <WatchText variant="caption" color="muted">
        {message}
      </WatchText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1, alignItems: "center", justifyContent: "center", gap: 5, paddingHorizontal: 22, paddingBottom: 8 },
});
