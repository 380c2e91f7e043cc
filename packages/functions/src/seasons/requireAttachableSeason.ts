import type { OutingDetails } from "@turncard/lib/schema/outing";
import type { Transaction } from "firebase-admin/firestore";

// SLOT(trips): reads only. A season's outings are those whose `seasonId` names it.
export async function requireAttachableSeason(
  _transaction: Transaction,
  _attachment: { groupId: string; seasonId: string; details: OutingDetails },
): Promise<void> {}
