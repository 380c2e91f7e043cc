import type { ScoredDay } from "@turncard/lib/competitions/tripStandings";
import { joinDetails } from "@turncard/lib/text/phrases";
import { EMPTY_VALUE, formatToPar } from "@turncard/lib/text/scores";
import type { ReactNode } from "react";
import { getTripSource } from "@/api/competitionSources";
import { ListSection } from "@/components/common/ListSection";
import { LiveScreen } from "@/components/common/LiveScreen";
import { RoundRow } from "@/components/competitions/RoundRow";
import { StandingSummary } from "@/components/competitions/StandingSummary";
import { useLiveData } from "@/hooks/useLiveData";
import { type TripBoardState, useTripBoard } from "@/hooks/useTripBoard";
import type { RootScreenProps } from "@/navigators/rootStack";
import { EmptyState } from "@/ui/EmptyState";
import { ListRow } from "@/ui/ListRow";
import { ScreenBody } from "@/ui/ScreenBody";

/** One player's rounds on a trip. */
export function TripRoundsScreen({ route }: RootScreenProps<"TripRounds">): ReactNode {
  const { tripId, memberId } = route.params;
  const trip = useLiveData(getTripSource(tripId)).value;
  const board = useTripBoard(trip);
  const player = trip?.players.find(({ entryMemberId }) => entryMemberId === memberId);

  function renderDay({ dayNumber, outingId, courseName, isSim, isFinished, players }: ScoredDay): ReactNode {
    const title = joinDetails(`Day ${dayNumber}`, isSim && "SIM");
    const round = players.find((candidate) => [memberId, player?.replacedGuestId].includes(candidate.memberId));
    if (!round) {
      return (
        <ListRow
          key={outingId}
          title={title}
          titleColor="muted"
          subtitle={joinDetails(courseName, isFinished ? "Didn't play" : "No score yet")}
        />
      );
    }
    const subtitle = joinDetails(
      courseName,
      round.isWithdrawn && "Withdrew",
      !round.isComplete && `Thru ${round.thru}`,
    );
    return <RoundRow key={outingId} title={title} subtitle={subtitle} outingId={outingId} round={round} />;
  }

  function renderBody({ days, leaderboard }: TripBoardState): ReactNode {
    const net = leaderboard.net.find(({ id }) => id === memberId);
    const gross = leaderboard.gross.find(({ id }) => id === memberId);
    if (!net || !gross) return <EmptyState icon="account-off-outline" title="No longer on this trip" />;
    return (
      <ScreenBody>
        <StandingSummary
          valueByLabel={{
            Position: net.position ?? EMPTY_VALUE,
            "Net total": formatToPar(net.toPar),
            "Gross total": formatToPar(gross.toPar),
          }}
        />
        <ListSection title="Rounds">{days.map(renderDay)}</ListSection>
      </ScreenBody>
    );
  }

  return (
    <LiveScreen title={player?.name ?? "Rounds"} subtitle={trip?.name} data={board}>
      {renderBody}
    </LiveScreen>
  );
}
