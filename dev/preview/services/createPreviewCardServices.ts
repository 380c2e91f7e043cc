import type { FirebaseClient } from "@/api/firebaseClient";
import type { CardServices } from "@/services/cardServices";

// SLOT(scan)
export function createPreviewCardServices(_firebase: FirebaseClient, _functionsUrl: string): CardServices {
  return {};
}
