import type { StoredOutingDraft } from "@turncard/lib/outings/outingDraft";
import { formatCalendarDate } from "@turncard/lib/text/dates";
import { FORMAT_LABELS, GAME_LABELS, JUNK_LABELS } from "@turncard/lib/text/labels";
import { formatCount, joinDetails } from "@turncard/lib/text/phrases";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { ScreenBody } from "@/ui/ScreenBody";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { EventSummary } from "./EventSummary";

interface ResumeDraftPromptProps {
  draft: StoredOutingDraft;
  onResume(): void;
  onDiscard(): void;
}

export function ResumeDraftPrompt({ draft, onResume, onDiscard }: ResumeDraftPromptProps): ReactNode {
  const { name, course, date, isSim, gameConfig } = draft.formValues;
  const { format, game, junk } = gameConfig;
  const footer = (
    <>
      <Button label="Continue setting up" onPress={onResume} />
      <Button label="Discard and start over" variant="plain" onPress={onDiscard} />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <Section title="Pick up where you left off">
        <Card background="header" gap={1.5}>
          <EventSummary
            title={name.trim() || "Unnamed outing"}
            subtitle={joinDetails(
              course?.name ?? "No course yet",
              formatCalendarDate(date),
              draft.players && formatCount(draft.players.length, "player"),
            )}
            // Without amounts, which in a draft can be unfinished.
            labels={compact([
              FORMAT_LABELS[format],
              game && game.type !== format && GAME_LABELS[game.type],
              ...junk.map(({ type }) => JUNK_LABELS[type]),
            ])}
            isSim={isSim}
          />
        </Card>
        <Text variant="detail" color="muted">
          You started this outing but haven't created it. It's saved on this phone only.
        </Text>
      </Section>
    </ScreenBody>
  );
}
