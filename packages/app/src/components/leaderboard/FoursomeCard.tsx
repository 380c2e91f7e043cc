import type { FoursomeProgress } from "@turncard/lib/scoring/foursomes";
import type { Standing } from "@turncard/lib/scoring/standings";
import { isEqual } from "es-toolkit";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { ToParText } from "@/ui/ToParText";
import { Touchable } from "@/ui/Touchable";
import { HoleProgressBar } from "./HoleProgressBar";

interface FoursomeCardProps {
  progress: FoursomeProgress;
  /** The foursome's players or teams. */
  standings: readonly Standing[];
  isOwn: boolean;
  isFinished: boolean;
  onPressStanding(standing: Standing): void;
}

function renderScore({ position, points, toPar }: Standing): ReactNode {
  if (position === "WD" || points !== null)
    return <Text variant="numberSmall">{position === "WD" ? position : points}</Text>;
  return <ToParText variant="numberSmall" toPar={toPar} />;
}

export const FoursomeCard = memo(function FoursomeCard({
  progress,
  standings,
  isOwn,
  isFinished,
  onPressStanding,
}: FoursomeCardProps): ReactNode {
  const { foursome, completedHoles, currentHole } = progress;
  const thru = completedHoles.length;
  return (
    <Card aria-label={`Foursome ${foursome}`} padding={1.5} gap={1} style={styles.card(isOwn)}>
      <Row>
        <Text variant="bodyStrong" style={styles.name}>
          Foursome {foursome}
        </Text>
        {currentHole && !isFinished && (
          <Text variant="caption" color="muted">
            {thru === 0 ? "Starts on" : "On"} hole {currentHole.number}
          </Text>
        )}
        {thru > 0 && <Text variant="numberSmall">{currentHole ? `Thru ${thru}` : "Finished"}</Text>}
      </Row>
      <HoleProgressBar progress={progress} isFinished={isFinished} />
      <View style={styles.standings}>
        {standings.map((standing) => (
          <Touchable
            key={standing.id}
            hitSlop={7}
            onPress={() => onPressStanding(standing)}
            style={styles.standing(standing.entryIds.length > 1)}
          >
            <Text variant="detail" numberOfLines={1} style={styles.name}>
              {standing.name}
            </Text>
            {renderScore(standing)}
          </Touchable>
        ))}
      </View>
    </Card>
  );
}, isEqual);

const styles = StyleSheet.create((theme) => ({
  card: (isOwn: boolean) => ({
    marginBottom: theme.getSpacing(1),
    paddingBottom: theme.getSpacing(0.75),
    borderWidth: 1,
    borderColor: isOwn ? theme.colors.brand : theme.colors.surface,
  }),
  name: { flex: 1 },
  standings: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  standing: (isTeam: boolean) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: theme.getSpacing(0.5),
    width: isTeam ? "100%" : "47%",
    minHeight: 30,
  }),
}));
