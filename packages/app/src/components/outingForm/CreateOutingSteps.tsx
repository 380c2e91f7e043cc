import type { Group } from "@turncard/lib/schema/group";
import type { ReactNode } from "react";
import { useFormSteps } from "@/hooks/useFormSteps";
import { type InitialSeason, useOutingDraft } from "@/hooks/useOutingDraft";
import { useRootNavigation } from "@/navigators/rootStack";
import { CourseStep } from "./CourseStep";
import { GameStep } from "./GameStep";
import { PlayersStep } from "./PlayersStep";
import { StepIndicator } from "./StepIndicator";

const STEPS = ["Course", "Game", "Players"] as const;

interface CreateOutingStepsProps {
  /** The groups that the user captains. */
  groups: readonly Group[];
  initialGroupId: string | null;
  initialSeason?: InitialSeason;
}

export function CreateOutingSteps({ groups, initialGroupId, initialSeason }: CreateOutingStepsProps): ReactNode {
  const navigation = useRootNavigation();
  const draft = useOutingDraft(initialGroupId, initialSeason);
  const { step, stepIndex, setStep } = useFormSteps(STEPS, draft.hasInput);

  return (
    <>
      <StepIndicator steps={STEPS} stepIndex={stepIndex} />
      {step === "Course" && (
        <CourseStep
          draft={draft}
          groups={groups}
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
