import type { CardProgress } from "@turncard/lib/outings/cardProgress";
import type { FoursomeProgress } from "@turncard/lib/scoring/foursomes";
import { formatList, getFirstName } from "@turncard/lib/text/names";
import { formatThru } from "@turncard/lib/text/scores";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { HoleProgressBar } from "@/components/leaderboard/HoleProgressBar";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

interface FoursomeProgressRowProps {
  progress: FoursomeProgress;
  cards: readonly CardProgress[];
  isFinished: boolean;
  /** Undefined when the user cannot score for the foursome. */
  onPress: (() => void) | undefined;
}

function describeProgress({ completedHoles, currentHole }: FoursomeProgress, isFinished: boolean): string {
  if (!currentHole) return "Card in";
  if (completedHoles.length > 0) return `Thru ${completedHoles.length}`;
  return isFinished ? "No scores" : `Starts on ${currentHole.number}`;
}

/** A foursome's holes scored by player. A player with fewer holes than the rest is pending. */
export function FoursomeProgressRow({ progress, cards, isFinished, onPress }: FoursomeProgressRowProps): ReactNode {
  const activeCards = cards.filter((card) => card.status !== "withdrawn");
  const maxThru = Math.max(...activeCards.map((card) => card.thru));
  const pendingCards = isFinished ? [] : activeCards.filter((card) => card.thru < maxThru);

  return (
    <Touchable disabled={!onPress} onPress={onPress} style={styles.row}>
      <Row gap={0.5}>
        <Text variant="bodyStrong" style={styles.name}>
          Foursome {progress.foursome}
        </Text>
        <Text variant="detailStrong" color={progress.currentHole ? "muted" : "brand"}>
          {describeProgress(progress, isFinished)}
        </Text>
        {onPress && <Icon name="chevron-right" size={20} color="muted" />}
      </Row>
      <HoleProgressBar progress={progress} isFinished={isFinished} />
      <Row gap={0.5} isWrapping style={styles.players}>
        {cards.map((card) => {
          const { player, status, thru } = card;
          return (
            <Row key={player.entryId} gap={0.5} style={styles.player(cards.length === 1)}>
              <Text variant="detail" numberOfLines={1} style={styles.name}>
                {player.name}
              </Text>
              <Text variant="numberCaption" color={pendingCards.includes(card) ? "warning" : "muted"}>
                {status === "withdrawn" ? "WD" : formatThru({ thru, isComplete: status === "complete" })}
              </Text>
            </Row>
          );
        })}
      </Row>
      {pendingCards.length > 0 && (
        <Text variant="captionStrong" color="warning">
          Scores pending for {formatList(pendingCards.map(({ player }) => getFirstName(player.name)))}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { gap: theme.getSpacing(1), paddingHorizontal: theme.getSpacing(2), paddingVertical: theme.getSpacing(1.5) },
  name: { flex: 1 },
  players: { justifyContent: "space-between" },
  player: (isFullWidth: boolean) => ({ width: isFullWidth ? "100%" : "46%" }),
}));
