import { formatGame, formatJunkBet } from "@turncard/lib/text/labels";
import { joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { Band } from "@/components/leaderboard/Band";
import { useOpenOuting } from "@/hooks/useOpenOuting";
import type { OutingState } from "@/stores/outingState";

// SLOT(games): show the live state.
export function MoneyBands({ state: { outing } }: { state: OutingState }): ReactNode {
  const openOuting = useOpenOuting();
  const openGames = (): void => openOuting(outing.id, { screen: "Games" });
  return (
    <>
      {outing.game && <Band label={formatGame(outing.game)} text="Up for grabs" onPress={openGames} />}
      {outing.junk.length > 0 && (
        <Band label="Junk" text={joinDetails(...outing.junk.map(formatJunkBet))} onPress={openGames} />
      )}
    </>
  );
}
