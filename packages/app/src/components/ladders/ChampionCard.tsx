import { formatCrownDate, formatMatchRecord } from "@turncard/lib/competitions/competitionText";
import { computeMatchRecord } from "@turncard/lib/competitions/ladderRules";
import type { Champion } from "@turncard/lib/schema/ladder";
import { formatCount, joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { Share } from "react-native";
import Animated, { FadeInDown, ZoomIn } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import type { LadderState } from "@/hooks/useLadderState";
import { Badge } from "@/ui/Badge";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { ChampionWreath } from "./ChampionWreath";

const WREATH_ANIMATION = ZoomIn.duration(500);
const NAME_ANIMATION = FadeInDown.duration(400).delay(300);

interface ChampionCardProps {
  state: LadderState;
  champion: Champion;
}

export function ChampionCard({
  state: { ladder, groupName, matches, getMemberName },
  champion,
}: ChampionCardProps): ReactNode {
  const name = getMemberName(champion.memberId);
  const record = formatMatchRecord(computeMatchRecord(matches, champion.memberId));
  return (
    <Card background="header" gap={1.5} style={styles.card}>
      <Animated.View entering={WREATH_ANIMATION}>
        <ChampionWreath />
      </Animated.View>
      <Animated.View entering={NAME_ANIMATION} accessible aria-label={`${name}, ${ladder.name} champion`}>
        <Text variant="overline" color="accent" align="center">
          {ladder.name} champion
        </Text>
        <Text variant="title" color="onHeader" align="center">
          {name}
        </Text>
        <Text variant="detail" color="onHeaderMuted" align="center">
          {joinDetails(groupName, formatCrownDate(champion))}
        </Text>
      </Animated.View>
      <Row isWrapping style={styles.badges}>
        <Badge tone="onHeader" label={`Top of ${formatCount(ladder.rungs.length, "player")}`} />
        {record ? <Badge tone="onHeader" label={record} /> : null}
      </Row>
      <Button
        variant="plainOnHeader"
        isCompact
        icon="share-variant-outline"
        label="Share the news"
        onPress={() => Share.share({ message: `${name} is the ${ladder.name} champion.` })}
      />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { alignItems: "center", paddingTop: theme.getSpacing(3) },
  badges: { justifyContent: "center" },
}));
