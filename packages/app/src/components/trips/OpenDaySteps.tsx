import type { DayDraftInput } from "@turncard/lib/competitions/dayDraft";
import { toOutingFormValues } from "@turncard/lib/outings/outingForm";
import type { Outing } from "@turncard/lib/schema/outing";
import type { Trip } from "@turncard/lib/schema/trip";
import type { ReactNode } from "react";
import { GameConfigField } from "@/components/outingForm/GameConfigField";
import { OutingDetailsFields } from "@/components/outingForm/OutingDetailsFields";
import { StepIndicator } from "@/components/outingForm/StepIndicator";
import { useDayDraft } from "@/hooks/useDayDraft";
import { useFormSteps } from "@/hooks/useFormSteps";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { ScreenBody } from "@/ui/ScreenBody";
import { SwitchRow } from "@/ui/SwitchRow";
import { DayGameChoice } from "./DayGameChoice";
import { DayPlayersStep } from "./DayPlayersStep";

const STEPS = ["Course", "Game", "Players"] as const;

interface OpenDayStepsProps extends DayDraftInput {
  trip: Trip;
  previousOuting: Outing | undefined;
}

function renderFooter(errorMessage: string | undefined, label: string, onPress: () => void): ReactNode {
  return (
    <>
      <ErrorBanner message={errorMessage} />
      <Button label={label} onPress={onPress} />
    </>
  );
}

export function OpenDaySteps(props: OpenDayStepsProps): ReactNode {
  const { trip, day, previousOuting } = props;
  const draft = useDayDraft(props);
  const { form } = draft;
  const { errors } = form.formState;
  const { step, stepIndex, setStep } = useFormSteps(STEPS, draft.hasInput);

  async function submitCourse(): Promise<void> {
    if (await form.trigger(["name", "course"], { shouldFocus: true })) setStep("Game");
  }

  const submitGame = form.handleSubmit((details) => {
    draft.fillRequiredTeams(details);
    setStep("Players");
  });

  return (
    <>
      <StepIndicator steps={STEPS} stepIndex={stepIndex} />
      {step === "Course" && (
        <ScreenBody footer={renderFooter(errors.course?.message, "Next: the game", submitCourse)}>
          <OutingDetailsFields form={form} groupId={trip.groupId} suggestedCourseName={day.courseName ?? undefined}>
            <SwitchRow
              icon="monitor"
              title="Simulator round"
              subtitle="Counts toward the trip and Sim handicaps"
              isOn={form.watch("isSim")}
              onChange={draft.setIsSim}
            />
          </OutingDetailsFields>
        </ScreenBody>
      )}
      {step === "Game" && (
        <ScreenBody footer={renderFooter(errors.gameConfig?.message, "Next: the players", submitGame)}>
          {previousOuting ? (
            <DayGameChoice
              form={form}
              previousDayNumber={trip.days.findIndex(({ outingId }) => outingId === previousOuting.id) + 1}
              previousConfig={toOutingFormValues(previousOuting).gameConfig}
            />
          ) : (
            <GameConfigField form={form} />
          )}
        </ScreenBody>
      )}
      {step === "Players" && <DayPlayersStep trip={trip} dayId={day.id} draft={draft} />}
    </>
  );
}
