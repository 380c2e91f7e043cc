import { EMPTY_VALUE } from "@turncard/lib/text/scores";
import type { SnapshotHole } from "@turncard/lib/watch/protocol";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../theme";
import { WatchButton } from "./WatchButton";
import { WatchText } from "./WatchText";

const MARK_SIZE = 25;

interface HoleCellProps {
  hole: SnapshotHole;
  isDisabled: boolean;
  onPress(): void;
}

export function HoleCell({ hole: { number, par, score }, isDisabled, onPress }: HoleCellProps): ReactNode {
  const toPar = typeof score === "number" ? score - par : 0;
  return (
    <WatchButton
      label={`Hole ${number}: ${score ?? "no score"}`}
      isDisabled={isDisabled}
      onPress={onPress}
      style={null}
    >
      <WatchText variant="numberTiny" color="muted">
        {number}
      </WatchText>
      <View style={[styles.mark, toPar < 0 && styles.circle, toPar > 0 && styles.square]}>
        <WatchText variant="number" color={toPar < 0 ? "underPar" : "text"}>
          {score ?? EMPTY_VALUE}
        </WatchText>
      </View>
    </WatchButton>
  );
}

const styles = StyleSheet.create({
  mark: { width: MARK_SIZE, height: MARK_SIZE, marginBottom: 6, alignItems: "center", justifyContent: "center" },
  circle: { borderWidth: 1, borderColor: COLORS.underPar, borderRadius: MARK_SIZE },
  square: { borderWidth: 1, borderColor: COLORS.muted, borderRadius: 3 },
});
