import { LIMITS } from "@turncard/lib/limits";
import { PICKUP, type ScoreValue } from "@turncard/lib/schema/score";
import type { Hole } from "@turncard/lib/scoring/holes";
import { getScore, type RoundPlayer } from "@turncard/lib/scoring/round";
import { getHoleResult, getStrokesReceived, type HoleResult } from "@turncard/lib/scoring/strokes";
import { joinDetails } from "@turncard/lib/text/phrases";
import { EMPTY_VALUE, getScoreName } from "@turncard/lib/text/scores";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { JunkChips } from "@/components/games/JunkChips";
import { StrokeDots } from "@/components/scorecard/StrokeDots";
import type { OutingState } from "@/stores/outingState";
import { Card } from "@/ui/Card";
import { Chip } from "@/ui/Chip";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Stepper } from "@/ui/Stepper";
import { Text } from "@/ui/Text";
import { getToParColor } from "@/ui/ToParText";

interface ScoreStepperCardProps {
  state: OutingState;
  player: RoundPlayer;
  hole: Hole;
  /** The value that Save would post. */
  score: ScoreValue;
  onChange(score: ScoreValue): void;
}

function describeResult(result: HoleResult | null, par: number): string {
  if (!result) return "No score";
  if (result.isPickedUp) return `Picked up · counts as ${result.gross}`;
  return joinDetails(getScoreName(result.gross, par), result.strokesReceived !== 0 && `net ${result.net}`);
}

export function ScoreStepperCard({ state, player, hole, score, onChange }: ScoreStepperCardProps): ReactNode {
  const strokesReceived = getStrokesReceived(player.playingHandicap, hole, state.round.holes.length);
  const strokes = typeof score === "number" ? score : null;
  const postedScore = getScore(player, hole);
  const restingStrokes = typeof postedScore === "number" ? postedScore : hole.par;
  const emptyLabel = postedScore === null ? "Skip" : "Clear";

  return (
    <Card padding={1.5} gap={1}>
      <Row>
        <Stack isFlexible style={styles.player}>
          <Row gap={0.75}>
            <Text variant="bodyStrong" numberOfLines={2} style={styles.shrinkable}>
              {player.name}
            </Text>
            <StrokeDots strokesReceived={strokesReceived} />
          </Row>
          <Row gap={0.5}>
            {score !== null && score === postedScore && <Icon name="check-circle" size={14} color="brand" />}
            <Text variant="caption" color="muted" style={styles.shrinkable}>
              {describeResult(getHoleResult(score, hole, strokesReceived), hole.par)}
            </Text>
          </Row>
        </Stack>
        <Stepper
          label={`score for ${player.name}`}
          valueText={String(score ?? EMPTY_VALUE)}
          valueColor={getToParColor(strokes === null ? null : strokes - hole.par)}
          canDecrease={strokes !== 1}
          canIncrease={strokes !== LIMITS.strokesPerHole}
          onStep={(delta) => onChange(strokes === null ? restingStrokes : strokes + delta)}
        />
      </Row>
      <Row gap={0.75} isWrapping>
        <JunkChips state={state} entryId={player.entryId} hole={hole} score={score} />
        <Chip
          label="Pickup"
          accessibilityLabel={`Pickup for ${player.name}`}
          isSelected={score === PICKUP}
          onPress={() => onChange(score === PICKUP ? restingStrokes : PICKUP)}
        />
        <Chip
          label={emptyLabel}
          accessibilityLabel={`${emptyLabel} ${player.name}`}
          isSelected={score === null}
          onPress={() => onChange(score === null ? restingStrokes : null)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  player: { paddingLeft: theme.getSpacing(0.5) },
  shrinkable: { flexShrink: 1 },
}));
