import type { Standing } from "@turncard/lib/scoring/standings";
import { formatStrokesReceived, formatThru } from "@turncard/lib/text/scores";
import { describeStanding, formatStandingScore } from "@turncard/lib/text/standings";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useOpenOuting } from "@/hooks/useOpenOuting";
import { useRootNavigation } from "@/navigators/rootStack";
import type { OutingState } from "@/stores/outingState";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { getToParColor } from "@/ui/ToParText";
import { Touchable } from "@/ui/Touchable";

const LEADER_COUNT = 3;

interface StandingsPreviewProps {
  state: OutingState;
  ownStanding: Standing | undefined;
}

/** The net leaders or, before play, the user's foursome with its strokes. Renders nothing when there is neither. */
export function StandingsPreview({ state: { outing, leaderboard }, ownStanding }: StandingsPreviewProps): ReactNode {
  const navigation = useRootNavigation();
  const openOuting = useOpenOuting();
  const leaders = leaderboard.net.filter(({ rank }) => rank !== null).slice(0, LEADER_COUNT);

  function renderLeader(standing: Standing, rowIndex: number): ReactNode {
    return (
      <Row key={standing.id} style={styles.row(standing === ownStanding, rowIndex)}>
        {standing.rank === 1 && <View style={styles.leaderMark} />}
        <Text variant="numberSmall" style={styles.number}>
          {standing.position}
        </Text>
        <Text variant="detailStrong" numberOfLines={1} style={styles.name}>
          {standing.name}
        </Text>
        <Text variant="numberSmall" color={standing.points === null ? getToParColor(standing.toPar) : "text"}>
          {formatStandingScore(standing)}
        </Text>
        <Text variant="numberCaption" color="muted" align="right" style={styles.number}>
          {formatThru(standing)}
        </Text>
      </Row>
    );
  }

  function renderPartner(standing: Standing, rowIndex: number): ReactNode {
    return (
      <Row key={standing.id} style={styles.row(standing === ownStanding, rowIndex)}>
        <Text variant="detailStrong" numberOfLines={1} style={styles.name}>
          {standing.name}
        </Text>
        {standing.playingHandicap !== null && (
          <Text variant="caption" color="muted">
            {formatStrokesReceived(standing.playingHandicap)}
          </Text>
        )}
      </Row>
    );
  }

  if (leaders.length > 0) {
    const label = `Net leaders: ${leaders.map(describeStanding).join(". ")}`;
    return (
      <Touchable aria-label={label} onPress={() => openOuting(outing.id)}>
        {leaders.map(renderLeader)}
      </Touchable>
    );
  }
  if (!ownStanding) return null;
  return (
    <Touchable
      aria-label="Your foursome's strokes"
      onPress={() => navigation.navigate("StrokesPreview", { outingId: outing.id })}
    >
      {leaderboard.net.filter(({ foursome }) => foursome === ownStanding.foursome).map(renderPartner)}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (isOwn: boolean, rowIndex: number) => ({
    minHeight: theme.touchTarget,
    paddingHorizontal: theme.getSpacing(2),
    borderTopWidth: rowIndex === 0 ? 0 : 1,
    borderTopColor: theme.colors.divider,
    backgroundColor: isOwn ? theme.colors.brandTint : theme.colors.surface,
  }),
  leaderMark: { position: "absolute", top: 0, bottom: 0, left: 0, width: 4, backgroundColor: theme.colors.accent },
  number: { minWidth: theme.getSpacing(3) },
  name: { flex: 1 },
}));
