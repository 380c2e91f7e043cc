import type { ReactNode } from "react";
import { getUserGroupsSource } from "@/api/groupSources";
import { useLiveData } from "@/hooks/useLiveData";
import { useSession } from "@/hooks/useSession";
import { ClaimRequestsBanner } from "./ClaimRequestsBanner";
import { ClaimRoundsRow } from "./ClaimRoundsRow";

/** The user's own rounds to claim, and the requests that await them as a captain. */
export function HomeClaims(): ReactNode {
  const { userId } = useSession();
  const groups = useLiveData(getUserGroupsSource(userId)).value ?? [];
  return (
    <>
      {groups
        .filter((group) => group.captainIds.includes(userId))
        .map((group) => (
          <ClaimRequestsBanner key={group.id} group={group} />
        ))}
      <ClaimRoundsRow />
    </>
  );
}
