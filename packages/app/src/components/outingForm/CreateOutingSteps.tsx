import type { ReactNode } from "react";
import { useFormSteps } from "@/hooks/useFormSteps";
import { type OutingDraftInput, useOutingDraft } from "@/hooks/useOutingDraft";
import { useRootNavigation } from "@/navigators/rootStack";
import { CourseStep } from "./CourseStep";
import { GameStep } from "./GameStep";
import { PlayersStep } from "./PlayersStep";
import { StepIndicator } from "./StepIndicator";

const STEPS = ["Course", "Game", "Players"] as const;

export function CreateOutingSteps(props: OutingDraftInput): ReactNode {
  const navigation = useRootNavigation();
  const draft = useOutingDraft(props);
  const { step, stepIndex, setStep } = useFormSteps(STEPS, draft.hasInput, draft.deleteStoredDraft);

  return (
    <>
      <StepIndicator steps={STEPS} stepIndex={stepIndex} />
      {step === "Course" && (
        <CourseStep
          draft={draft}
          groups={props.groups}
          onNext={() => setStep("Game")}
          onRepeated={() => setStep("Players")}
        />
      )}
      {step === "Game" && <GameStep draft={draft} onNext={() => setStep("Players")} />}
      {step === "Players" && (
        <PlayersStep draft={draft} onCreated={(outingId) => navigation.replace("Invite", { outingId, isNew: true })} />
      )}
    </>
  );
}
