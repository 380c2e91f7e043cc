import type { Group } from "@turncard/lib/schema/group";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import type { OutingDraft } from "@/hooks/useOutingDraft";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { ScreenBody } from "@/ui/ScreenBody";
import { SwitchRow } from "@/ui/SwitchRow";
import { GroupRow } from "./GroupRow";
import { LastOutingCard } from "./LastOutingCard";
import { OutingDetailsFields } from "./OutingDetailsFields";

interface CourseStepProps {
  draft: OutingDraft;
  /** The groups that the user captains. */
  groups: readonly Group[];
  onNext(): void;
  onRepeated(): void;
}

export function CourseStep({ draft, groups, onNext, onRepeated }: CourseStepProps): ReactNode {
  const { form, groupId, repeatOuting } = draft;
  const isSim = useController({ control: form.control, name: "isSim" }).field;

  function changeGroup(selectedGroupId: string): void {
    draft.updateFields({ groupId: selectedGroupId, seasonId: null });
  }

  function changeIsSim(isOn: boolean): void {
    isSim.onChange(isOn);
    // A season holds either Sim or outdoor rounds.
    draft.updateFields({ seasonId: null });
  }

  async function submitStep(): Promise<void> {
    if (await form.trigger(["name", "course"], { shouldFocus: true })) onNext();
  }

  const footer = (
    <>
      <ErrorBanner message={form.formState.errors.course?.message} />
      <Button label="Next: the game" onPress={submitStep} />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      {groups.length > 1 && <GroupRow groups={groups} groupId={groupId} onChange={changeGroup} />}
      {groupId !== null && repeatOuting && (
        <LastOutingCard
          groupId={groupId}
          onRepeat={(outing, entries) => {
            repeatOuting(outing, entries);
            onRepeated();
          }}
        />
      )}
      <OutingDetailsFields form={form} groupId={groupId}>
        <SwitchRow
          icon="monitor"
          title="Simulator round"
          subtitle="Counts toward Sim handicaps only"
          isOn={isSim.value}
          onChange={changeIsSim}
        />
      </OutingDetailsFields>
    </ScreenBody>
  );
}
