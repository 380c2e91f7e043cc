import type { ReactNode } from "react";
import { useRootNavigation } from "@/navigators/rootStack";
import type { OutingState } from "@/stores/outingState";
import { EmptyState } from "@/ui/EmptyState";

interface ScoringUnavailableProps {
  state: OutingState;
}

/** Explains why the user has no foursome to score: the outing is finished, or they are not in it. */
export function ScoringUnavailable({ state: { outing, ownEntry } }: ScoringUnavailableProps): ReactNode {
  const navigation = useRootNavigation();
  if (outing.status === "finished") {
    return (
      <EmptyState
        icon="flag-checkered"
        title="The cards are in"
        message="This outing is finished. A captain can reopen it to correct a score."
        action={
          ownEntry && {
            label: "See your card",
            onPress: () => navigation.navigate("PlayerCard", { outingId: outing.id, entryId: ownEntry.id }),
          }
        }
      />
    );
  }
  return (
    <EmptyState
      icon="golf-tee"
      title="You're not in this one"
      message="Join a foursome to keep score."
      action={{ label: "Join this outing", onPress: () => navigation.navigate("Join", { code: outing.code }) }}
    />
  );
}
