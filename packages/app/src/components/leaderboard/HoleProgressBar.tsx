import type { ColorName } from "@turncard/lib/design/tokens";
import type { FoursomeProgress } from "@turncard/lib/scoring/foursomes";
import { HOLES_PER_NINE } from "@turncard/lib/scoring/holes";
import { sortBy } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Row } from "@/ui/Row";

interface HoleProgressBarProps {
  progress: FoursomeProgress;
  isFinished: boolean;
}

/** A segment for each hole in hole-number order: completed, being played, or still to play. */
export function HoleProgressBar({
  progress: { playOrder, completedHoles, currentHole },
  isFinished,
}: HoleProgressBarProps): ReactNode {
  function getSegmentColor(holeNumber: number): ColorName {
    if (completedHoles.includes(holeNumber)) return "brand";
    return holeNumber === currentHole?.number && !isFinished ? "accent" : "divider";
  }

  return (
    <Row
      gap={0.375}
      accessible
      role="img"
      aria-label={`${completedHoles.length} of ${playOrder.length} holes completed`}
    >
      {sortBy(playOrder, ["number"]).map((hole, index) => (
        <View key={hole.number} style={styles.segment(getSegmentColor(hole.number), index === HOLES_PER_NINE)} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  segment: (color: ColorName, isAfterTurn: boolean) => ({
    flex: 1,
    height: 6,
    marginLeft: isAfterTurn ? theme.getSpacing(0.75) : 0,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors[color],
  }),
}));
