import type { ColorName } from "@turncard/lib/design/tokens";
import type { ScoreValue } from "@turncard/lib/schema/score";
import { EMPTY_VALUE } from "@turncard/lib/text/scores";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { getToParColor } from "@/ui/ToParText";
import { CellText } from "./CellText";

const MAX_MARK_SIZE = 28;

interface ScoreMarkProps {
  score: ScoreValue;
  par: number;
}

/** A score in scorecard notation: circled under par, squared over par, and twice for two or more. */
export function ScoreMark({ score, par }: ScoreMarkProps): ReactNode {
  const toPar = typeof score === "number" ? score - par : null;
  const outlineCount = Math.abs(toPar ?? 0);
  const isUnderPar = toPar !== null && toPar < 0;
  const color = isUnderPar ? "underPar" : "muted";
  return (
    <View style={[styles.outline(outlineCount > 1 ? color : null, isUnderPar), styles.outer]}>
      <View style={[styles.outline(outlineCount > 0 ? color : null, isUnderPar), styles.inner]}>
        <CellText isStrong color={getToParColor(toPar)}>
          {score ?? EMPTY_VALUE}
        </CellText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  outline: (color: ColorName | null, isCircle: boolean) => ({
    borderWidth: 1,
    borderColor: color ? theme.colors[color] : "transparent",
    borderRadius: isCircle ? theme.radius.full : 3,
  }),
  outer: { width: "100%", maxWidth: MAX_MARK_SIZE, maxHeight: MAX_MARK_SIZE, aspectRatio: 1, padding: 1 },
  inner: { flex: 1, alignItems: "center", justifyContent: "center" },
}));
