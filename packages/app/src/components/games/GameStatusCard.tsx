import { hasMoney } from "@turncard/lib/games/money";
import { findSitOuts } from "@turncard/lib/games/teams";
import { formatGame } from "@turncard/lib/text/labels";
import { formatList } from "@turncard/lib/text/names";
import type { ReactNode } from "react";
import { TOPIC_ICONS } from "@/components/guide/topicIcons";
import { useMoneyState } from "@/hooks/useMoneyState";
import { useOpenOuting } from "@/hooks/useOpenOuting";
import type { OutingState } from "@/stores/outingState";
import { Banner } from "@/ui/Banner";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { describeGameStatus, describeJunkStatus } from "./moneyStatus";

interface GameStatusCardProps {
  state: OutingState;
}

/** The state of the money game and the junk, with any foursome that cannot play. Renders nothing without money. */
export function GameStatusCard({ state }: GameStatusCardProps): ReactNode {
  const { outing, entries } = state;
  const money = useMoneyState(state).value;
  const openOuting = useOpenOuting();
  if (!hasMoney(outing)) return null;

  const openGames = (): void => openOuting(outing.id, { screen: "Games" });
  const [sitOut, ...otherSitOuts] = findSitOuts(entries, outing);
  const otherFoursomes = formatList(otherSitOuts.map(({ foursome }) => String(foursome)));
  return (
    <Section title="Games">
      <ListGroup>
        {outing.game && (
          <ListRow
            icon={TOPIC_ICONS[outing.game.type]}
            title={formatGame(outing.game)}
            subtitle={describeGameStatus(state, money)}
            onPress={openGames}
          />
        )}
        {outing.junk.length > 0 && (
          <ListRow
            icon="star-four-points-outline"
            title="Junk"
            subtitle={describeJunkStatus(state, money)}
            onPress={openGames}
          />
        )}
      </ListGroup>
      {sitOut && (
        <Banner
          icon="alert-circle-outline"
          message={otherFoursomes ? `${sitOut.message} The same goes for ${otherFoursomes}.` : sitOut.message}
        />
      )}
    </Section>
  );
}
