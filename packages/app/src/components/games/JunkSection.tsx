import { describeJunkValue } from "@turncard/lib/games/descriptions";
import { findResult } from "@turncard/lib/games/money";
import { formatJunkBet } from "@turncard/lib/text/labels";
import type { ReactNode } from "react";
import type { MoneyState } from "@/stores/moneyState";
import type { OutingState } from "@/stores/outingState";
import { Banner } from "@/ui/Banner";
import { ListGroup } from "@/ui/ListGroup";
import { Section } from "@/ui/Section";
import { BetTermsRow } from "./BetTermsRow";
import { GameLines } from "./GameLines";

interface JunkSectionProps {
  state: OutingState;
  money: MoneyState;
  foursome: number | undefined;
}

export function JunkSection({ state: { outing, phase, ownEntry }, money, foursome }: JunkSectionProps): ReactNode {
  const lines = findResult(money.junkResults, foursome)?.lines ?? [];
  return (
    <Section title="Junk">
      <ListGroup>
        {outing.junk.map((bet) => (
          <BetTermsRow key={bet.type} topic={bet.type} title={formatJunkBet(bet)} terms={describeJunkValue(bet)} />
        ))}
      </ListGroup>
      {lines.length > 0 ? (
        <GameLines lines={lines} heading="Hole by hole" ownEntryId={ownEntry?.id} />
      ) : (
        <Banner
          tone="neutral"
          icon="star-four-points-outline"
          message={phase === "final" ? "No junk in this foursome." : "No junk yet. Tap it in under a player's score."}
        />
      )}
    </Section>
  );
}
