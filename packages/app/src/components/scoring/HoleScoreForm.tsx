import type { ScoreValue } from "@turncard/lib/schema/score";
import type { FoursomeProgress } from "@turncard/lib/scoring/foursomes";
import type { Hole } from "@turncard/lib/scoring/holes";
import { getScore, type RoundPlayer } from "@turncard/lib/scoring/round";
import { getScorecardRows } from "@turncard/lib/scoring/scorecardRows";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { WolfPickCard } from "@/components/games/WolfPickCard";
import { useSaveScores } from "@/hooks/useSaveScores";
import { useScoreDrafts } from "@/hooks/useScoreDrafts";
import { useRootNavigation } from "@/navigators/rootStack";
import type { OutingState } from "@/stores/outingState";
import { Button } from "@/ui/Button";
import { Row } from "@/ui/Row";
import { ScreenBody } from "@/ui/ScreenBody";
import { FoursomePicker } from "./FoursomePicker";
import { SaveHoleButton } from "./SaveHoleButton";
import { ScoreStepperCard } from "./ScoreStepperCard";

interface HoleScoreFormProps {
  state: OutingState;
  foursome: FoursomeProgress;
  hole: Hole;
  onSelectFoursome(foursome: number): void;
  onSaved(): void;
}

/** A stepper for each player of a foursome on one hole. Nothing is posted until Save. */
export function HoleScoreForm({ state, foursome, hole, onSelectFoursome, onSaved }: HoleScoreFormProps): ReactNode {
  const navigation = useRootNavigation();
  const saveScores = useSaveScores(state);
  const drafts = useScoreDrafts("steppers");
  const rows = getScorecardRows(foursome, state.round.format).map((row) => ({
    ...row,
    score: getShownScore(row.player),
  }));

  function getShownScore(player: RoundPlayer): ScoreValue {
    const draft = drafts.getDraft({ player, hole });
    if (draft !== undefined) return draft;
    return getScore(player, hole) ?? (drafts.isSkipped(player) ? null : hole.par);
  }

  function changeScore(player: RoundPlayer, score: ScoreValue): void {
    // Skipping leaves no draft, so that Save cannot clear a score that the player posts meanwhile.
    const isSkipping = score === null && getScore(player, hole) === null;
    drafts.setSkipped(player, isSkipping);
    if (isSkipping) drafts.removeDrafts([{ player, hole }]);
    else drafts.setDraft({ player, hole }, score);
  }

  async function saveHole(): Promise<void> {
    const changedRows = rows.filter(({ player, score }) => score !== getScore(player, hole));
    await saveScores(
      changedRows.map(({ entryIds, score }) => ({ entryIds, hole: hole.number, score })),
      { source: "manual" },
    );
    drafts.removeDrafts(rows.map(({ player }) => ({ player, hole })));
    onSaved();
  }

  return (
    <ScreenBody footer={<SaveHoleButton holeNumber={hole.number} onSave={saveHole} />}>
      <Row style={styles.toolbar}>
        <Button
          variant="plain"
          isCompact
          icon="dialpad"
          label="Type a whole card"
          onPress={() => navigation.navigate("KeypadCard", { outingId: state.outing.id, foursome: foursome.foursome })}
        />
        {state.isCaptain && state.foursomes.length > 1 && (
          <FoursomePicker
            foursomes={state.foursomes}
            selectedFoursome={foursome.foursome}
            onSelect={onSelectFoursome}
          />
        )}
      </Row>
      <WolfPickCard state={state} foursome={foursome} hole={hole} />
      {rows.map(({ player, score }) => (
        <ScoreStepperCard
          key={player.entryId}
          state={state}
          player={player}
          hole={hole}
          score={score}
          onChange={(newScore) => changeScore(player, newScore)}
        />
      ))}
    </ScreenBody>
  );
}

const styles = StyleSheet.create((theme) => ({
  toolbar: {
    justifyContent: "space-between",
    marginHorizontal: -theme.getSpacing(1),
    marginVertical: -theme.getSpacing(1.25),
  },
}));
