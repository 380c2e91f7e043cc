import "@/ui/theme";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { createElement } from "react";
import { App } from "@/app/App";
import { createNativeServices } from "@/services/native/createNativeServices";
import { getFunctionsUrl } from "../backend/addresses";
import { connectEmulators, EMULATOR_FIREBASE_OPTIONS } from "../backend/connectEmulators";

// The emulators run on the computer that serves this bundle.
const { hostname, port } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const functionsUrl = getFunctionsUrl(hostname, Number(port));
const services = createNativeServices({
  firebaseOptions: EMULATOR_FIREBASE_OPTIONS,
  functionsUrl,
  webUrl: `${functionsUrl}/web`,
  reportError: console.error,
});
connectEmulators(services.firebase, hostname, Number(port));

registerRootComponent(() => createElement(App, { services }));
