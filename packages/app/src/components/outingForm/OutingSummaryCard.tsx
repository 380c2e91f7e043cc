import type { OutingDetails } from "@turncard/lib/schema/outing";
import { formatCalendarDate } from "@turncard/lib/text/dates";
import { getGameConfigLabels, HOLE_RANGE_LABELS } from "@turncard/lib/text/labels";
import { formatCount, joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { Badge } from "@/ui/Badge";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { SimMark } from "@/ui/SimMark";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";

interface OutingSummaryCardProps {
  details: OutingDetails;
  playerCount: number;
  children?: ReactNode;
}

export function OutingSummaryCard({ details, playerCount, children }: OutingSummaryCardProps): ReactNode {
  const { name, course, date, holeRange, isSim } = details;
  return (
    <Card background="header" gap={1.5}>
      <Stack>
        <Text variant="heading" color="onHeader" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="detail" color="onHeaderMuted">
          {joinDetails(
            course.name,
            holeRange !== "all" && HOLE_RANGE_LABELS[holeRange],
            formatCalendarDate(date),
            formatCount(playerCount, "player"),
          )}
        </Text>
      </Stack>
      <Row gap={0.75} isWrapping>
        {isSim && <SimMark />}
        {getGameConfigLabels(details).map((label) => (
          <Badge key={label} tone="onHeader" label={label} />
        ))}
      </Row>
      {children}
    </Card>
  );
}
