import type { CardProgress } from "@turncard/lib/outings/cardProgress";
import type { Outing } from "@turncard/lib/schema/outing";
import { formatHoles } from "@turncard/lib/text/scores";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { ExpandableList } from "@/components/common/ExpandableList";
import { useRootNavigation } from "@/navigators/rootStack";
import { Button } from "@/ui/Button";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { type WithdrawingPlayer, WithdrawSheet } from "./WithdrawSheet";

interface MissingScoresProps {
  outing: Outing;
  /** The cards that are incomplete or not started. */
  cards: readonly CardProgress[];
}

export function MissingScores({ outing, cards }: MissingScoresProps): ReactNode {
  const navigation = useRootNavigation();
  const [withdrawingPlayer, setWithdrawingPlayer] = useState<WithdrawingPlayer | null>(null);

  function renderCard({ player, status, missingHoles }: CardProgress): ReactNode {
    return (
      <Row key={player.entryId} gap={0.5} isWrapping style={styles.row}>
        <Stack style={styles.player}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {player.name}
          </Text>
          <Text variant="caption" color={status === "incomplete" ? "warning" : "muted"}>
            {status === "incomplete" ? formatHoles(missingHoles) : "No scores, so left out"}
          </Text>
        </Stack>
        <Row gap={0.5}>
          {outing.format !== "scramble" && status === "incomplete" && (
            <Button
              label="Withdraw"
              accessibilityLabel={`Withdraw ${player.name}`}
              variant="plain"
              isCompact
              onPress={() => setWithdrawingPlayer(player)}
            />
          )}
          <Button
            label="Fill in"
            accessibilityLabel={`Fill in ${player.name}`}
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate("KeypadCard", { outingId: outing.id, foursome: player.foursome })}
          />
        </Row>
      </Row>
    );
  }

  return (
    <Section title="Missing scores">
      <ExpandableList items={cards} collapsedCount={6} renderItem={renderCard} />
      {withdrawingPlayer && (
        <WithdrawSheet outing={outing} player={withdrawingPlayer} onClose={() => setWithdrawingPlayer(null)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    justifyContent: "flex-end",
    paddingVertical: theme.getSpacing(1),
    paddingLeft: theme.getSpacing(2),
    paddingRight: theme.getSpacing(1),
  },
  player: { flexGrow: 1, flexBasis: theme.getSpacing(13) },
}));
