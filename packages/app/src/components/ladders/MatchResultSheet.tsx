import { correctMatchCallable, reportMatchCallable, voidChallengeCallable } from "@turncard/lib/callables/ladders";
import { MATCH_MARGINS } from "@turncard/lib/competitions/matchMargins";
import { type Challenge, type MatchResult, matchResultSchema } from "@turncard/lib/schema/ladder";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAction } from "@/hooks/useAction";
import type { LadderState } from "@/hooks/useLadderState";
import { useSession } from "@/hooks/useSession";
import { Button } from "@/ui/Button";
import { Chip } from "@/ui/Chip";
import { confirmAction } from "@/ui/Dialog";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { playSuccessHaptic } from "@/ui/haptics";
import { ListGroup } from "@/ui/ListGroup";
import { RadioRow } from "@/ui/RadioRow";
import { Row } from "@/ui/Row";
import { Section } from "@/ui/Section";
import { Sheet } from "@/ui/Sheet";

interface MatchResultSheetProps {
  state: LadderState;
  /** An open challenge to report, or the latest match to correct. */
  challenge: Challenge;
  onClose(): void;
}

export function MatchResultSheet({ state, challenge, onClose }: MatchResultSheetProps): ReactNode {
  const { challengerId, defenderId, rungNumber, result: storedResult } = challenge;
  const { callFunction } = useSession();
  const [outcome, setOutcome] = useState(storedResult?.outcome);
  const [margin, setMargin] = useState(storedResult?.outcome === "tie" ? undefined : storedResult?.margin);
  const result = matchResultSchema.safeParse({ outcome, margin }).data;
  const isCorrection = storedResult !== null;
  const challengeKey = { ...state.key, challengeId: challenge.id };

  const saveResult = useAction(async (savedResult: MatchResult) => {
    const callable = isCorrection ? correctMatchCallable : reportMatchCallable;
    await callFunction(callable, { ...challengeKey, result: savedResult });
    playSuccessHaptic();
    onClose();
  });

  const voidChallenge = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: "Call off this challenge?",
      message: "The rungs stay as they are, and both players are free for another match.",
      confirmLabel: "Call it off",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callFunction(voidChallengeCallable, challengeKey);
    onClose();
  });

  function renderOutcome(option: MatchResult["outcome"], title: string, subtitle: string): ReactNode {
    return (
      <RadioRow title={title} subtitle={subtitle} isSelected={outcome === option} onPress={() => setOutcome(option)} />
    );
  }

  return (
    <Sheet title={isCorrection ? "Correct the result" : "Who won?"} onClose={onClose}>
      <ListGroup>
        {renderOutcome("challengerWon", state.getMemberName(challengerId), `Takes rung ${rungNumber}`)}
        {renderOutcome("defenderWon", state.getMemberName(defenderId), `Holds rung ${rungNumber}`)}
        {renderOutcome("tie", "All square", "The rungs stay as they were")}
      </ListGroup>
      <Section title="Winning margin">
        <Row isWrapping>
          {MATCH_MARGINS.map((option) => (
            <View key={option} style={styles.margin}>
              <Chip
                label={option}
                isSelected={outcome !== "tie" && margin === option}
                isDisabled={outcome === "tie"}
                onPress={() => setMargin(option)}
              />
            </View>
          ))}
        </Row>
      </Section>
      <ErrorBanner message={saveResult.errorMessage ?? voidChallenge.errorMessage} />
      <Button
        label="Post result"
        isDisabled={!result}
        isPending={saveResult.isPending}
        onPress={() => result && saveResult.run(result)}
      />
      {state.isCaptain && !isCorrection && (
        <Button
          variant="plain"
          label="Call off the challenge"
          isPending={voidChallenge.isPending}
          onPress={voidChallenge.run}
        />
      )}
    </Sheet>
  );
}

// Four columns of equal width, unless a label needs more.
const styles = StyleSheet.create({ margin: { flexGrow: 1, minWidth: "22%" } });
