import type { ReactNode } from "react";
import { GamesBody } from "@/components/games/GamesBody";
import { MoneyBoundary } from "@/components/games/MoneyBoundary";
import { OutingTabScreen } from "@/components/outing/OutingTabScreen";

interface GamesScreenProps {
  outingId: string;
}

export function GamesScreen({ outingId }: GamesScreenProps): ReactNode {
  return (
    <OutingTabScreen outingId={outingId} title="Games">
      {(state) => <MoneyBoundary state={state}>{(money) => <GamesBody state={state} money={money} />}</MoneyBoundary>}
    </OutingTabScreen>
  );
}
