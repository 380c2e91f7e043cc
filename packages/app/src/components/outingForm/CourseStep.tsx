import type { Entry } from "@turncard/lib/schema/entry";
import type { Group } from "@turncard/lib/schema/group";
import type { Outing } from "@turncard/lib/schema/outing";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import type { OutingDraft } from "@/hooks/useOutingDraft";
import { Button } from "@/ui/Button";
import { confirmAction } from "@/ui/Dialog";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { ScreenBody } from "@/ui/ScreenBody";
import { SwitchRow } from "@/ui/SwitchRow";
import { GroupRow } from "./GroupRow";
import { LastOutingCard } from "./LastOutingCard";
import { OutingDetailsFields } from "./OutingDetailsFields";

const REPEAT_CONFIRMATION = {
  title: "Replace what you've entered?",
  message: "The name, course, game and sponsors become those of your last outing. The date stays.",
  confirmLabel: "Replace",
};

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

  async function confirmRepeat(outing: Outing, entries: readonly Entry[]): Promise<void> {
    // The later steps need a course, so without one there is at most a name to lose.
    if (form.getValues("course") !== null && !(await confirmAction(REPEAT_CONFIRMATION))) return;
    repeatOuting?.(outing, entries);
    onRepeated();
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
      {groupId !== null && repeatOuting && <LastOutingCard groupId={groupId} onRepeat={confirmRepeat} />}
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
