import type { QueryDocumentSnapshot } from "firebase-admin/firestore";
import { onDocumentWritten } from "firebase-functions/firestore";
import type { FunctionServices } from "../services";
import { handleScoreWritten } from "./handleScoreWritten";

/** Few instances with high concurrency, so that an outing's events share a mutex instead of contending in Firestore. */
const TRIGGER_OPTIONS = {
  document: "outings/{outingId}/scores/{scoreId}",
  retry: true,
  maxInstances: 3,
  concurrency: 500,
  memory: "1GiB",
} as const;

export function createBoardFunctions({ pushSender }: FunctionServices): Record<"onScoreWritten", unknown> {
  return {
    onScoreWritten: onDocumentWritten(TRIGGER_OPTIONS, async ({ params, data }) => {
      // Only functions delete scores, and they refresh the board themselves.
      if (!data?.after.exists) return;
      await handleScoreWritten(params.outingId, data.after as QueryDocumentSnapshot, pushSender);
    }),
  };
}
