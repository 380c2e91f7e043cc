// Unistyles must be configured before any module creates a style sheet.
import "@/ui/theme";
import * as Sentry from "@sentry/react-native";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "@/app/App";
import { parseConfiguration } from "@/services/configuration";
import { createNativeServices } from "@/services/native/createNativeServices";

// Expo inlines only literal `process.env.EXPO_PUBLIC_*` expressions.
const configuration = parseConfiguration({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
  EXPO_PUBLIC_WEB_URL: process.env.EXPO_PUBLIC_WEB_URL,
  EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
});

Sentry.init({ dsn: configuration.EXPO_PUBLIC_SENTRY_DSN });

const services = createNativeServices({
  firebaseOptions: {
    apiKey: configuration.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: configuration.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: configuration.EXPO_PUBLIC_FIREBASE_APP_ID,
  },
  functionsUrl: configuration.EXPO_PUBLIC_FUNCTIONS_URL,
  webUrl: configuration.EXPO_PUBLIC_WEB_URL,
  reportError: (error) => Sentry.captureException(error),
});

registerRootComponent(() => createElement(App, { services }));
