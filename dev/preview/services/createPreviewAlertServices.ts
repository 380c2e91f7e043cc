import type { FirebaseClient } from "@/api/firebaseClient";
import type { AlertServices } from "@/services/alertServices";

// SLOT(day)
export function createPreviewAlertServices(_firebase: FirebaseClient, _functionsUrl: string): AlertServices {
  return {};
}
