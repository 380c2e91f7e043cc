import { listSeasonRoundsCallable, type SeasonRound } from "@turncard/lib/callables/seasons";
import { formatAverageToPar } from "@turncard/lib/competitions/competitionText";
import { rankSeason, type SeasonStanding } from "@turncard/lib/competitions/seasonStandings";
import { HOLES_PER_COURSE } from "@turncard/lib/scoring/holes";
import type { BoardView } from "@turncard/lib/scoring/standings";
import { formatCalendarDate } from "@turncard/lib/text/dates";
import { formatCount, joinDetails } from "@turncard/lib/text/phrases";
import { EMPTY_VALUE } from "@turncard/lib/text/scores";
import type { ReactNode } from "react";
import { getSeasonSource } from "@/api/competitionSources";
import { ListSection } from "@/components/common/ListSection";
import { LiveScreen } from "@/components/common/LiveScreen";
import { RoundRow } from "@/components/competitions/RoundRow";
import { StandingSummary } from "@/components/competitions/StandingSummary";
import { useFunctionResult } from "@/hooks/useFunctionResult";
import { useLiveData } from "@/hooks/useLiveData";
import type { RootScreenProps } from "@/navigators/rootStack";
import { ScreenBody } from "@/ui/ScreenBody";
import { SimMark } from "@/ui/SimMark";

function renderRound(round: SeasonRound): ReactNode {
  const { outingId, outingName, date, courseName, thru } = round;
  const subtitle = joinDetails(
    formatCalendarDate(date),
    courseName,
    thru < HOLES_PER_COURSE && formatCount(thru, "hole"),
  );
  return <RoundRow key={outingId} title={outingName} subtitle={subtitle} outingId={outingId} round={round} />;
}

export function SeasonRoundsScreen({ route }: RootScreenProps<"SeasonRounds">): ReactNode {
  const season = useLiveData(getSeasonSource(route.params)).value;
  const data = useFunctionResult(listSeasonRoundsCallable, route.params);
  const findStanding = (view: BoardView): SeasonStanding | undefined =>
    season && rankSeason(season, view).find((standing) => standing.id === route.params.memberId);
  const net = findStanding("net");
  const gross = findStanding("gross");

  return (
    <LiveScreen
      title={net?.name ?? "Rounds"}
      subtitle={season?.name}
      trailing={season?.isSim && <SimMark />}
      data={data}
    >
      {(rounds) => (
        <ScreenBody>
          {net && gross && (
            <StandingSummary
              valueByLabel={{
                Position: net.position ?? EMPTY_VALUE,
                "Net avg": formatAverageToPar(net.averageToPar),
                "Gross avg": formatAverageToPar(gross.averageToPar),
              }}
            />
          )}
          <ListSection title="Rounds">{rounds.filter((round) => round.isFullRound).map(renderRound)}</ListSection>
          <ListSection title="Unfinished, so not counted">
            {rounds.filter((round) => !round.isFullRound).map(renderRound)}
          </ListSection>
        </ScreenBody>
      )}
    </LiveScreen>
  );
}
