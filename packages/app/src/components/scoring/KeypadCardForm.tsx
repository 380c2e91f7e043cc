import { MIN_TOUCH_TARGET } from "@turncard/lib/design/tokens";
import type { Nine, ScoreValue } from "@turncard/lib/schema/score";
import type { FoursomeProgress } from "@turncard/lib/scoring/foursomes";
import { getNine, HOLES_PER_NINE, type Hole } from "@turncard/lib/scoring/holes";
import { computePlayerTotals } from "@turncard/lib/scoring/playerTotals";
import { getScore, type RoundPlayer } from "@turncard/lib/scoring/round";
import { getScorecardRows } from "@turncard/lib/scoring/scorecardRows";
import { HOLE_RANGE_LABELS } from "@turncard/lib/text/labels";
import { formatCount } from "@turncard/lib/text/phrases";
import { createNameShortener } from "@turncard/lib/text/shortNames";
import { chunk } from "es-toolkit";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { type ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CellText } from "@/components/scorecard/CellText";
import { type GridRow, ScorecardGrid } from "@/components/scorecard/ScorecardGrid";
import { useAction } from "@/hooks/useAction";
import { useSaveScores } from "@/hooks/useSaveScores";
import { useScoreDrafts } from "@/hooks/useScoreDrafts";
import type { OutingState } from "@/stores/outingState";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { playSuccessHaptic } from "@/ui/haptics";
import { ScreenBody } from "@/ui/ScreenBody";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Touchable } from "@/ui/Touchable";
import { ScoreKeypad } from "./ScoreKeypad";

const NINE_OPTIONS = (["front", "back"] as const).map((nine) => ({ value: nine, label: HOLE_RANGE_LABELS[nine] }));

interface KeypadCardFormProps {
  state: OutingState;
  foursome: FoursomeProgress;
  onSaved(): void;
}

/** Copies a paper card: each key fills the selected cell and moves along the player's nine, then to the next player. */
export function KeypadCardForm({ state, foursome, onSaved }: KeypadCardFormProps): ReactNode {
  const { round } = state;
  const saveScores = useSaveScores(state);
  const drafts = useScoreDrafts("keypad");
  const rows = getScorecardRows(foursome, round.format);
  const shortenName = createNameShortener(rows.map(({ player }) => player.name));
  const cells = chunk(round.holes, HOLES_PER_NINE).flatMap((nineHoles) =>
    rows.flatMap((row) => nineHoles.map((hole) => ({ ...row, hole, score: getShownScore(row.player, hole) }))),
  );
  const changedCells = cells.filter(({ player, hole, score }) => score !== getScore(player, hole));
  const [selectedIndex, setSelectedIndex] = useState(() =>
    Math.max(
      cells.findIndex(({ score }) => score === null),
      0,
    ),
  );
  const selectedCell = cells[selectedIndex];
  const nine = getNine(selectedCell?.hole.number ?? foursome.players[0].startHole);

  const selectedRowIndex = rows.findIndex(({ player }) => player === selectedCell?.player);
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [gridBottom, setGridBottom] = useState(0);
  const selectedRowBottom = gridBottom - (rows.length - 1 - selectedRowIndex) * MIN_TOUCH_TARGET;

  // On a short screen the keypad covers the last rows.
  useEffect(() => {
    if (viewportHeight > 0) scrollViewRef.current?.scrollTo({ y: Math.max(selectedRowBottom - viewportHeight, 0) });
  }, [selectedRowBottom, viewportHeight]);

  function getShownScore(player: RoundPlayer, hole: Hole): ScoreValue {
    const draft = drafts.getDraft({ player, hole });
    return draft === undefined ? getScore(player, hole) : draft;
  }

  function enterScore(score: ScoreValue): void {
    if (selectedCell) drafts.setDraft(selectedCell, score);
    setSelectedIndex(Math.min(selectedIndex + 1, cells.length - 1));
  }

  function selectNine(selectedNine: Nine): void {
    setSelectedIndex(cells.findIndex(({ hole }) => getNine(hole.number) === selectedNine));
  }

  const saveCard = useAction(async () => {
    await saveScores(
      changedCells.map(({ entryIds, hole, score }) => ({ entryIds, hole: hole.number, score })),
      { source: "manual" },
    );
    drafts.removeDrafts(cells);
    playSuccessHaptic();
    onSaved();
  });

  function createGridRow(player: RoundPlayer): GridRow {
    const shownScores = [...player.scores];
    for (const hole of round.holes) shownScores[hole.number - 1] = getShownScore(player, hole);
    return {
      key: player.entryId,
      label: round.format === "scramble" ? "Team" : shortenName(player.name),
      renderCell(hole) {
        const cellIndex = cells.findIndex((cell) => cell.player === player && cell.hole === hole);
        const score = getShownScore(player, hole);
        return (
          <Touchable
            aria-label={`${player.name}, hole ${hole.number}: ${score ?? "no score"}`}
            onPress={() => setSelectedIndex(cellIndex)}
            style={styles.cell(cellIndex === selectedIndex, score !== getScore(player, hole))}
          >
            <CellText isStrong>{score}</CellText>
          </Touchable>
        );
      },
      renderTotal: (holes) => (
        <CellText isStrong>{computePlayerTotals({ ...player, scores: shownScores }, round, holes)?.gross}</CellText>
      ),
    };
  }

  return (
    <ScreenBody
      scrollViewRef={scrollViewRef}
      onScrollViewLayout={({ nativeEvent: { layout } }) => setViewportHeight(layout.height)}
      footer={
        <>
          <ErrorBanner message={saveCard.errorMessage} />
          <ScoreKeypad onEnter={enterScore} />
          <Button
            label={changedCells.length > 0 ? `Save ${formatCount(changedCells.length, "score")}` : "Save"}
            isDisabled={changedCells.length === 0}
            onPress={saveCard.run}
          />
        </>
      }
    >
      {round.holes.length > HOLES_PER_NINE && (
        <SegmentedControl options={NINE_OPTIONS} value={nine} onChange={selectNine} />
      )}
      <View onLayout={({ nativeEvent: { layout } }) => setGridBottom(layout.y + layout.height)}>
        <ScorecardGrid
          holes={round.holes.filter((hole) => getNine(hole.number) === nine)}
          rows={rows.map(({ player }) => createGridRow(player))}
        />
      </View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create((theme) => ({
  cell: (isSelected: boolean, isChanged: boolean) => ({
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    height: theme.touchTarget,
    borderWidth: 2,
    borderColor: isSelected ? theme.colors.brand : theme.colors.surface,
    borderRadius: theme.radius.small,
    backgroundColor: isChanged ? theme.colors.brandTint : theme.colors.surface,
  }),
}));
