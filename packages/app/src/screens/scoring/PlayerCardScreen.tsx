import { findCardPlayer } from "@turncard/lib/scoring/scorecardRows";
import { findStanding } from "@turncard/lib/scoring/standings";
import { joinDetails } from "@turncard/lib/text/phrases";
import { describeFoursomeAndStrokes } from "@turncard/lib/text/scores";
import { shortenPlayerNames } from "@turncard/lib/text/shortNames";
import type { ReactNode } from "react";
import { CardPhotoStrip } from "@/components/cards/CardPhotoStrip";
import { LiveScreen } from "@/components/common/LiveScreen";
import { PlayerScorecard } from "@/components/scorecard/PlayerScorecard";
import { PlayerStats } from "@/components/scorecard/PlayerStats";
import { ScoreOriginList } from "@/components/scorecard/ScoreOriginList";
import { useOutingState } from "@/hooks/useOutingState";
import type { RootScreenProps } from "@/navigators/rootStack";
import { canScoreFoursome, type OutingState } from "@/stores/outingState";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { ScreenBody } from "@/ui/ScreenBody";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { SimMark } from "@/ui/SimMark";

export function PlayerCardScreen({ route, navigation }: RootScreenProps<"PlayerCard">): ReactNode {
  const { outingId, entryId } = route.params;
  const data = useOutingState(outingId);
  const player = data.value && findCardPlayer(data.value.round, entryId);

  function renderTeammateTabs({ outing, round, leaderboard }: OutingState): ReactNode {
    const teamEntryIds = findStanding(leaderboard.net, entryId)?.entryIds ?? [];
    if (outing.format !== "bestBall" || teamEntryIds.length < 2) return null;
    const teammates = round.players.filter((teammate) => teamEntryIds.includes(teammate.entryId));
    const options = shortenPlayerNames(teammates).map(({ entryId: value, name: label }) => ({ value, label }));
    return (
      <SegmentedControl options={options} value={entryId} onChange={(id) => navigation.setParams({ entryId: id })} />
    );
  }

  function renderBody(state: OutingState): ReactNode {
    if (!player) return <EmptyState icon="account-off-outline" title="This player is no longer in the outing" />;
    const { foursome, isWithdrawn } = player;
    const canEdit = canScoreFoursome(state, foursome) && !isWithdrawn;
    return (
      <ScreenBody
        footer={
          canEdit && (
            <Button
              variant="secondary"
              icon="pencil-outline"
              label="Edit scores"
              onPress={() => navigation.navigate("KeypadCard", { outingId, foursome })}
            />
          )
        }
      >
        {renderTeammateTabs(state)}
        <PlayerStats state={state} player={player} />
        <PlayerScorecard player={player} round={state.round} />
        <CardPhotoStrip state={state} entryId={entryId} />
        <ScoreOriginList state={state} entryId={entryId} />
      </ScreenBody>
    );
  }

  return (
    <LiveScreen
      title={player?.name ?? "Player card"}
      subtitle={player && joinDetails(describeFoursomeAndStrokes(player), player.isWithdrawn && "Withdrawn")}
      trailing={data.value?.outing.isSim && <SimMark />}
      data={data}
    >
      {renderBody}
    </LiveScreen>
  );
}
