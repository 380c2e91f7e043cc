import { findJunkOffers, JUNK_EVENT_LABELS } from "@turncard/lib/games/junk";
import type { FoursomeProgress } from "@turncard/lib/scoring/foursomes";
import type { Hole } from "@turncard/lib/scoring/holes";
import { getScore } from "@turncard/lib/scoring/round";
import { createNameShortener } from "@turncard/lib/text/shortNames";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import type { MoneyState } from "@/stores/moneyState";
import type { OutingState } from "@/stores/outingState";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { JunkChip } from "./JunkChip";

interface HoleJunkCardProps {
  state: OutingState;
  money: MoneyState;
  foursome: FoursomeProgress;
  hole: Hole;
}

/** For each junk bet, the players of a foursome whose posted score on `hole` allows it. */
export function HoleJunkCard({ state: { outing }, money, foursome, hole }: HoleJunkCardProps): ReactNode {
  const offers = findJunkOffers(outing.junk, foursome.players, hole);
  if (offers.length === 0) return null;
  const shortenName = createNameShortener(foursome.players.map((player) => player.name));

  return (
    <Card padding={1.5} gap={1.5}>
      {offers.map(({ type, players }) => (
        <Row key={type} isWrapping>
          <Text variant="detailStrong" style={styles.label}>
            {JUNK_EVENT_LABELS[type]}
          </Text>
          <Row gap={0.75} isWrapping style={styles.players}>
            {players.map((player) => (
              <JunkChip
                key={player.entryId}
                outingId={outing.id}
                money={money}
                label={shortenName(player.name)}
                type={type}
                player={player}
                hole={hole}
                score={getScore(player, hole)}
              />
            ))}
          </Row>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  label: { minWidth: theme.getSpacing(7) },
  players: { flexShrink: 1 },
}));
