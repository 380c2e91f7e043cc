import { formatHandicapIndex, formatPlayingHandicap } from "@turncard/lib/handicap/handicapText";
import type { RosterFoursome } from "@turncard/lib/roster/foursomeArrangement";
import type { PlayerHandicap, RosterPlayer } from "@turncard/lib/roster/rosterPlayer";
import { getTeamLetter } from "@turncard/lib/roster/rosterTeams";
import { computeScrambleHandicap } from "@turncard/lib/scoring/strokes";
import { joinDetails } from "@turncard/lib/text/phrases";
import { formatStrokesReceived } from "@turncard/lib/text/scores";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Badge } from "@/ui/Badge";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";

interface RosterFoursomeCardProps {
  foursome: RosterFoursome;
  hasTeams: boolean;
  isScramble: boolean;
  /** Why this foursome cannot play the money game. */
  sitOutMessage: string | undefined;
  getHandicap(player: RosterPlayer): PlayerHandicap;
  onPressPlayer(player: RosterPlayer): void;
  onPressStartHole(): void;
}

export function RosterFoursomeCard({
  foursome: { foursome, startHole, players },
  hasTeams,
  isScramble,
  sitOutMessage,
  getHandicap,
  onPressPlayer,
  onPressStartHole,
}: RosterFoursomeCardProps): ReactNode {
  const playingHandicaps = players.map((player) => getHandicap(player).playingHandicap);

  function renderPlayer(player: RosterPlayer): ReactNode {
    const { handicapIndex, playingHandicap } = getHandicap(player);
    const teamLetter = hasTeams && player.team !== null && getTeamLetter(player.team);
    return (
      <ListRow
        key={player.id}
        title={player.name}
        titleColor={player.isWithdrawn ? "muted" : "text"}
        subtitle={joinDetails(
          player.isWithdrawn && "Withdrawn",
          teamLetter && `Team ${teamLetter}`,
          handicapIndex === null ? "No handicap" : `Handicap ${formatHandicapIndex(handicapIndex)}`,
          player.playingHandicapOverride !== null && "Strokes set by captain",
          !player.isInMoney && "Out of the money",
        )}
        leading={teamLetter && <Badge label={teamLetter} tone={teamLetter === "A" ? "brand" : "warning"} />}
        trailing={
          <Stack>
            <Text variant="number" align="center">
              {formatPlayingHandicap(playingHandicap)}
            </Text>
            <Text variant="tabLabel" color="muted" align="center">
              strokes
            </Text>
          </Stack>
        }
        onPress={() => onPressPlayer(player)}
      />
    );
  }

  return (
    <Stack aria-label={`Foursome ${foursome}`} style={styles.card}>
      <ListGroup>
        <Row style={styles.heading}>
          <Text variant="overline" color="muted" role="heading">
            Foursome {foursome}
          </Text>
          <Button
            label={`Starts on ${startHole}`}
            accessibilityLabel={`Foursome ${foursome} starts on hole ${startHole}`}
            icon="flag-variant-outline"
            variant="plain"
            isCompact
            onPress={onPressStartHole}
          />
        </Row>
        {players.map(renderPlayer)}
        {isScramble && (
          <Banner
            isFullWidth
            tone="brand"
            icon="account-group-outline"
            message={`Team: ${formatStrokesReceived(computeScrambleHandicap(playingHandicaps))}`}
          />
        )}
        {sitOutMessage && <Banner isFullWidth icon="information-outline" message={sitOutMessage} />}
      </ListGroup>
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { paddingBottom: theme.getSpacing(1.5) },
  heading: { justifyContent: "space-between", paddingLeft: theme.getSpacing(2), paddingRight: theme.getSpacing(0.5) },
}));
