import { groupFoursomes, movePlayer, swapPlayers } from "@turncard/lib/roster/foursomeArrangement";
import type { RosterPlayer } from "@turncard/lib/roster/rosterPlayer";
import { getFoursomeCapacity } from "@turncard/lib/scoring/foursomes";
import type { ReactNode } from "react";
import type { Roster } from "@/hooks/useOutingRoster";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Chip } from "@/ui/Chip";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";

interface MoveOptionsProps {
  roster: Roster;
  player: RosterPlayer;
}

/** Moves `player` into a foursome with room or a new one, or swaps them with another player. */
export function MoveOptions({ roster: { players, details, onChange }, player }: MoveOptionsProps): ReactNode {
  const foursomes = groupFoursomes(players);
  const gapIndex = foursomes.findIndex(({ foursome }, index) => foursome !== index + 1);
  const unusedFoursome = (gapIndex < 0 ? foursomes.length : gapIndex) + 1;
  const moveTo = (foursome: number): unknown => onChange(movePlayer(players, player, foursome, details.holeRange));

  return (
    <>
      <Button label="Start a new foursome" icon="plus" variant="secondary" onPress={() => moveTo(unusedFoursome)} />
      {foursomes
        .filter(({ foursome }) => foursome !== player.foursome)
        .map(({ foursome, players: foursomePlayers }) => (
          <Card key={foursome} gap={1}>
            <Row>
              <Stack isFlexible>
                <Text variant="bodyStrong">Foursome {foursome}</Text>
                <Text variant="caption" color="muted">
                  Tap a name to swap
                </Text>
              </Stack>
              {foursomePlayers.length < getFoursomeCapacity(details.format) && (
                <Button
                  label="Move here"
                  accessibilityLabel={`Move to foursome ${foursome}`}
                  variant="secondary"
                  isCompact
                  onPress={() => moveTo(foursome)}
                />
              )}
            </Row>
            <Row isWrapping>
              {foursomePlayers.map((otherPlayer) => (
                <Chip
                  key={otherPlayer.id}
                  label={otherPlayer.name}
                  accessibilityLabel={`Swap with ${otherPlayer.name}`}
                  isSelected={false}
                  onPress={() => onChange(swapPlayers(players, player, otherPlayer))}
                />
              ))}
            </Row>
          </Card>
        ))}
    </>
  );
}
