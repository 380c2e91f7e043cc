import type { Account, Ledger } from "@turncard/lib/schema/ledger";
import { identifyAccounts, settleAccounts } from "@turncard/lib/settlement/settleAccounts";
import { useMemo } from "react";
import { getPaymentsSource } from "@/api/gameSources";
import { getMembersSource } from "@/api/groupSources";
import type { OutingState } from "@/stores/outingState";
import { useLiveData } from "./useLiveData";

/** Returns who would pay whom if the outing finished now, after any payments from before it was reopened. */
export function usePreviewSettlement(
  { outing, entries }: OutingState,
  liveAccounts: Account[],
): Pick<Ledger, "accounts" | "transfers"> {
  const isTripDay = outing.tripId !== null;
  const storedPayments = useLiveData(isTripDay ? null : getPaymentsSource({ kind: "outing", id: outing.id })).value;
  const members = useLiveData(storedPayments?.length ? getMembersSource(outing.groupId) : null).value;

  return useMemo(() => {
    if (isTripDay) return { accounts: liveAccounts, transfers: [] };
    // A payment's parties cannot be identified without the members.
    const payments = members && storedPayments ? storedPayments : [];
    const directory = { entries, members: members ?? [] };
    const accounts = members ? identifyAccounts(liveAccounts, payments, directory) : liveAccounts;
    return { accounts, transfers: settleAccounts({ accounts, payments, directory, announcedTransfers: [] }) };
  }, [isTripDay, liveAccounts, storedPayments, entries, members]);
}
