import type { Group } from "@turncard/lib/schema/group";
import type { ReactNode } from "react";
import { getPendingClaimsSource } from "@/api/groupSources";
import { useLiveData } from "@/hooks/useLiveData";
import { useRootNavigation } from "@/navigators/rootStack";
import { Banner } from "@/ui/Banner";

interface ClaimRequestsBannerProps {
  /** A group that the user captains. */
  group: Group;
}

/** Renders nothing while no request awaits a captain. */
export function ClaimRequestsBanner({ group }: ClaimRequestsBannerProps): ReactNode {
  const navigation = useRootNavigation();
  const claims = useLiveData(getPendingClaimsSource(group.id)).value ?? [];
  const [firstClaim] = claims;
  if (!firstClaim) return null;
  const subject = claims.length === 1 ? `${firstClaim.userName} wants` : `${claims.length} golfers want`;
  return (
    <Banner
      icon="account-clock-outline"
      message={`${subject} to claim rounds in ${group.name}`}
      onPress={() => navigation.navigate("GroupClaims", { groupId: group.id })}
    />
  );
}
