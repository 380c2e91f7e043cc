import { joinNames } from "@turncard/lib/games/contest";
import { getPairings } from "@turncard/lib/games/matches";
import { findSitOuts, isMatchGame } from "@turncard/lib/games/teams";
import type { FoursomeProgress } from "@turncard/lib/scoring/foursomes";
import type { RoundPlayer } from "@turncard/lib/scoring/round";
import { GAME_LABELS } from "@turncard/lib/text/labels";
import { formatStrokesReceived } from "@turncard/lib/text/scores";
import { shortenPlayerNames } from "@turncard/lib/text/shortNames";
import type { ReactNode } from "react";
import { StrokeHoles } from "@/components/scorecard/StrokeHoles";
import type { OutingState } from "@/stores/outingState";
import { Banner } from "@/ui/Banner";
import { Card } from "@/ui/Card";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";

interface MatchStrokesProps {
  state: OutingState;
  foursome: FoursomeProgress;
}

interface MatchAllowance {
  /** `playingHandicap` is the match strokes. */
  player: RoundPlayer;
  opponents: RoundPlayer[];
}

function findAllowances(players: readonly RoundPlayer[]): MatchAllowance[] {
  return getPairings(shortenPlayerNames(players))
    .flatMap(([firstSide, secondSide]) => [
      ...firstSide.map((player) => ({ player, opponents: secondSide })),
      ...secondSide.map((player) => ({ player, opponents: firstSide })),
    ])
    .filter(({ player }) => player.playingHandicap > 0);
}

/** A foursome's strokes in its matches where they differ from the leaderboard's, or the reason that it sits out. */
export function MatchStrokes({ state: { outing, round }, foursome }: MatchStrokesProps): ReactNode {
  const [sitOut] = findSitOuts(foursome.players, outing);
  if (sitOut) return <Banner icon="alert-circle-outline" message={sitOut.message} />;
  if (!outing.game || !isMatchGame(outing.game.type)) return null;

  const players = foursome.players.filter((player) => player.isInMoney);
  const hasDifferentStrokes = getPairings(players)
    .flat(2)
    .some(({ entryId, playingHandicap }) =>
      players.some((player) => player.entryId === entryId && player.playingHandicap !== playingHandicap),
    );
  if (!hasDifferentStrokes) return null;

  const allowances = findAllowances(players);
  return (
    <ListGroup>
      <ListRow
        icon="sword-cross"
        title={`${GAME_LABELS[outing.game.type]} strokes`}
        subtitle={
          allowances.length > 0
            ? "Counted from the lowest handicap in each match."
            : "Equal handicaps, so nobody gets any."
        }
      />
      {allowances.map(({ player, opponents }) => (
        <Card key={`${player.entryId}:${opponents[0]?.entryId}`} padding={1.5} gap={1}>
          <Row>
            <Stack isFlexible>
              <Text variant="detail" color="muted" numberOfLines={2}>
                <Text variant="bodyStrong">{player.name}</Text> against {joinNames(opponents)}
              </Text>
            </Stack>
            <Text variant="numberSmall">{formatStrokesReceived(player.playingHandicap)}</Text>
          </Row>
          <StrokeHoles holes={round.holes} strokeCount={player.playingHandicap} />
        </Card>
      ))}
    </ListGroup>
  );
}
