import { updateOutingCallable } from "@turncard/lib/callables/outings";
import { toOutingFormValues } from "@turncard/lib/outings/outingForm";
import type { OutingDetails } from "@turncard/lib/schema/outing";
import { pick } from "es-toolkit";
import type { ReactNode } from "react";
import { useAction } from "@/hooks/useAction";
import { useDiscardConfirmation } from "@/hooks/useDiscardConfirmation";
import { useOpenOuting } from "@/hooks/useOpenOuting";
import { useOutingForm } from "@/hooks/useOutingForm";
import { useSession } from "@/hooks/useSession";
import type { OutingState } from "@/stores/outingState";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { playSuccessHaptic } from "@/ui/haptics";
import { ScreenBody } from "@/ui/ScreenBody";
import { showToast } from "@/ui/Toast";
import { GameConfigField } from "./GameConfigField";
import { OutingDetailsFields } from "./OutingDetailsFields";

const LIVE_WARNINGS = {
  details: "Play has started. Players who have a score keep their strokes, unless you switch between 9 and 18 holes.",
  game: "Play has started. A new game or stake also applies to the holes already played.",
};

const FIELDS_BY_SECTION = {
  details: ["name", "course", "holeRange", "date"],
  game: ["format", "game", "junk"],
} as const;

export type OutingSection = keyof typeof LIVE_WARNINGS;

interface EditOutingFormProps {
  state: OutingState;
  section: OutingSection;
}

export function EditOutingForm({ state: { outing, phase }, section }: EditOutingFormProps): ReactNode {
  const { callFunction } = useSession();
  const openOuting = useOpenOuting();
  const form = useOutingForm(toOutingFormValues(outing));
  const { isDirty, errors } = form.formState;
  useDiscardConfirmation(isDirty);

  const saveOuting = useAction(async (values: OutingDetails) => {
    // The other section comes from the live outing, where another captain may have changed it.
    const details = { ...outing, ...pick(values, FIELDS_BY_SECTION[section]) };
    await callFunction(updateOutingCallable, { outingId: outing.id, details });
    playSuccessHaptic();
    showToast("Changes saved");
    openOuting(outing.id, { screen: "Manage" });
  });
  const footer = (
    <>
      <ErrorBanner message={errors.gameConfig?.message ?? saveOuting.errorMessage} />
      <Button
        label="Save changes"
        isDisabled={!isDirty}
        isPending={saveOuting.isPending}
        onPress={form.handleSubmit((details) => saveOuting.run(details))}
      />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      {phase === "live" && <Banner icon="information-outline" message={LIVE_WARNINGS[section]} />}
      {section === "details" ? (
        <OutingDetailsFields form={form} groupId={outing.groupId} />
      ) : (
        <GameConfigField form={form} />
      )}
    </ScreenBody>
  );
}
