import type { Transaction } from "firebase-admin/firestore";
import { findLedger, findLedgerLocations } from "./ledgerDocuments";

/** Returns whether a finished outing or a trip has an unpaid amount for the member. */
export async function isMemberOwedMoney(memberId: string, transaction?: Transaction): Promise<boolean> {
  for (const { tripId } of await findLedgerLocations("owedMemberIds", memberId, transaction)) {
    // A day's winnings count only until its trip has a ledger, which nets them against the other days.
    if (tripId === null || !(await findLedger({ kind: "trip", id: tripId }, transaction))) return true;
  }
  return false;
}
