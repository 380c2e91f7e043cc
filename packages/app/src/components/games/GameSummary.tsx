import { describeGameStake, GAME_SUMMARIES } from "@turncard/lib/games/descriptions";
import type { GameResult } from "@turncard/lib/games/gameResult";
import type { Game } from "@turncard/lib/schema/gameConfig";
import { GAME_LABELS } from "@turncard/lib/text/labels";
import { formatCount, joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { TOPIC_ICONS } from "@/components/guide/topicIcons";
import { Badge } from "@/ui/Badge";
import { Card } from "@/ui/Card";
import { IconCircle } from "@/ui/IconCircle";
import { ListGroup } from "@/ui/ListGroup";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { BetTermsRow } from "./BetTermsRow";

interface GameSummaryProps {
  game: Game;
  /** Undefined until the game can be played. */
  result: GameResult | undefined;
  ownEntryId: string | undefined;
}

/** Who is ahead in the money game, above its terms. */
export function GameSummary({ game, result, ownEntryId }: GameSummaryProps): ReactNode {
  const detail = result ? result.statusDetail : GAME_SUMMARIES[game.type];
  const skinTally = result?.skinTally ?? [];
  return (
    <ListGroup>
      <Card padding={1.5} gap={1.5}>
        <Row gap={1.25} accessible>
          <IconCircle icon={TOPIC_ICONS[game.type]} />
          <Stack isFlexible>
            <Text variant="bodyStrong">{result?.status ?? GAME_LABELS[game.type]}</Text>
            {detail ? (
              <Text variant="detail" color="muted">
                {detail}
              </Text>
            ) : null}
          </Stack>
        </Row>
        {skinTally.length > 0 && (
          <Row isWrapping>
            {skinTally.map(({ player, count }) => (
              <Badge
                key={player.entryId}
                label={joinDetails(player.name, formatCount(count, "skin"))}
                tone={player.entryId === ownEntryId ? "accent" : "brand"}
              />
            ))}
          </Row>
        )}
      </Card>
      <BetTermsRow topic={game.type} terms={describeGameStake(game)} />
    </ListGroup>
  );
}
