import { formatGame } from "@turncard/lib/text/labels";
import type { ReactNode } from "react";
import { Band } from "@/components/leaderboard/Band";
import { useMoneyState } from "@/hooks/useMoneyState";
import { useOpenOuting } from "@/hooks/useOpenOuting";
import type { OutingState } from "@/stores/outingState";
import { describeGameStatus, describeJunkStatus } from "./moneyStatus";

interface MoneyBandsProps {
  state: OutingState;
}

/** The leaderboard's live bands for the money game and the junk. */
export function MoneyBands({ state }: MoneyBandsProps): ReactNode {
  const { id: outingId, game, junk } = state.outing;
  const money = useMoneyState(state).value;
  const openOuting = useOpenOuting();
  const openGames = (): void => openOuting(outingId, { screen: "Games" });
  return (
    <>
      {game && <Band label={formatGame(game)} text={describeGameStatus(state, money)} onPress={openGames} />}
      {junk.length > 0 && <Band label="Junk" text={describeJunkStatus(state, money)} onPress={openGames} />}
    </>
  );
}
