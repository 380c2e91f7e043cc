import type { WatchSnapshot } from "@turncard/lib/watch/protocol";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Page } from "../components/Page";
import { WatchText } from "../components/WatchText";
import { COLORS } from "../theme";

interface LeaderboardPageProps {
  snapshot: WatchSnapshot;
}

export function LeaderboardPage({ snapshot: { standings, isSim, isFinished } }: LeaderboardPageProps): ReactNode {
  return (
    <Page title={isFinished ? "Net · Final" : "Net"} isSim={isSim}>
      <View style={styles.rows}>
        {standings.map(({ id, position, name, scoreText, isUnderPar, isOwn }) => (
          <View
            key={id}
            accessible
            aria-label={`${position}, ${name}, ${scoreText}`}
            style={[styles.row, isOwn && styles.ownRow]}
          >
            <WatchText variant="number" style={styles.position}>
              {position}
            </WatchText>
            <WatchText variant="label" numberOfLines={1} style={styles.name}>
              {name}
            </WatchText>
            <WatchText variant="number" color={isUnderPar ? "underPar" : "text"}>
              {scoreText}
            </WatchText>
          </View>
        ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  rows: { width: 146, marginTop: 6 },
  row: { flexDirection: "row", alignItems: "center", gap: 4, height: 29, paddingHorizontal: 10, borderRadius: 15 },
  ownRow: { backgroundColor: COLORS.brandTint },
  position: { minWidth: 26, textAlign: "left" },
  name: { flex: 1, textAlign: "left" },
});
