import type { OutingDetails } from "@turncard/lib/schema/outing";
import { formatCalendarDate } from "@turncard/lib/text/dates";
import { getGameConfigLabels, HOLE_RANGE_LABELS } from "@turncard/lib/text/labels";
import { formatCount, joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { Card } from "@/ui/Card";
import { EventSummary } from "./EventSummary";

interface OutingSummaryCardProps {
  details: OutingDetails;
  playerCount: number;
  children?: ReactNode;
}

export function OutingSummaryCard({ details, playerCount, children }: OutingSummaryCardProps): ReactNode {
  const { name, course, date, holeRange, isSim } = details;
  return (
    <Card background="header" gap={1.5}>
      <EventSummary
        title={name}
        subtitle={joinDetails(
          course.name,
          holeRange !== "all" && HOLE_RANGE_LABELS[holeRange],
          formatCalendarDate(date),
          formatCount(playerCount, "player"),
        )}
        labels={getGameConfigLabels(details)}
        isSim={isSim}
      />
      {children}
    </Card>
  );
}
