import { joinDetails } from "@turncard/lib/text/phrases";
import { type ReactElement, type ReactNode, useCallback, useState } from "react";
import { View, type ViewToken } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { type StandingCell, StandingRow } from "./StandingRow";
import { columnStyles, type RankedStanding, type StandingColumn } from "./standingColumns";

const ROW_TRANSITION = LinearTransition.duration(450);
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 95 };
const LIST_STYLE = { flexGrow: 0 };

export interface RankedTableProps<Standing> {
  /** The table's accessible name, such as "Net leaderboard". */
  label: string;
  nameHeading?: string;
  nameLineCount?: number;
  /** The columns after the name. */
  columns: readonly StandingColumn<Standing>[];
  /** Columns that do not fit beside the name. Each row shows them below it, with their headings. */
  secondLineColumns?: readonly StandingColumn<Standing>[];
  standings: Standing[];
  ownStandingId: string | undefined;
  getSubtitle(standing: Standing): string;
  /** Returns a row's accessible name. */
  describeRow(standing: Standing): string;
  /** Must keep its identity between renders. */
  onPressRow(standing: Standing): void;
}

function getCells<Standing>(columns: readonly StandingColumn<Standing>[], standing: Standing): StandingCell[] {
  return columns.map(({ getValue, ...format }) => ({ ...format, ...getValue(standing) }));
}

/** A ranked list whose rows slide to new positions. The user's own row is pinned to the edge that it scrolled past. */
export function RankedTable<Standing extends RankedStanding>({
  label,
  nameHeading = "Player",
  nameLineCount = 1,
  columns,
  secondLineColumns = [],
  standings,
  ownStandingId,
  getSubtitle,
  describeRow,
  onPressRow,
}: RankedTableProps<Standing>): ReactNode {
  const [visibleIndexes, setVisibleIndexes] = useState<number[]>([]);
  const recordVisibleRows = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    // A covered screen reports no rows.
    if (viewableItems.length > 0) setVisibleIndexes(viewableItems.flatMap((token) => token.index ?? []));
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
        accessibilityLabel={describeRow(standing)}
        nameLineCount={nameLineCount}
        cells={getCells(columns, standing)}
        secondLineCells={getCells(secondLineColumns, standing)}
        isOwn={isOwn}
        onPress={onPressRow}
      />
    );
  }

  return (
    <Card padding={0} style={styles.shrinkable}>
      <View aria-hidden style={[columnStyles.row, styles.heading]}>
        <View style={columnStyles.position(standings[0]?.movement !== undefined)}>
          <Text variant="overline" color="muted">
            Pos
          </Text>
        </View>
        <Text variant="overline" color="muted" style={columnStyles.name}>
          {nameHeading}
        </Text>
        {columns.map(({ heading, width }) => (
          <Text key={heading} variant="overline" color="muted" align="right" style={columnStyles.cell(width)}>
            {heading}
          </Text>
        ))}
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
