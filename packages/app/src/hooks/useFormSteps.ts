import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { isBackAction, useDiscardConfirmation } from "./useDiscardConfirmation";

interface FormSteps<Step> {
  step: Step;
  stepIndex: number;
  setStep(step: Step): void;
}

/** Tracks a form's current step. Back goes to the previous step and, on the first, asks before discarding input. */
export function useFormSteps<Step extends string>(
  steps: readonly [Step, ...Step[]],
  hasInput: boolean,
  onDiscard?: () => void,
): FormSteps<Step> {
  const navigation = useNavigation();
  const [step, setStep] = useState(steps[0]);
  const stepIndex = steps.indexOf(step);
  const previousStep = steps[stepIndex - 1];

  useDiscardConfirmation(!previousStep && hasInput, onDiscard);
  usePreventRemove(previousStep !== undefined, ({ data: { action } }) => {
    if (previousStep && isBackAction(action)) setStep(previousStep);
    else navigation.dispatch(action);
  });

  return { step, stepIndex, setStep };
}
