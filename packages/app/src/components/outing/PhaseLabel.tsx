import type { RoundPhase } from "@turncard/lib/scoring/round";
import { formatCalendarDate } from "@turncard/lib/text/dates";
import type { ReactNode } from "react";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

interface PhaseLabelProps {
  phase: RoundPhase;
  date: string;
}

/** "Live", "Final" or, before play, the date. For a header or a hero card. */
export function PhaseLabel({ phase, date }: PhaseLabelProps): ReactNode {
  if (phase === "live") {
    return (
      <Row gap={0.5}>
        <Icon name="circle" size={8} color="onHeaderLive" />
        <Text variant="captionStrong" color="onHeaderLive">
          Live
        </Text>
      </Row>
    );
  }
  return (
    <Text variant="captionStrong" color={phase === "final" ? "accent" : "onHeader"}>
      {phase === "final" ? "Final" : formatCalendarDate(date)}
    </Text>
  );
}
