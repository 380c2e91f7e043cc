import { hasMoney } from "@turncard/lib/games/money";
import { FORMAT_LABELS } from "@turncard/lib/text/labels";
import type { ReactNode } from "react";
import { LoadBoundary } from "@/components/common/LoadBoundary";
import { useMoneyState } from "@/hooks/useMoneyState";
import { useRootNavigation } from "@/navigators/rootStack";
import type { MoneyState } from "@/stores/moneyState";
import type { OutingState } from "@/stores/outingState";
import { EmptyState } from "@/ui/EmptyState";

interface MoneyBoundaryProps {
  state: OutingState;
  children(money: MoneyState): ReactNode;
}

/** Renders a screen's body once the outing's money has loaded, or explains that it has none. */
export function MoneyBoundary({ state, children }: MoneyBoundaryProps): ReactNode {
  const { outing } = state;
  const navigation = useRootNavigation();
  const data = useMoneyState(state);
  if (hasMoney(outing)) return <LoadBoundary data={data}>{children}</LoadBoundary>;
  if (state.isCaptain && outing.status === "open") {
    return (
      <EmptyState
        icon="poker-chip"
        title="Just for pride"
        message="No money game or junk yet."
        action={{
          label: "Add a game",
          onPress: () => navigation.navigate("EditOuting", { outingId: outing.id, section: "game" }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="poker-chip"
      title="Just for pride"
      message={
        outing.status === "open"
          ? "This outing has no money game or junk. A captain can add them in Manage."
          : "This outing had no money game or junk."
      }
      action={{
        label: `How ${FORMAT_LABELS[outing.format].toLowerCase()} works`,
        onPress: () => navigation.navigate("GuidePage", { topic: outing.format }),
      }}
    />
  );
}
