import type { CardProgress, CardStatus } from "@turncard/lib/outings/cardProgress";
import type { Outing } from "@turncard/lib/schema/outing";
import { formatHoles } from "@turncard/lib/text/scores";
import type { ReactNode } from "react";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Stat } from "@/ui/Stat";
import { Text } from "@/ui/Text";

interface DaySummaryCardProps {
  outing: Outing;
  cards: readonly CardProgress[];
}

export function DaySummaryCard({ outing, cards }: DaySummaryCardProps): ReactNode {
  const isFinished = outing.status === "finished";

  function renderCount(status: CardStatus, label: string): ReactNode {
    return (
      <Stack isFlexible>
        <Stat isOnHeader label={label} value={String(cards.filter((card) => card.status === status).length)} />
      </Stack>
    );
  }

  return (
    <Card background="header" gap={1}>
      <Row>
        {renderCount("complete", "Cards in")}
        {renderCount("incomplete", isFinished ? "Incomplete" : "Playing")}
        {renderCount("notStarted", isFinished ? "Didn't play" : "Not started")}
      </Row>
      {outing.ignoredHoles.length > 0 && (
        <Text variant="detail" color="accent">
          {formatHoles(outing.ignoredHoles)} didn't count, because play ended early.
        </Text>
      )}
    </Card>
  );
}
