import type { ReactNode } from "react";
import { getClaimActivitySource, getUserGroupsSource } from "@/api/groupSources";
import { useLiveData } from "@/hooks/useLiveData";
import { useSession } from "@/hooks/useSession";
import { ClaimRequestsBanner } from "./ClaimRequestsBanner";
import { ClaimRoundsRow } from "./ClaimRoundsRow";

/** The user's own rounds to claim, and the requests that await them as a captain. */
export function HomeClaims(): ReactNode {
  const { userId } = useSession();
  const groups = useLiveData(getUserGroupsSource(userId)).value ?? [];
  const activity = useLiveData(getClaimActivitySource(userId)).value;
  return (
    <>
      {groups
        .filter((group) => group.captainIds.includes(userId))
        .map((group) => (
          <ClaimRequestsBanner key={group.id} group={group} />
        ))}
      {/* A new key reloads the counts. */}
      <ClaimRoundsRow key={activity?.claimsUpdatedAt} />
    </>
  );
}
