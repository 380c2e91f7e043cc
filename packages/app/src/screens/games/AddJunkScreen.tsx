import { findJunkOffers } from "@turncard/lib/games/junk";
import { joinDetails } from "@turncard/lib/text/phrases";
import { formatHoles } from "@turncard/lib/text/scores";
import type { ReactNode } from "react";
import { LiveScreen } from "@/components/common/LiveScreen";
import { HoleJunkCard } from "@/components/games/HoleJunkCard";
import { MoneyBoundary } from "@/components/games/MoneyBoundary";
import { getRecordsLabel } from "@/components/games/moneyStatus";
import { WolfPickCard } from "@/components/games/WolfPickCard";
import { ScoringUnavailable } from "@/components/scoring/ScoringUnavailable";
import { useOutingState } from "@/hooks/useOutingState";
import type { RootScreenProps } from "@/navigators/rootStack";
import type { MoneyState } from "@/stores/moneyState";
import { findScorableFoursome, type OutingState } from "@/stores/outingState";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { ScreenBody } from "@/ui/ScreenBody";
import { Section } from "@/ui/Section";
import { Text } from "@/ui/Text";

/** Junk and wolf picks for several scored holes at once, since a paper card's digits do not carry them. */
export function AddJunkScreen({ route: { params }, navigation }: RootScreenProps<"AddJunk">): ReactNode {
  const data = useOutingState(params.outingId);

  function renderBody(state: OutingState, money: MoneyState): ReactNode {
    const foursome = findScorableFoursome(state, params.foursome);
    if (!foursome) return <ScoringUnavailable state={state} />;
    const { game, junk } = state.outing;
    const isPlayingWolf = game?.type === "wolf" && money.gameResults.has(foursome.foursome);
    const holes = foursome.playOrder
      .filter((hole) => params.holes.includes(hole.number))
      .filter((hole) => isPlayingWolf || findJunkOffers(junk, foursome.players, hole).length > 0);
    return (
      <ScreenBody footer={<Button label="Done" onPress={navigation.goBack} />}>
        {holes.length === 0 ? (
          <EmptyState
            icon="star-four-points-outline"
            title="Nothing to add"
            message="No score on these holes can earn junk."
          />
        ) : (
          <Text variant="detail" color="muted">
            Tap what happened on each hole. It saves as you go, and anyone in the foursome can change it.
          </Text>
        )}
        {holes.map((hole) => (
          <Section key={hole.number} title={joinDetails(`Hole ${hole.number}`, `Par ${hole.par}`)}>
            <WolfPickCard state={state} foursome={foursome} hole={hole} />
            <HoleJunkCard state={state} money={money} foursome={foursome} hole={hole} />
          </Section>
        ))}
      </ScreenBody>
    );
  }

  return (
    <LiveScreen
      title={(data.value && getRecordsLabel(data.value.outing)) ?? "Junk"}
      subtitle={joinDetails(
        `Foursome ${params.foursome}`,
        formatHoles([...params.holes].sort((first, second) => first - second)),
      )}
      data={data}
    >
      {(state) => <MoneyBoundary state={state}>{(money) => renderBody(state, money)}</MoneyBoundary>}
    </LiveScreen>
  );
}
