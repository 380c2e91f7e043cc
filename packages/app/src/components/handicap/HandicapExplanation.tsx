import { formatIndexFormula } from "@turncard/lib/handicap/handicapDescriptions";
import type { HistoryRound } from "@turncard/lib/handicap/handicapHistory";
import type { ReactNode } from "react";
import { ListSection } from "@/components/common/ListSection";
import { ListRow } from "@/ui/ListRow";

interface HandicapExplanationProps {
  /** The rounds behind the index shown, when it is not a seed. */
  rounds: readonly HistoryRound[];
}

export function HandicapExplanation({ rounds }: HandicapExplanationProps): ReactNode {
  const formula = rounds.length > 0 ? ` Here that's ${formatIndexFormula(rounds)}.` : "";
  return (
    <ListSection title="How it works">
      <ListRow
        icon="flag-checkered"
        title="Complete rounds count"
        subtitle="They're added when the outing is finished. Two nines make one round, and scrambles are left out."
      />
      <ListRow
        icon="calculator-variant-outline"
        title="Each gets a differential"
        subtitle="(Score − course rating) × 113 ÷ slope. With no rating, par stands in."
      />
      <ListRow
        icon="chart-line"
        title="The best are averaged"
        subtitle={`The best 8 of the last 20, or the best half until then, up to 54.${formula}`}
      />
      <ListRow
        icon="information-outline"
        title="Not an official handicap"
        subtitle="It keeps games among friends fair. Outdoor and Sim rounds never mix."
      />
    </ListSection>
  );
}
