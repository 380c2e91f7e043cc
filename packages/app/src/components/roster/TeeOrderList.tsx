import { swapTeeOrder } from "@turncard/lib/roster/foursomeArrangement";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { ListSection } from "@/components/common/ListSection";
import { ReorderButtons } from "@/components/common/ReorderButtons";
import { useAction } from "@/hooks/useAction";
import type { Roster } from "@/hooks/useOutingRoster";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { playSelectionHaptic } from "@/ui/haptics";
import { ListRow } from "@/ui/ListRow";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

interface TeeOrderListProps {
  roster: Roster;
  foursome: number;
}

export function TeeOrderList({ roster: { players, details, onChange }, foursome }: TeeOrderListProps): ReactNode {
  const foursomePlayers = players.filter((player) => player.foursome === foursome);
  const movePlayer = useAction(async (index: number, targetIndex: number) => {
    const [player, targetPlayer] = [foursomePlayers[index], foursomePlayers[targetIndex]];
    playSelectionHaptic();
    if (player && targetPlayer) await onChange(swapTeeOrder(players, player, targetPlayer));
  });
  const explanation =
    details.game?.type === "wolf" ? "The wolf rotates in this order." : "The scorecard follows this order.";

  return (
    <>
      <ListSection title={`Foursome ${foursome} tee order`}>
        {foursomePlayers.map(({ id, name }, index) => (
          <ListRow
            key={id}
            title={name}
            leading={
              <Text variant="numberSmall" color="muted" style={styles.number}>
                {index + 1}
              </Text>
            }
            trailing={
              <Row gap={0}>
                <ReorderButtons
                  label={name}
                  index={index}
                  itemCount={foursomePlayers.length}
                  onMove={(targetIndex) => movePlayer.run(index, targetIndex)}
                />
              </Row>
            }
          />
        ))}
      </ListSection>
      <ErrorBanner message={movePlayer.errorMessage} />
      <Text variant="caption" color="muted">
        {movePlayer.isPending ? "Saving…" : explanation}
      </Text>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({ number: { minWidth: theme.getSpacing(1.5) } }));
