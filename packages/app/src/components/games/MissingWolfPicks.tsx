import { findMissingWolfPicks } from "@turncard/lib/games/wolf";
import { formatHoles } from "@turncard/lib/text/scores";
import type { ReactNode } from "react";
import { useMoneyState } from "@/hooks/useMoneyState";
import { useRootNavigation } from "@/navigators/rootStack";
import type { OutingState } from "@/stores/outingState";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

interface MissingWolfPicksProps {
  state: OutingState;
}

/** Lets a captain fill in the wolf picks that scored holes lack. Renders nothing when there are none. */
export function MissingWolfPicks({ state }: MissingWolfPicksProps): ReactNode {
  const { outing, round } = state;
  const navigation = useRootNavigation();
  const money = useMoneyState(state).value;
  const missingPicks = money && outing.game?.type === "wolf" ? findMissingWolfPicks(round, money.wolfPicks) : [];
  if (missingPicks.length === 0) return null;
  return (
    <Section title="Missing wolf picks">
      <ListGroup>
        {missingPicks.map(({ foursome, holes }) => (
          <ListRow
            key={foursome}
            icon="paw"
            title={`Foursome ${foursome}`}
            subtitle={formatHoles(holes)}
            onPress={() => navigation.navigate("AddJunk", { outingId: outing.id, foursome, holes })}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="muted">
        A hole with no pick pays nothing.
      </Text>
    </Section>
  );
}
