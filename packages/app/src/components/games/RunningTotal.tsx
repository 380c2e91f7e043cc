import { sumBalanceItems } from "@turncard/lib/games/gameResult";
import { findResult } from "@turncard/lib/games/money";
import { GAME_LABELS } from "@turncard/lib/text/labels";
import { formatBalance } from "@turncard/lib/text/money";
import { joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { AmountCard } from "@/components/settlement/AmountCard";
import type { MoneyState } from "@/stores/moneyState";
import type { OutingState } from "@/stores/outingState";
import { Banner } from "@/ui/Banner";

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
  return (
    <AmountCard
      label={phase === "final" ? "Your total" : "Your running total"}
      amount={formatBalance(balanceCents)}
      note={joinDetails(breakdown || (phase === "live" && "As things stand"))}
    />
  );
}
