import { formatNet, getHoleValue, PICKUP_NET } from "@turncard/lib/games/contest";
import type { LineCard } from "@turncard/lib/games/gameResult";
import { nineSchema } from "@turncard/lib/schema/score";
import { getNine, type Hole } from "@turncard/lib/scoring/holes";
import { EMPTY_VALUE } from "@turncard/lib/text/scores";
import { sortBy, sumBy } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CellText } from "@/components/scorecard/CellText";
import { type GridRow, ScorecardGrid } from "@/components/scorecard/ScorecardGrid";
import { Text } from "@/ui/Text";

type CardRow = LineCard["rows"][number];

interface LineScorecardProps {
  card: LineCard;
}

/** Returns "M & J" for "Maya & Jo". */
function abbreviateTeamName(name: string): string {
  const names = name.split(" & ");
  return names.length === 1 ? name : names.map((playerName) => [...playerName][0]).join(" & ");
}

/** A team's name is too long for the grid's label column, so it is abbreviated unless both teams would read alike. */
function getRowLabel(name: string, opponent: CardRow | undefined): string {
  const abbreviation = abbreviateTeamName(name);
  return opponent && abbreviation === abbreviateTeamName(opponent.name) ? name : abbreviation;
}

/** With an `opponent`, holes won are marked and counted. Without one, the values are summed. */
function createGridRow({ name, values }: CardRow, opponent: CardRow | undefined, key: string): GridRow {
  function isHoleWon(hole: Hole): boolean {
    const opponentValue = opponent ? getHoleValue(opponent.values, hole) : null;
    return opponentValue !== null && (getHoleValue(values, hole) ?? PICKUP_NET) < opponentValue;
  }

  return {
    key,
    label: getRowLabel(name, opponent),
    renderCell(hole) {
      const value = getHoleValue(values, hole);
      return (
        <View style={styles.cell(isHoleWon(hole))}>
          <CellText isStrong={value !== null} color={isHoleWon(hole) ? "onBrand" : undefined}>
            {value === null ? EMPTY_VALUE : formatNet(value)}
          </CellText>
        </View>
      );
    },
    renderTotal: (holes) =>
      holes.some((hole) => getHoleValue(values, hole) !== null) && (
        <CellText isStrong>
          {opponent ? holes.filter(isHoleWon).length : sumBy(holes, (hole) => getHoleValue(values, hole) ?? 0)}
        </CellText>
      ),
  };
}

/** The hole-by-hole numbers behind a bet or a position. */
export function LineScorecard({ card: { caption, holes, rows } }: LineScorecardProps): ReactNode {
  const gridRows = rows.map((row, index) =>
    createGridRow(
      row,
      rows.find((other) => other !== row),
      String(index),
    ),
  );
  return (
    <>
      {nineSchema.options.map((nine) => (
        <ScorecardGrid
          key={nine}
          holes={sortBy(holes, ["number"]).filter((hole) => getNine(hole.number) === nine)}
          rows={gridRows}
        />
      ))}
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: (isWon: boolean) => ({
    alignItems: "center",
    minWidth: theme.getSpacing(2.75),
    marginVertical: theme.getSpacing(1),
    borderRadius: theme.radius.small,
    backgroundColor: isWon ? theme.colors.brand : "transparent",
  }),
}));
