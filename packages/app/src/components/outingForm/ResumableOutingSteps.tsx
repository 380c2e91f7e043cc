import type { StoredOutingDraft } from "@turncard/lib/outings/outingDraft";
import { createOutingFormValues } from "@turncard/lib/outings/outingForm";
import type { Group } from "@turncard/lib/schema/group";
import type { Season } from "@turncard/lib/schema/season";
import { toCalendarDate } from "@turncard/lib/text/dates";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { useSetupDraftStore } from "@/hooks/useSetupDraftStore";
import { CreateOutingSteps } from "./CreateOutingSteps";
import { ResumeDraftPrompt } from "./ResumeDraftPrompt";

/** What the screen that opens Create Outing selects in advance. */
export interface OutingPreset {
  groupId?: string;
  season?: Pick<Season, "id" | "isSim">;
}

interface ResumableOutingStepsProps {
  /** The groups that the user captains. */
  groups: readonly Group[];
  preset?: OutingPreset;
}

function createBlankDraft({ groupId, season }: OutingPreset = {}): StoredOutingDraft {
  return {
    outingId: randomUUID(),
    groupId: groupId ?? null,
    seasonId: season?.id ?? null,
    sponsors: [],
    players: null,
    formValues: { ...createOutingFormValues(toCalendarDate(new Date())), isSim: season?.isSim ?? false },
  };
}

/** Offers the stored draft, if there is one, before the steps. The draft store must be hydrated. */
export function ResumableOutingSteps({ groups, preset }: ResumableOutingStepsProps): ReactNode {
  const [storedDraft, setStoredDraft] = useState(useSetupDraftStore().getState().outing);
  const [isResumed, setIsResumed] = useState(false);

  if (storedDraft && !isResumed) {
    return (
      <ResumeDraftPrompt
        draft={storedDraft}
        onResume={() => setIsResumed(true)}
        onDiscard={() => setStoredDraft(null)}
      />
    );
  }
  return (
    <CreateOutingSteps groups={groups} initialDraft={storedDraft ?? createBlankDraft(preset)} isResumed={isResumed} />
  );
}
