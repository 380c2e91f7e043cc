import type { Entry } from "@turncard/lib/schema/entry";
import type { Outing } from "@turncard/lib/schema/outing";
import type { Round } from "@turncard/lib/scoring/round";
import type { Transaction } from "firebase-admin/firestore";

// SLOT(games): reads junk events and wolf picks, then writes. Called by finishOuting after its own reads.
export async function writeOutingLedger(
  _transaction: Transaction,
  _finished: { outing: Outing; entries: readonly Entry[]; round: Round },
): Promise<void> {}

// SLOT(games): write only. Called by reopenOuting. Payments stay.
export function deleteOutingLedger(_transaction: Transaction, _outingId: string): void {}
