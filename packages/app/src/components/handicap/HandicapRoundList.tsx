import { formatDifferential, formatDifferentialFormula } from "@turncard/lib/handicap/handicapDescriptions";
import type { HandicapHistory } from "@turncard/lib/handicap/handicapHistory";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Badge } from "@/ui/Badge";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { HandicapRoundCard } from "./HandicapRoundCard";

interface HandicapRoundListProps {
  history: HandicapHistory;
  isSim: boolean;
}

/** Each round with its math, newest first. Renders nothing when there is no card. */
export function HandicapRoundList({ history: { rounds, unpairedNine }, isSim }: HandicapRoundListProps): ReactNode {
  if (rounds.length === 0 && !unpairedNine) return null;
  return (
    <Section title="Rounds">
      {unpairedNine && (
        <HandicapRoundCard cards={[unpairedNine]} isSim={isSim}>
          <Text variant="caption" color="muted" style={styles.flexible}>
            Makes a round with the next nine played
          </Text>
        </HandicapRoundCard>
      )}
      {[...rounds].reverse().map(({ outingId, cards, differential, isCounted }) => (
        <HandicapRoundCard key={outingId} cards={cards} isSim={isSim}>
          <Text variant="caption" color="muted" style={styles.flexible}>
            {formatDifferentialFormula(cards)} = <Text variant="numberSmall">{formatDifferential(differential)}</Text>
          </Text>
          {isCounted ? (
            <Badge icon="check" label="Counts" />
          ) : (
            <Text variant="caption" color="muted">
              Not counted
            </Text>
          )}
        </HandicapRoundCard>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ flexible: { flex: 1 } });
