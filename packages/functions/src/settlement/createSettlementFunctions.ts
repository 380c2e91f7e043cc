import { getSettingsCollection, SETTINGS_DOCUMENT_ID } from "@turncard/lib/schema/userSettings";
import { onDocumentWritten } from "firebase-functions/firestore";
import { findLedger, findLedgerScopes, runLedgerTransaction } from "./ledgerDocuments";
import { writeLedger } from "./writeLedger";

/** Copies the user's stored Venmo username, rather than an event's, so the order of events does not matter. */
async function refreshPayee(userId: string): Promise<void> {
  const scopes = await findLedgerScopes("owedUserIds", userId);
  await Promise.all(
    scopes.map((scope) =>
      runLedgerTransaction(scope, async (transaction) => {
        const ledger = await findLedger(scope, transaction);
        if (ledger) await writeLedger(transaction, ledger);
      }),
    ),
  );
}

export function createSettlementFunctions(): Record<"onSettingsWritten", unknown> {
  const document = `${getSettingsCollection("{userId}").path}/${SETTINGS_DOCUMENT_ID}`;
  return {
    onSettingsWritten: onDocumentWritten({ document, retry: true }, async ({ data, params: { userId } }) => {
      if (userId && data?.before.get("venmoUsername") !== data?.after.get("venmoUsername")) await refreshPayee(userId);
    }),
  };
}
