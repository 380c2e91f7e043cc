import type { ReactNode } from "react";
import { SeasonField } from "@/components/seasons/SeasonField";
import { SponsorFields } from "@/components/sponsors/SponsorFields";
import type { OutingDraft } from "@/hooks/useOutingDraft";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { ScreenBody } from "@/ui/ScreenBody";
import { Section } from "@/ui/Section";
import { GameConfigField } from "./GameConfigField";

interface GameStepProps {
  draft: OutingDraft;
  onNext(): void;
}

export function GameStep({ draft, onNext }: GameStepProps): ReactNode {
  const { form, groupId, updateFields } = draft;
  const footer = (
    <>
      <ErrorBanner message={form.formState.errors.gameConfig?.message} />
      <Button label="Next: the players" onPress={form.handleSubmit(onNext)} />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <GameConfigField form={form} />
      {groupId !== null && draft.canHaveSeason && (
        <SeasonField
          groupId={groupId}
          isSim={form.getValues("isSim")}
          seasonId={draft.seasonId}
          onChange={(seasonId) => updateFields({ seasonId })}
        />
      )}
      <Section title="Sponsors">
        <SponsorFields sponsors={draft.sponsors} onChange={(sponsors) => updateFields({ sponsors })} />
      </Section>
    </ScreenBody>
  );
}
