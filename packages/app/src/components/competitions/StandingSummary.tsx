import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "@/ui/Card";
import { Stat } from "@/ui/Stat";

interface StandingSummaryProps {
  valueByLabel: Record<string, string>;
}

/** A hero card with a player's headline figures in a trip or a season. */
export function StandingSummary({ valueByLabel }: StandingSummaryProps): ReactNode {
  return (
    <Card background="header" gap={1} style={styles.card}>
      {Object.entries(valueByLabel).map(([label, value]) => (
        <Stat key={label} isOnHeader label={label} value={value} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" } });
