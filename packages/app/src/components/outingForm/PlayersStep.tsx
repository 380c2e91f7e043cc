import { outingFormSchema } from "@turncard/lib/outings/outingForm";
import type { ReactNode } from "react";
import { RosterEditor } from "@/components/roster/RosterEditor";
import { useAction } from "@/hooks/useAction";
import type { OutingDraft } from "@/hooks/useOutingDraft";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { playSuccessHaptic } from "@/ui/haptics";
import { ScreenBody } from "@/ui/ScreenBody";
import { OutingSummaryCard } from "./OutingSummaryCard";

interface PlayersStepProps {
  /** Its form is valid, because the earlier steps checked it. */
  draft: OutingDraft;
  onCreated(outingId: string): void;
}

export function PlayersStep({ draft, onCreated }: PlayersStepProps): ReactNode {
  const details = outingFormSchema.parse(draft.form.getValues());
  const submitDraft = useAction(async () => {
    onCreated(await draft.createOuting(details));
    playSuccessHaptic();
  });
  const footer = (
    <>
      <ErrorBanner message={submitDraft.errorMessage} />
      <Button label="Create outing" isPending={submitDraft.isPending} onPress={submitDraft.run} />
    </>
  );

  return (
    <ScreenBody isScrollable={false} footer={footer}>
      <RosterEditor
        header={<OutingSummaryCard details={details} playerCount={draft.players.length} />}
        groupId={draft.groupId}
        details={details}
        players={draft.players}
        onChange={(players) => draft.updateFields({ players })}
      />
    </ScreenBody>
  );
}
