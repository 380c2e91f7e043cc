import type { PlayerResult } from "@turncard/lib/schema/outingResult";
import { describeToPar } from "@turncard/lib/text/scores";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useRootNavigation } from "@/navigators/rootStack";
import { ListRow } from "@/ui/ListRow";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { ToParText } from "@/ui/ToParText";

interface RoundRowProps {
  title: string;
  subtitle: string;
  outingId: string;
  round: PlayerResult;
}

/** One of a player's rounds in a trip or a season. It opens their card. */
export function RoundRow({
  title,
  subtitle,
  outingId,
  round: { entryId, grossStrokes, netToPar },
}: RoundRowProps): ReactNode {
  const navigation = useRootNavigation();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      aria-label={`${title}, ${subtitle}, gross ${grossStrokes}, net ${describeToPar(netToPar)}`}
      trailing={
        <>
          <Stack style={styles.score}>
            <Text variant="number">{grossStrokes}</Text>
            <Text variant="caption" color="muted">
              Gross
            </Text>
          </Stack>
          <Stack style={styles.score}>
            <ToParText toPar={netToPar} />
            <Text variant="caption" color="muted">
              Net
            </Text>
          </Stack>
        </>
      }
      onPress={() => navigation.navigate("PlayerCard", { outingId, entryId })}
    />
  );
}

const styles = StyleSheet.create((theme) => ({ score: { minWidth: theme.getSpacing(4.5), alignItems: "center" } }));
