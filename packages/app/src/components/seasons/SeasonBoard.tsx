import { describeSeasonRounds, formatAverageToPar } from "@turncard/lib/competitions/competitionText";
import { getRequiredRoundCount, rankSeason, type SeasonStanding } from "@turncard/lib/competitions/seasonStandings";
import type { Season } from "@turncard/lib/schema/season";
import type { BoardView } from "@turncard/lib/scoring/standings";
import { formatCount } from "@turncard/lib/text/phrases";
import { describeToPar } from "@turncard/lib/text/scores";
import { BOARD_VIEW_LABELS } from "@turncard/lib/text/standings";
import { type ReactNode, useCallback } from "react";
import { WinnerBanner } from "@/components/competitions/WinnerBanner";
import { BoardViewPager } from "@/components/leaderboard/BoardViewPager";
import { RankedTable } from "@/components/leaderboard/RankedTable";
import type { StandingColumn } from "@/components/leaderboard/standingColumns";
import { useSession } from "@/hooks/useSession";
import { useRootNavigation } from "@/navigators/rootStack";
import { Text } from "@/ui/Text";
import { getToParColor } from "@/ui/ToParText";

const AVERAGE_COLUMN: StandingColumn<SeasonStanding> = {
  heading: "Avg",
  variant: "number",
  width: 7,
  getValue: ({ averageToPar, rank }) => ({
    text: formatAverageToPar(averageToPar),
    color: rank === null ? "muted" : getToParColor(averageToPar),
  }),
};

interface SeasonBoardProps {
  season: Season;
}

function describeRow({ position, name, averageToPar, roundCount }: SeasonStanding): string {
  return `${position ?? "Unranked"}, ${name}, averages ${describeToPar(averageToPar)}, ${formatCount(roundCount, "round")}`;
}

export function SeasonBoard({ season }: SeasonBoardProps): ReactNode {
  const { id: seasonId, groupId, finishedOutingCount } = season;
  const navigation = useRootNavigation();
  const { userId } = useSession();
  const openRounds = useCallback(
    ({ id: memberId }: SeasonStanding) => navigation.navigate("SeasonRounds", { groupId, seasonId, memberId }),
    [navigation, groupId, seasonId],
  );

  function renderPage(view: BoardView): ReactNode {
    const standings = rankSeason(season, view);
    return (
      <RankedTable
        label={`${BOARD_VIEW_LABELS[view]} leaderboard`}
        columns={[AVERAGE_COLUMN]}
        standings={standings}
        ownStandingId={standings.find((standing) => standing.userId === userId)?.id}
        getSubtitle={(standing) => describeSeasonRounds(standing, finishedOutingCount)}
        describeRow={describeRow}
        onPressRow={openRounds}
      />
    );
  }

  return (
    <BoardViewPager
      accessory={
        season.status === "ended" ? (
          <WinnerBanner netStandings={rankSeason(season, "net")} />
        ) : (
          <Text variant="caption" color="muted" align="center">
            Average to par per 18 holes. It takes {formatCount(getRequiredRoundCount(finishedOutingCount), "round")} to
            rank.
          </Text>
        )
      }
      renderPage={renderPage}
    />
  );
}
