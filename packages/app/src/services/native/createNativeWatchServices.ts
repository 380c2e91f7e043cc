import type { WatchServices } from "@/services/watchServices";

// SLOT(watch)
export function createNativeWatchServices(): WatchServices {
  return {};
}
