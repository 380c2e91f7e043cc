import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { LIMITS } from "@turncard/lib/limits";
import { joinDetails } from "@turncard/lib/text/phrases";
import { getScoreName } from "@turncard/lib/text/scores";
import type { SnapshotHole, WatchSnapshot } from "@turncard/lib/watch/protocol";
import { selectionAsync } from "expo-haptics";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Page } from "../components/Page";
import { WatchButton } from "../components/WatchButton";
import { WatchText } from "../components/WatchText";
import { COLORS } from "../theme";

interface ScorePageProps {
  snapshot: WatchSnapshot;
  hole: SnapshotHole;
  /** Shown in place of the score's name. */
  warning: string | null;
  onSave(strokes: number): void;
}

export function ScorePage({ snapshot, hole, warning, onSave }: ScorePageProps): ReactNode {
  const [strokes, setStrokes] = useState(typeof hole.score === "number" ? hole.score : hole.par);

  function renderStepButton(icon: "minus" | "plus", label: string, nextStrokes: number): ReactNode {
    function applyStep(): void {
      void selectionAsync();
      setStrokes(nextStrokes);
    }
    return (
      <WatchButton
        label={label}
        isDisabled={nextStrokes < 1 || nextStrokes > LIMITS.strokesPerHole}
        onPress={applyStep}
        style={styles.stepButton}
      >
        <MaterialCommunityIcons name={icon} size={26} color={COLORS.brand} />
      </WatchButton>
    );
  }

  return (
    <Page title={joinDetails(`Hole ${hole.number}`, `Par ${hole.par}`)} isSim={snapshot.isSim}>
      <View style={styles.stepper}>
        {renderStepButton("minus", "One less", strokes - 1)}
        <WatchText
          variant="numberHero"
          color={strokes < hole.par ? "underPar" : "text"}
          aria-label={`Score ${strokes}`}
          aria-live="polite"
          style={styles.strokes}
        >
          {strokes}
        </WatchText>
        {renderStepButton("plus", "One more", strokes + 1)}
      </View>
      <WatchText variant="caption" color={warning ? "warning" : "muted"} style={styles.caption}>
        {warning ?? joinDetails(snapshot.entryIds.length > 1 && "Team", getScoreName(strokes, hole.par))}
      </WatchText>
      <WatchButton label="Save" onPress={() => onSave(strokes)} />
    </Page>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", marginTop: 10 },
  stepButton: { width: 52, height: 52, backgroundColor: COLORS.brandTint },
  strokes: { width: 62 },
  caption: { marginBottom: 6 },
});
