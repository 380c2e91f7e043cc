import { isClaimRefused } from "@turncard/lib/claims/claimRules";
import type { Claim } from "@turncard/lib/schema/claim";
import type { ReactNode } from "react";
import { getClaimsSource, getGroupSource } from "@/api/groupSources";
import { ClaimRequestCard } from "@/components/claims/ClaimRequestCard";
import { DecidedClaimRow } from "@/components/claims/DecidedClaimRow";
import { ListSection } from "@/components/common/ListSection";
import { LiveScreen } from "@/components/common/LiveScreen";
import { useLiveData } from "@/hooks/useLiveData";
import type { RootScreenProps } from "@/navigators/rootStack";
import { EmptyState } from "@/ui/EmptyState";
import { ScreenBody } from "@/ui/ScreenBody";

function renderDecidedClaims(title: string, claims: readonly Claim[]): ReactNode {
  return (
    <ListSection title={title}>
      {claims.map((claim) => (
        <DecidedClaimRow key={claim.id} claim={claim} />
      ))}
    </ListSection>
  );
}

export function GroupClaimsScreen({ route, navigation }: RootScreenProps<"GroupClaims">): ReactNode {
  const { groupId } = route.params;
  const group = useLiveData(getGroupSource(groupId));
  const groupClaims = useLiveData(getClaimsSource(groupId));

  function renderBody(claims: Claim[]): ReactNode {
    const pendingClaims = claims.filter((claim) => claim.status === "pending");
    const linkedClaims = claims.filter((claim) => claim.status === "linked");
    return (
      <ScreenBody>
        {claims.length === 0 && (
          <EmptyState
            icon="account-check-outline"
            title="No claims yet"
            message="When a guest signs up and claims their rounds, it shows here and you can undo it. To link a guest yourself, open them in the member list."
            action={{ label: "Members and guests", onPress: () => navigation.navigate("Members", { groupId }) }}
          />
        )}
        {pendingClaims.map((claim) => (
          <ClaimRequestCard key={claim.id} claim={claim} />
        ))}
        {renderDecidedClaims("Claimed", linkedClaims)}
        {renderDecidedClaims("Declined or undone", claims.filter(isClaimRefused))}
      </ScreenBody>
    );
  }

  return (
    <LiveScreen title="Claims" subtitle={group.value?.name} data={groupClaims}>
      {renderBody}
    </LiveScreen>
  );
}
