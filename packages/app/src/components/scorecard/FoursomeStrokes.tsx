import { formatHandicapIndex } from "@turncard/lib/handicap/handicapText";
import type { Entry } from "@turncard/lib/schema/entry";
import { mergeScrambleTeam } from "@turncard/lib/scoring/competitors";
import type { FoursomeProgress } from "@turncard/lib/scoring/foursomes";
import { joinDetails } from "@turncard/lib/text/phrases";
import { formatStrokesReceived } from "@turncard/lib/text/scores";
import type { ReactNode } from "react";
import { MatchStrokes } from "@/components/games/MatchStrokes";
import type { OutingState } from "@/stores/outingState";
import { Card } from "@/ui/Card";
import { ListGroup } from "@/ui/ListGroup";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { StrokeHoles } from "./StrokeHoles";

interface FoursomeStrokesProps {
  state: OutingState;
  foursome: FoursomeProgress;
}

function renderHandicapSource({ handicapIndex, isHandicapOverridden }: Entry): ReactNode {
  const source = joinDetails(
    handicapIndex !== null && `Handicap ${formatHandicapIndex(handicapIndex)}`,
    isHandicapOverridden && "Strokes set by a captain",
  );
  return (
    <Text variant={source ? "caption" : "captionStrong"} color={source ? "muted" : "warning"}>
      {source || "No handicap yet"}
    </Text>
  );
}

/** Each player's index, course strokes and stroke holes. In a scramble the holes are the team's. */
export function FoursomeStrokes({ state, foursome }: FoursomeStrokesProps): ReactNode {
  const { holes, format } = state.round;
  const teamHandicap = format === "scramble" ? mergeScrambleTeam(foursome.players).playingHandicap : null;
  const entries = state.entries.filter((entry) => entry.foursome === foursome.foursome);
  return (
    <Section title={joinDetails(`Foursome ${foursome.foursome}`, `Starts on hole ${foursome.players[0].startHole}`)}>
      <ListGroup>
        {teamHandicap !== null && (
          <Card gap={1}>
            <Text variant="heading">Team: {formatStrokesReceived(teamHandicap).toLowerCase()}</Text>
            <StrokeHoles holes={holes} strokeCount={teamHandicap} />
          </Card>
        )}
        {entries.map((entry) => (
          <Card key={entry.id} padding={1.5} gap={1}>
            <Row>
              <Stack isFlexible>
                <Text variant="bodyStrong" numberOfLines={1}>
                  {entry.displayName}
                </Text>
                {renderHandicapSource(entry)}
              </Stack>
              <Text variant="numberSmall">{formatStrokesReceived(entry.playingHandicap)}</Text>
            </Row>
            {teamHandicap === null && <StrokeHoles holes={holes} strokeCount={entry.playingHandicap} />}
          </Card>
        ))}
      </ListGroup>
      <MatchStrokes state={state} foursome={foursome} />
    </Section>
  );
}
