import type { ReactNode } from "react";
import { ListSection } from "@/components/common/ListSection";
import { ListRow } from "@/ui/ListRow";

/** Introduces the app to a user who has no outing yet. */
export function OutingExplanation(): ReactNode {
  return (
    <ListSection title="How it works">
      <ListRow icon="camera-outline" title="Snap the card" subtitle="One photo posts your foursome" />
      <ListRow icon="format-list-numbered" title="Watch the board" subtitle="Gross and net, on every phone" />
      <ListRow icon="cash-multiple" title="Square the bets" subtitle="Netted to the fewest payments" />
    </ListSection>
  );
}
