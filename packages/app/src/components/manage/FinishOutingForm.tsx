import { finishOutingCallable } from "@turncard/lib/callables/outings";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { hasMoney } from "@turncard/lib/games/money";
import { computeCardProgress, findRainIgnoredHoles } from "@turncard/lib/outings/cardProgress";
import { describeFinishEffects, describeFinishReadiness } from "@turncard/lib/outings/finishText";
import { formatCount } from "@turncard/lib/text/phrases";
import { formatHoles } from "@turncard/lib/text/scores";
import { describeFinalResult } from "@turncard/lib/text/standings";
import { type ReactNode, useEffect, useState } from "react";
import { UnconfirmedScans } from "@/components/cards/UnconfirmedScans";
import { ListSection } from "@/components/common/ListSection";
import { GameStatusCard } from "@/components/games/GameStatusCard";
import { MissingWolfPicks } from "@/components/games/MissingWolfPicks";
import { useAction } from "@/hooks/useAction";
import { useOpenOuting } from "@/hooks/useOpenOuting";
import { useSession } from "@/hooks/useSession";
import type { OutingState } from "@/stores/outingState";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { playSuccessHaptic } from "@/ui/haptics";
import { RadioRow } from "@/ui/RadioRow";
import { ScreenBody } from "@/ui/ScreenBody";
import { Text } from "@/ui/Text";
import { MissingScores } from "./MissingScores";
import { UnsentWrites } from "./UnsentWrites";

interface FinishOutingFormProps {
  state: OutingState;
}

export function FinishOutingForm({ state }: FinishOutingFormProps): ReactNode {
  const { outing, round } = state;
  const { callFunction, writeQueue } = useSession();
  const openOuting = useOpenOuting();
  const [isRainSelected, setIsRainSelected] = useState(false);
  useEffect(() => writeQueue.startFlush(), [writeQueue]);

  const cards = computeCardProgress(round);
  const incompleteCards = cards.filter((card) => card.status === "incomplete");
  const missingCards = [...incompleteCards, ...cards.filter((card) => card.status === "notStarted")];
  const rainIgnoredHoles = findRainIgnoredHoles(round);
  const commonHoleCount = round.holes.length - rainIgnoredHoles.length;
  const isRainFinish = isRainSelected && incompleteCards.length > 0;

  const finishOuting = useAction(async () => {
    await writeQueue.flushWrites();
    if (writeQueue.store.getState().writes.some(({ scopeId, state }) => scopeId === outing.id && state === "pending")) {
      throw new RequestError("unsentWrites", `outing ${outing.id} has pending writes after a flush`);
    }
    await callFunction(finishOutingCallable, { outingId: outing.id, isRainFinish });
    playSuccessHaptic();
    openOuting(outing.id);
  });
  const footer = (
    <>
      <ErrorBanner message={finishOuting.errorMessage} />
      <Button
        label={isRainFinish ? `Finish on ${formatCount(commonHoleCount, "hole")}` : "Finish and post results"}
        icon="flag-checkered"
        isPending={finishOuting.isPending}
        onPress={finishOuting.run}
      />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <Card background="header" gap={0.5}>
        <Text variant="heading" color="onHeader">
          {describeFinishReadiness(cards)}
        </Text>
        <Text variant="detail" color="onHeaderMuted">
          {describeFinishEffects(outing, { isRainFinish })} You can reopen it to fix a mistake.
        </Text>
      </Card>
      <UnsentWrites outing={outing} />
      <UnconfirmedScans state={state} />
      {incompleteCards.length > 0 && (
        <ListSection title="What counts">
          <RadioRow
            title={`All ${round.holes.length} holes`}
            subtitle={
              hasMoney(outing)
                ? "A missing score is a pickup in the bets."
                : "Players are ranked on the holes they scored."
            }
            isSelected={!isRainFinish}
            onPress={() => setIsRainSelected(false)}
          />
          <RadioRow
            title="Only holes everyone finished"
            subtitle={
              commonHoleCount === 0
                ? "No hole has a score from everyone yet."
                : `For rain or darkness. ${formatHoles(rainIgnoredHoles)} won't count.`
            }
            isSelected={isRainFinish}
            isDisabled={commonHoleCount === 0}
            onPress={() => setIsRainSelected(true)}
          />
        </ListSection>
      )}
      {missingCards.length > 0 && <MissingScores outing={outing} cards={missingCards} />}
      <MissingWolfPicks state={state} />
      {state.phase === "live" && missingCards.length === 0 && (
        <>
          <Banner
            tone="accent"
            icon="trophy-outline"
            message={describeFinalResult(state.leaderboard.net, round.holes.length, 0)}
          />
          <GameStatusCard state={state} />
        </>
      )}
    </ScreenBody>
  );
}
