import type { Outing } from "@turncard/lib/schema/outing";
import { findStanding, type Standing } from "@turncard/lib/scoring/standings";
import { formatCount, joinDetails } from "@turncard/lib/text/phrases";
import { EMPTY_VALUE, formatThru, formatToPar } from "@turncard/lib/text/scores";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { PhaseLabel } from "@/components/outing/PhaseLabel";
import { useOpenOuting } from "@/hooks/useOpenOuting";
import { useOutingState } from "@/hooks/useOutingState";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { SimMark } from "@/ui/SimMark";
import { Stat } from "@/ui/Stat";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

interface CurrentOutingCardProps {
  outing: Outing;
}

function renderStats(standing: Standing): ReactNode {
  return (
    <Row gap={3}>
      <Stat isOnHeader label="Position" value={standing.position ?? EMPTY_VALUE} />
      {standing.points === null ? (
        <Stat isOnHeader label="Net" value={formatToPar(standing.toPar)} />
      ) : (
        <Stat isOnHeader label="Points" value={String(standing.points)} />
      )}
      <Stat isOnHeader label="Thru" value={formatThru(standing)} />
    </Row>
  );
}

/** The live card on Home: the user's net standing and the next hole to score. */
export function CurrentOutingCard({ outing }: CurrentOutingCardProps): ReactNode {
  const openOuting = useOpenOuting();
  const state = useOutingState(outing.id).value;
  const standing = state && findStanding(state.leaderboard.net, state.ownEntry?.id);
  const ownFoursome = state?.foursomes.find(({ foursome }) => foursome === state.ownEntry?.foursome);
  const nextHole = ownFoursome?.currentHole;

  return (
    <Card background="header" padding={0}>
      <Touchable aria-label={`Open ${outing.name}`} onPress={() => openOuting(outing.id)} style={styles.summary}>
        <Row>
          {outing.isSim && <SimMark />}
          <PhaseLabel phase={state?.phase ?? "beforePlay"} date={outing.date} />
          <Text variant="caption" color="onHeaderMuted" align="right" numberOfLines={1} style={styles.flexible}>
            {joinDetails(outing.course.name, formatCount(outing.playerCount, "player"))}
          </Text>
        </Row>
        <Row>
          <Text variant="title" color="onHeader" numberOfLines={2} style={styles.flexible}>
            {outing.name}
          </Text>
          <Icon name="chevron-right" color="onHeaderMuted" />
        </Row>
      </Touchable>
      <Row gap={2.5} isWrapping style={styles.actions}>
        {standing && standing.thru > 0 && renderStats(standing)}
        <Button
          variant="accent"
          label={nextHole ? `Score hole ${nextHole.number}` : "Leaderboard"}
          onPress={() => openOuting(outing.id, { screen: nextHole ? "Score" : "Leaderboard" })}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { gap: theme.getSpacing(0.5), padding: theme.getSpacing(2), paddingBottom: theme.getSpacing(1.5) },
  flexible: { flex: 1 },
  actions: { paddingHorizontal: theme.getSpacing(2), paddingBottom: theme.getSpacing(2) },
  button: { flexGrow: 1 },
}));
