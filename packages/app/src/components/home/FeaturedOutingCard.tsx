import type { Outing } from "@turncard/lib/schema/outing";
import { findStanding } from "@turncard/lib/scoring/standings";
import { formatCount, joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PhaseLabel } from "@/components/outing/PhaseLabel";
import { useOpenOuting } from "@/hooks/useOpenOuting";
import { useOutingState } from "@/hooks/useOutingState";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { SimMark } from "@/ui/SimMark";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { FeaturedOutingButton } from "./FeaturedOutingButton";
import { OwnRoundStats } from "./OwnRoundStats";
import { StandingsPreview } from "./StandingsPreview";

interface FeaturedOutingCardProps {
  outing: Outing;
  /** True when the outing's date is after today. */
  isUpcoming: boolean;
}

/** Home's first card: the user's round in one outing, their next action, and the leaders. */
export function FeaturedOutingCard({ outing, isUpcoming }: FeaturedOutingCardProps): ReactNode {
  const openOuting = useOpenOuting();
  const state = useOutingState(outing.id).value;
  const ownStanding = state && findStanding(state.leaderboard.net, state.ownEntry?.id);
  const isFinished = outing.status === "finished";

  return (
    <Card padding={0}>
      <View style={styles.hero}>
        <Touchable
          aria-label={`${isFinished ? "Results of" : "Open"} ${outing.name}`}
          onPress={() => openOuting(outing.id)}
          style={styles.summary}
        >
          <Row>
            {outing.isSim && <SimMark />}
            <PhaseLabel phase={isFinished ? "final" : (state?.phase ?? "beforePlay")} date={outing.date} />
            <Text variant="caption" color="onHeaderMuted" align="right" numberOfLines={1} style={styles.flexible}>
              {joinDetails(outing.course.name, formatCount(outing.playerCount, "player"))}
            </Text>
          </Row>
          <Row>
            <Text variant="title" color="onHeader" numberOfLines={2} style={styles.flexible}>
              {outing.name}
            </Text>
            <Icon name="chevron-right" color="onHeaderMuted" />
          </Row>
        </Touchable>
        <Row isWrapping style={styles.actions}>
          {state?.ownEntry && ownStanding && (
            <OwnRoundStats standing={ownStanding} startHole={state.ownEntry.startHole} />
          )}
          <View style={styles.button}>
            <FeaturedOutingButton outing={outing} state={state} isUpcoming={isUpcoming} />
          </View>
        </Row>
      </View>
      {state && <StandingsPreview state={state} ownStanding={ownStanding} />}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  hero: { backgroundColor: theme.colors.header },
  summary: { gap: theme.getSpacing(0.5), padding: theme.getSpacing(2), paddingBottom: theme.getSpacing(1.5) },
  flexible: { flex: 1 },
  actions: {
    columnGap: theme.getSpacing(2.5),
    rowGap: theme.getSpacing(1.5),
    paddingHorizontal: theme.getSpacing(2),
    paddingBottom: theme.getSpacing(2),
  },
  button: { flexGrow: 1 },
}));
