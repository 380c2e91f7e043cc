import type { CardProgress } from "@turncard/lib/outings/cardProgress";
import { sortBy } from "es-toolkit";
import type { ReactNode } from "react";
import { ExpandableList } from "@/components/common/ExpandableList";
import { useOpenOuting } from "@/hooks/useOpenOuting";
import { canScoreFoursome, type OutingState } from "@/stores/outingState";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";
import { FoursomeProgressRow } from "./FoursomeProgressRow";

interface FoursomeProgressListProps {
  state: OutingState;
  cards: readonly CardProgress[];
}

/** The foursomes, those still playing first. */
export function FoursomeProgressList({ state, cards }: FoursomeProgressListProps): ReactNode {
  const openOuting = useOpenOuting();
  return (
    <Section title="Holes scored">
      {state.foursomes.length === 0 ? (
        <Text variant="detail" color="muted">
          No players yet. Share the code to fill the field.
        </Text>
      ) : (
        <ExpandableList
          items={sortBy(state.foursomes, [({ currentHole }) => currentHole === null])}
          collapsedCount={4}
          renderItem={(progress) => {
            const { foursome } = progress;
            const openScoring = (): void => openOuting(state.outing.id, { screen: "Score", params: { foursome } });
            return (
              <FoursomeProgressRow
                key={foursome}
                progress={progress}
                cards={cards.filter(({ player }) => player.foursome === foursome)}
                isFinished={state.phase === "final"}
                onPress={canScoreFoursome(state, foursome) ? openScoring : undefined}
              />
            );
          }}
        />
      )}
    </Section>
  );
}
