import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../theme";
import { WatchText } from "./WatchText";

interface PageProps {
  title: string;
  isSim: boolean;
  children: ReactNode;
}

export function Page({ title, isSim, children }: PageProps): ReactNode {
  return (
    <View style={styles.page}>
      {isSim && (
        <WatchText variant="numberTiny" color="onAccent" aria-label="Simulator round" style={styles.simMark}>
          SIM
        </WatchText>
      )}
      <WatchText variant="caption" color="muted" role="heading">
        {title}
      </WatchText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: "center", paddingTop: 20 },
  simMark: { position: "absolute", top: 7, paddingHorizontal: 4, borderRadius: 3, backgroundColor: COLORS.accent },
});
