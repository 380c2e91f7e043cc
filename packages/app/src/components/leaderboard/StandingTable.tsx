import type { Standing } from "@turncard/lib/scoring/standings";
import { joinDetails } from "@turncard/lib/text/phrases";
import { type ReactElement, type ReactNode, useCallback, useState } from "react";
import { View, type ViewToken } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { StandingRow } from "./StandingRow";
import { columnStyles } from "./standingColumns";

const ROW_TRANSITION = LinearTransition.duration(450);
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 95 };
const LIST_STYLE = { flexGrow: 0 };

interface StandingTableProps {
  /** The table's accessible name, such as "Net leaderboard". */
  label: string;
  nameHeading: string;
  scoreHeading: string;
  standings: Standing[];
  ownStandingId: string | undefined;
  getSubtitle(standing: Standing): string;
  /** Must keep its identity between renders. */
  onPressRow(standing: Standing): void;
}

/** A ranked list whose rows slide to new positions. The user's own row is pinned to the edge that it scrolled past. */
export function StandingTable({
  label,
  nameHeading,
  scoreHeading,
  standings,
  ownStandingId,
  getSubtitle,
  onPressRow,
}: StandingTableProps): ReactNode {
  const [visibleIndexes, setVisibleIndexes] = useState<number[]>([]);
  const recordVisibleRows = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    setVisibleIndexes(viewableItems.flatMap((token) => token.index ?? []));
  }, []);

  const ownIndex = standings.findIndex((standing) => standing.id === ownStandingId);
  const ownStanding = standings[ownIndex];
  const isOwnRowAbove = ownIndex < Math.min(...visibleIndexes);
  const isOwnRowPinned = visibleIndexes.length > 1 && (isOwnRowAbove || ownIndex > Math.max(...visibleIndexes));

  function renderRow(standing: Standing): ReactElement {
    const isOwn = standing.id === ownStandingId;
    return (
      <StandingRow
        standing={standing}
        subtitle={joinDetails(isOwn && "You", getSubtitle(standing))}
        isOwn={isOwn}
        onPress={onPressRow}
      />
    );
  }

  return (
    <Card padding={0} style={styles.shrinkable}>
      <View aria-hidden style={[columnStyles.row, styles.heading]}>
        <View style={columnStyles.position}>
          <Text variant="overline" color="muted">
            Pos
          </Text>
        </View>
        <Text variant="overline" color="muted" style={columnStyles.name}>
          {nameHeading}
        </Text>
        <Text variant="overline" color="muted" align="right" style={columnStyles.score}>
          {scoreHeading}
        </Text>
        <Text variant="overline" color="muted" align="right" style={columnStyles.thru}>
          Thru
        </Text>
      </View>
      <View style={styles.shrinkable}>
        <Animated.FlatList
          aria-label={label}
          data={standings}
          extraData={ownStandingId}
          renderItem={({ item }) => renderRow(item)}
          itemLayoutAnimation={ROW_TRANSITION}
          initialNumToRender={16}
          windowSize={5}
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={recordVisibleRows}
          keyboardShouldPersistTaps="handled"
          style={LIST_STYLE}
        />
        {ownStanding && isOwnRowPinned && (
          <View
            aria-label="Your position"
            style={[styles.pinnedRow, isOwnRowAbove ? styles.pinnedTop : styles.pinnedBottom]}
          >
            {renderRow(ownStanding)}
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  shrinkable: { flexShrink: 1 },
  heading: { paddingVertical: theme.getSpacing(1) },
  pinnedRow: { position: "absolute", right: 0, left: 0, borderColor: theme.colors.brand },
  pinnedTop: { top: 0, borderBottomWidth: 1 },
  pinnedBottom: { bottom: 0, borderTopWidth: 1 },
}));
