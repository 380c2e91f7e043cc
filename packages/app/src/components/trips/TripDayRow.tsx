import type { TripDay } from "@turncard/lib/schema/trip";
import { formatCalendarDate } from "@turncard/lib/text/dates";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Badge } from "@/ui/Badge";
import { ListRow } from "@/ui/ListRow";
import { Row } from "@/ui/Row";
import { SimMark } from "@/ui/SimMark";
import { Stack } from "@/ui/Stack";
import { DayTile } from "./DayTile";

const BADGE_BY_STATUS = {
  penciled: { label: "Penciled", tone: "neutral" },
  open: { label: "Live", tone: "brand" },
  finished: { label: "Final", tone: "neutral" },
} as const;

interface TripDayRowProps {
  day: TripDay;
  dayNumber: number;
  /** Shown beside the row, in place of its status. */
  controls: ReactNode;
  onPress: (() => void) | undefined;
}

export function TripDayRow({ day, dayNumber, controls, onPress }: TripDayRowProps): ReactNode {
  const title = day.courseName ?? "No course yet";
  const subtitle = day.date ? formatCalendarDate(day.date) : "No date yet";
  const badge = BADGE_BY_STATUS[day.status];
  return (
    <Row gap={0}>
      <Stack isFlexible>
        <ListRow
          leading={<DayTile dayNumber={dayNumber} status={day.status} />}
          title={title}
          titleColor={day.courseName ? "text" : "muted"}
          subtitle={subtitle}
          aria-label={`Day ${dayNumber}, ${title}, ${subtitle}, ${day.isSim ? "simulator, " : ""}${badge.label}`}
          trailing={
            !controls && (
              <Stack gap={0.5} style={styles.badges}>
                {day.isSim && <SimMark />}
                <Badge {...badge} />
              </Stack>
            )
          }
          hasChevron={!controls && onPress !== undefined}
          onPress={onPress}
        />
      </Stack>
      {controls ? (
        <Row gap={0} style={styles.controls}>
          {controls}
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  badges: { alignItems: "center" },
  controls: { paddingRight: theme.getSpacing(1.5) },
}));
