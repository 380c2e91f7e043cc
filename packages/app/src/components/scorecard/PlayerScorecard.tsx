import type { Hole } from "@turncard/lib/scoring/holes";
import { computePlayerTotals } from "@turncard/lib/scoring/playerTotals";
import { getScore, type Round, type RoundPlayer } from "@turncard/lib/scoring/round";
import { getStrokesReceived } from "@turncard/lib/scoring/strokes";
import { EMPTY_VALUE } from "@turncard/lib/text/scores";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CellText } from "./CellText";
import { type GridRow, ScorecardGrid } from "./ScorecardGrid";
import { ScoreMark } from "./ScoreMark";
import { StrokeDots } from "./StrokeDots";

interface PlayerScorecardProps {
  player: RoundPlayer;
  round: Round;
}

/** One player's scores with stroke dots, net scores and, in stableford, points. */
export function PlayerScorecard({ player, round }: PlayerScorecardProps): ReactNode {
  function createSumRow(label: string, total: "net" | "stablefordPoints"): GridRow {
    const renderTotal = (holes: Hole[]): ReactNode => (
      <CellText>{computePlayerTotals(player, round, holes)?.[total]}</CellText>
    );
    return { key: total, label, renderCell: (hole) => renderTotal([hole]), renderTotal };
  }

  const scoreRow: GridRow = {
    key: "score",
    label: "Score",
    renderCell: (hole) => (
      <View
        accessible
        aria-label={`Hole ${hole.number}: ${getScore(player, hole) ?? "no score"}`}
        style={styles.scoreCell}
      >
        <StrokeDots strokesReceived={getStrokesReceived(player.playingHandicap, hole, round.holes.length)} />
        <ScoreMark score={getScore(player, hole)} par={hole.par} />
      </View>
    ),
    renderTotal: (holes) => (
      <CellText isStrong style={styles.scoreTotal}>
        {computePlayerTotals(player, round, holes)?.gross ?? EMPTY_VALUE}
      </CellText>
    ),
  };
  const pointRows = round.format === "stableford" ? [createSumRow("Points", "stablefordPoints")] : [];
  return <ScorecardGrid holes={round.holes} rows={[scoreRow, createSumRow("Net", "net"), ...pointRows]} />;
}

const styles = StyleSheet.create((theme) => ({
  scoreCell: { alignSelf: "stretch", alignItems: "center", gap: 2, paddingVertical: theme.getSpacing(0.75) },
  scoreTotal: { paddingTop: theme.getSpacing(0.875) },
}));
