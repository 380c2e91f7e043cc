import type { HandicapCard } from "@turncard/lib/schema/personalHandicap";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "@/ui/Card";
import { Divider } from "@/ui/Divider";
import { Row } from "@/ui/Row";
import { HandicapCardRow } from "./HandicapCardRow";

interface HandicapRoundCardProps {
  cards: readonly HandicapCard[];
  isSim: boolean;
  /** The footer: what the cards add to the handicap. */
  children: ReactNode;
}

export function HandicapRoundCard({ cards, isSim, children }: HandicapRoundCardProps): ReactNode {
  return (
    <Card padding={0}>
      {cards.map((card) => (
        <HandicapCardRow key={card.outingId} card={card} isSim={isSim} />
      ))}
      <Divider />
      <Row style={styles.footer}>{children}</Row>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  footer: {
    minHeight: theme.touchTarget,
    paddingHorizontal: theme.getSpacing(2),
    paddingVertical: theme.getSpacing(1),
  },
}));
