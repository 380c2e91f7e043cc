import type { WatchServices } from "@/services/watchServices";

// SLOT(watch)
export function createPreviewWatchServices(): WatchServices {
  return {};
}
