import { createWearTransport } from "@turncard/lib/watch/createWearTransport";
import { Platform } from "react-native";
import type { WatchServices } from "@/services/watchServices";

export function createNativeWatchServices(): WatchServices {
  // The library has no iOS module and can throw at import, so only Android loads it.
  return {
    watchTransport: Platform.OS === "android" ? createWearTransport(require("react-native-wear-connectivity")) : null,
  };
}
