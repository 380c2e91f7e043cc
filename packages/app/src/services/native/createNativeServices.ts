import AsyncStorage from "@react-native-async-storage/async-storage";
import type { FirebaseOptions } from "firebase/app";
import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from "firebase/auth";
import { Platform } from "react-native";
import { createFirebaseClient } from "@/api/firebaseClient";
import type { AppServices } from "@/services/appServices";
import { AndroidDatePicker } from "./AndroidDatePicker";
import { createNativeAlertServices } from "./createNativeAlertServices";
import { createNativeCardServices } from "./createNativeCardServices";
import { createNativeWatchServices } from "./createNativeWatchServices";
import { IosDatePicker } from "./IosDatePicker";
import { NativePager } from "./NativePager";

// The React Native build exports this function, but the package's default typings omit it.
declare module "firebase/auth" {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

interface NativeSettings extends Pick<AppServices, "webUrl" | "reportError"> {
  firebaseOptions: FirebaseOptions;
  functionsUrl: string;
}

export function createNativeServices({
  firebaseOptions,
  functionsUrl,
  webUrl,
  reportError,
}: NativeSettings): AppServices {
  const firebase = createFirebaseClient(firebaseOptions, getReactNativePersistence(AsyncStorage));
  return {
    firebase,
    webUrl,
    reportError,
    Pager: NativePager,
    DatePicker: Platform.OS === "android" ? AndroidDatePicker : IosDatePicker,
    ...createNativeAlertServices(),
    ...createNativeCardServices(firebase, functionsUrl),
    ...createNativeWatchServices(),
  };
}
