import type { ReactNode } from "react";
import { getUserGroupsSource } from "@/api/groupSources";
import { getUserOutingsSource } from "@/api/outingSources";
import { useLiveData } from "@/hooks/useLiveData";
import { useSession } from "@/hooks/useSession";
import { useClaimRevisionStore } from "@/stores/claimRevisionStore";
import { ClaimRequestsBanner } from "./ClaimRequestsBanner";
import { ClaimRoundsRow } from "./ClaimRoundsRow";

/** The user's own rounds to claim, and the requests that await them as a captain. */
export function HomeClaims(): ReactNode {
  const { userId } = useSession();
  const { revision } = useClaimRevisionStore();
  const groups = useLiveData(getUserGroupsSource(userId)).value ?? [];
  const outings = useLiveData(getUserOutingsSource(userId)).value ?? [];
  // A join, an approval and an undo each change the user's outings, and a new key reloads the row's counts.
  const summaryKey = [revision, ...outings.map((outing) => outing.id)].join();
  return (
    <>
      {groups
        .filter((group) => group.captainIds.includes(userId))
        .map((group) => (
          <ClaimRequestsBanner key={group.id} group={group} />
        ))}
      <ClaimRoundsRow key={summaryKey} />
    </>
  );
}
