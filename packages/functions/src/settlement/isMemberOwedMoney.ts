import { findLedgerScopes } from "./ledgerDocuments";

/** Returns whether a finished outing or a trip has an unpaid transfer to the member. */
export async function isMemberOwedMoney(memberId: string): Promise<boolean> {
  return (await findLedgerScopes("owedMemberIds", memberId)).length > 0;
}
