import { sumBalanceItems } from "@turncard/lib/games/gameResult";
import { findResult } from "@turncard/lib/games/money";
import type { RoundPhase } from "@turncard/lib/scoring/round";
import { GAME_LABELS } from "@turncard/lib/text/labels";
import { formatBalance } from "@turncard/lib/text/money";
import type { ReactNode } from "react";
import type { MoneyState } from "@/stores/moneyState";
import type { OutingState } from "@/stores/outingState";
import { Banner } from "@/ui/Banner";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";

const NOTE_BY_PHASE: Record<RoundPhase, string> = {
  beforePlay: "Everything to play for",
  live: "As things stand",
  final: "All the cards are in",
};

interface RunningTotalProps {
  state: OutingState;
  money: MoneyState;
}

/** The user's balance for the day. Renders nothing for someone who is not playing. */
export function RunningTotal({ state: { outing, ownEntry, phase }, money }: RunningTotalProps): ReactNode {
  if (!ownEntry) return null;
  if (!money.ownAccount) {
    return <Banner tone="neutral" icon="cash-off" message="You're out of the money, so you won't pay or collect." />;
  }
  const { balanceCents } = money.ownAccount;
  const junkItems = findResult(money.junkResults, ownEntry.foursome)?.balanceItems ?? [];
  const junkCents = sumBalanceItems(junkItems).get(ownEntry.id) ?? 0;
  const breakdown =
    outing.game &&
    outing.junk.length > 0 &&
    phase !== "beforePlay" &&
    `${GAME_LABELS[outing.game.type]} ${formatBalance(balanceCents - junkCents)} · Junk ${formatBalance(junkCents)}`;
  const label = phase === "final" ? "Your total" : "Your running total";
  const amount = formatBalance(balanceCents);
  return (
    <Card background="header" accessible aria-label={`${label} ${amount}`}>
      <Row>
        <Stack isFlexible>
          <Text variant="bodyStrong" color="onHeader">
            {label}
          </Text>
          <Text variant="caption" color="onHeaderMuted">
            {breakdown || NOTE_BY_PHASE[phase]}
          </Text>
        </Stack>
        <Text variant="numberStepper" color={balanceCents > 0 ? "accent" : "onHeader"}>
          {amount}
        </Text>
      </Row>
    </Card>
  );
}
