import "@expo/metro-runtime";
import "@/ui/theme";
import { registerRootComponent } from "expo";
import { browserLocalPersistence } from "firebase/auth";
import { TextInput } from "react-native";
import { createFirebaseClient } from "@/api/firebaseClient";
import { App } from "@/app/App";
import type { AppServices } from "@/services/appServices";
import { showToast } from "@/ui/Toast";
import { getFunctionsUrl, LOOPBACK_HOST } from "../backend/addresses";
import { connectEmulators, EMULATOR_FIREBASE_OPTIONS, signInAsTestUser } from "../backend/connectEmulators";
import { PreviewFrame } from "./PreviewFrame";
import { BrowserDatePicker } from "./services/BrowserDatePicker";
import { BrowserPager } from "./services/BrowserPager";
import { createPreviewAlertServices } from "./services/createPreviewAlertServices";
import { createPreviewCardServices } from "./services/createPreviewCardServices";
import { createPreviewWatchServices } from "./services/createPreviewWatchServices";

const appPort = Number(location.port);
const functionsUrl = getFunctionsUrl(LOOPBACK_HOST, appPort);
const firebase = createFirebaseClient(EMULATOR_FIREBASE_OPTIONS, browserLocalPersistence);
connectEmulators(firebase, LOOPBACK_HOST, appPort);

const services: AppServices = {
  firebase,
  webUrl: `${functionsUrl}/web`,
  // Raised as an uncaught error, which fails an end-to-end test.
  reportError: (error) => window.reportError(error),
  Pager: BrowserPager,
  DatePicker: BrowserDatePicker,
  ...createPreviewAlertServices(firebase, functionsUrl),
  ...createPreviewCardServices(firebase, functionsUrl),
  ...createPreviewWatchServices(),
};

// The bottom sheet calls React Native's name for this function; react-native-web still has only the older one.
Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });

// Stands in for the phone's share sheet.
navigator.share = async (data) => showToast(`Shared: ${data?.text}`);

const testUserId = new URLSearchParams(location.search).get("userId");
if (testUserId) {
  history.replaceState(null, "", location.pathname);
  void signInAsTestUser(firebase, testUserId);
}

registerRootComponent(() => (
  <PreviewFrame>
    <App services={services} />
  </PreviewFrame>
));
