import { getClaimSummaryCallable } from "@turncard/lib/callables/claims";
import { describeClaimSummary } from "@turncard/lib/claims/claimText";
import type { ReactNode } from "react";
import { useClaimResult } from "@/hooks/useClaimResult";
import { useRootNavigation } from "@/navigators/rootStack";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";

/** Always present, so that Home does not shift when the counts arrive. A failed request only omits them. */
export function ClaimRoundsRow(): ReactNode {
  const navigation = useRootNavigation();
  const summary = useClaimResult(getClaimSummaryCallable, null);
  return (
    <ListGroup>
      <ListRow
        icon="account-check-outline"
        title="Claim rounds"
        subtitle={describeClaimSummary(summary.value)}
        onPress={() => navigation.navigate("ClaimRounds")}
      />
    </ListGroup>
  );
}
