import { hasMoney } from "@turncard/lib/games/money";
import type { Outing } from "@turncard/lib/schema/outing";
import type { Hole } from "@turncard/lib/scoring/holes";
import type { ReactNode } from "react";
import { useOpenOuting } from "@/hooks/useOpenOuting";
import { useRootNavigation } from "@/navigators/rootStack";
import type { OutingState } from "@/stores/outingState";
import { Button } from "@/ui/Button";

interface FeaturedOutingButtonProps {
  outing: Outing;
  /** Undefined until the outing's scores have loaded. */
  state: OutingState | undefined;
  isUpcoming: boolean;
}

function findOwnNextHole({ foursomes, ownEntry }: OutingState): Hole | null {
  return foursomes.find(({ foursome }) => foursome === ownEntry?.foursome)?.currentHole ?? null;
}

export function FeaturedOutingButton({ outing, state, isUpcoming }: FeaturedOutingButtonProps): ReactNode {
  const { id: outingId, status } = outing;
  const navigation = useRootNavigation();
  const openOuting = useOpenOuting();
  const nextHole = state && findOwnNextHole(state);

  if (status === "finished" && hasMoney(outing)) {
    return <Button variant="accent" label="Settle up" onPress={() => navigation.navigate("SettleUp", { outingId })} />;
  }
  if (isUpcoming && state?.phase !== "live") {
    return (
      <Button variant="accent" label="Invite players" onPress={() => navigation.navigate("Invite", { outingId })} />
    );
  }
  if (status === "open" && nextHole) {
    const label = `Score hole ${nextHole.number}`;
    return <Button variant="accent" label={label} onPress={() => openOuting(outingId, { screen: "Score" })} />;
  }
  return <Button variant="accent" label="Leaderboard" onPress={() => openOuting(outingId)} />;
}
