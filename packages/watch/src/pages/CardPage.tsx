import { MIN_TOUCH_TARGET } from "@turncard/lib/design/tokens";
import { PICKUP } from "@turncard/lib/schema/score";
import { getNine } from "@turncard/lib/scoring/holes";
import { joinDetails } from "@turncard/lib/text/phrases";
import type { SnapshotHole, WatchSnapshot } from "@turncard/lib/watch/protocol";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { HoleCell } from "../components/HoleCell";
import { Page } from "../components/Page";

interface CardPageProps {
  snapshot: WatchSnapshot;
  /** One nine, in hole-number order. */
  holes: readonly SnapshotHole[];
  onSelectHole(holeNumber: number): void;
}

export function CardPage({ snapshot, holes, onSelectHole }: CardPageProps): ReactNode {
  const total = holes.reduce((sum, { score }) => sum + (typeof score === "number" ? score : 0), 0);
  // A pickup's value depends on strokes, which the snapshot does not carry.
  const hasTotal = total > 0 && holes.every(({ score }) => score !== PICKUP);
  const isFront = holes.some(({ number }) => getNine(number) === "front");
  return (
    <Page title={joinDetails(isFront ? "Front" : "Back", hasTotal && String(total))} isSim={snapshot.isSim}>
      <View style={styles.grid}>
        {holes.map((hole) => (
          <HoleCell
            key={hole.number}
            hole={hole}
            isDisabled={snapshot.isFinished}
            onPress={() => onSelectHole(hole.number)}
          />
        ))}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    width: 3 * MIN_TOUCH_TARGET + 4,
    marginTop: 1,
  },
});
