import { isNineHoleCourse } from "@turncard/lib/courses/courseCard";
import type { Outing } from "@turncard/lib/schema/outing";
import type { FoursomeProgress } from "@turncard/lib/scoring/foursomes";
import type { Hole } from "@turncard/lib/scoring/holes";
import { joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "@/ui/IconButton";
import { LightStatusBar } from "@/ui/LightStatusBar";
import { Row } from "@/ui/Row";
import { SimMark } from "@/ui/SimMark";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";

interface HoleHeaderProps {
  foursome: FoursomeProgress;
  hole: Hole;
  outing: Outing;
  onSelectHole(hole: Hole): void;
}

/** The hole being scored, with buttons that step through the foursome's play order and wrap. */
export function HoleHeader({ foursome: { playOrder }, hole, outing, onSelectHole }: HoleHeaderProps): ReactNode {
  // A nine-hole course is stored as its nine played twice; the rank is the index printed on its card.
  const strokeIndex = isNineHoleCourse(outing.course) ? hole.strokeIndexRank : hole.strokeIndex;

  function stepHole(delta: 1 | -1): void {
    onSelectHole(playOrder[(playOrder.indexOf(hole) + delta + playOrder.length) % playOrder.length] ?? hole);
  }

  return (
    <Row style={styles.header}>
      <LightStatusBar />
      <IconButton
        icon="chevron-left"
        iconSize={36}
        color="onHeader"
        isLarge
        accessibilityLabel="Previous hole"
        onPress={() => stepHole(-1)}
      />
      <Stack isFlexible style={styles.title}>
        <Text variant="title" color="onHeader" role="heading" aria-live="polite">
          Hole {hole.number}
        </Text>
        <Row>
          {outing.isSim && <SimMark />}
          <Text variant="detail" color="onHeaderMuted">
            {joinDetails(`Par ${hole.par}`, `Stroke index ${strokeIndex}`)}
          </Text>
        </Row>
      </Stack>
      <IconButton
        icon="chevron-right"
        iconSize={36}
        color="onHeader"
        isLarge
        accessibilityLabel="Next hole"
        onPress={() => stepHole(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  header: {
    paddingTop: runtime.insets.top + theme.getSpacing(1),
    paddingBottom: theme.getSpacing(1.5),
    paddingHorizontal: theme.getSpacing(0.5),
    backgroundColor: theme.colors.header,
  },
  title: { alignItems: "center" },
}));
