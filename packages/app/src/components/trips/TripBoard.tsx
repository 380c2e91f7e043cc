import { isTripFinished } from "@turncard/lib/competitions/tripDays";
import type { ScoredDay, TripStanding } from "@turncard/lib/competitions/tripStandings";
import { describeTripRounds, describeTripStanding } from "@turncard/lib/competitions/tripText";
import { SPACING_STEP } from "@turncard/lib/design/tokens";
import type { Trip } from "@turncard/lib/schema/trip";
import type { BoardView } from "@turncard/lib/scoring/standings";
import { BOARD_VIEW_LABELS } from "@turncard/lib/text/standings";
import { type ReactNode, useCallback, useState } from "react";
import { useWindowDimensions } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { LoadBoundary } from "@/components/common/LoadBoundary";
import { WinnerBanner } from "@/components/competitions/WinnerBanner";
import { BoardViewPager } from "@/components/leaderboard/BoardViewPager";
import { RankedTable } from "@/components/leaderboard/RankedTable";
import { getToParValue, type StandingColumn } from "@/components/leaderboard/standingColumns";
import { useSession } from "@/hooks/useSession";
import { type TripBoardState, useTripBoard } from "@/hooks/useTripBoard";
import { useRootNavigation } from "@/navigators/rootStack";
import { EmptyState } from "@/ui/EmptyState";
import { Stack } from "@/ui/Stack";
import { limitFontScale } from "@/ui/Text";

// Widths are in spacing steps.
const DAY_COLUMN_WIDTH = 3.5;
const COLUMN_GAP = 0.5;
/** The margins, the position, a readable name and the total. */
const FIXED_WIDTH = 30;

const TOTAL_COLUMN: StandingColumn<TripStanding> = {
  heading: "Total",
  variant: "number",
  width: 6.5,
  getValue: ({ toPar }) => getToParValue(toPar),
};

interface TripBoardProps {
  trip: Trip;
}

function createDayColumn({ dayNumber }: ScoredDay, index: number): StandingColumn<TripStanding> {
  return {
    heading: `D${dayNumber}`,
    variant: "numberCaption",
    width: DAY_COLUMN_WIDTH,
    getValue: ({ dayToPars }) => getToParValue(dayToPars[index] ?? null),
  };
}

/** One leaderboard across the days. The day columns move below the name when they do not fit beside it. */
export function TripBoard({ trip }: TripBoardProps): ReactNode {
  const navigation = useRootNavigation();
  const { userId } = useSession();
  const board = useTripBoard(trip);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const openRounds = useCallback(
    ({ id: memberId }: TripStanding) => navigation.navigate("TripRounds", { tripId: trip.id, memberId }),
    [navigation, trip.id],
  );

  function renderTable({ days, leaderboard }: TripBoardState, view: BoardView): ReactNode {
    const dayColumns = days.map(createDayColumn);
    const isOneLine =
      (FIXED_WIDTH + days.length * (DAY_COLUMN_WIDTH + COLUMN_GAP)) * SPACING_STEP * limitFontScale(fontScale) <= width;
    return (
      <RankedTable
        label={`${BOARD_VIEW_LABELS[view]} leaderboard`}
        columns={isOneLine ? [...dayColumns, TOTAL_COLUMN] : [TOTAL_COLUMN]}
        secondLineColumns={isOneLine ? [] : dayColumns}
        standings={leaderboard[view]}
        ownStandingId={leaderboard[view].find((standing) => standing.userId === userId)?.id}
        getSubtitle={describeTripRounds}
        describeRow={(standing) => describeTripStanding(standing, days)}
        onPressRow={openRounds}
      />
    );
  }

  function renderBoard(state: TripBoardState): ReactNode {
    if (state.days.length === 0) {
      return (
        <EmptyState
          icon="format-list-numbered"
          title="No rounds yet"
          message="Once a day is opened, its scores add up here. A scramble keeps its own board."
        />
      );
    }
    return (
      <BoardViewPager
        accessory={isTripFinished(trip.days) && <WinnerBanner netStandings={state.leaderboard.net} />}
        renderPage={(view) => renderTable(state, view)}
      />
    );
  }

  return (
    <Stack isFlexible style={styles.board} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <LoadBoundary data={board}>{renderBoard}</LoadBoundary>
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({ board: { paddingBottom: theme.getSpacing(1) } }));
