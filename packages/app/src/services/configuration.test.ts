import { parseConfiguration } from "./configuration";

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: "key",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "turncard",
  EXPO_PUBLIC_FIREBASE_APP_ID: "app",
  EXPO_PUBLIC_FUNCTIONS_URL: "https://functions.turncard.test",
  EXPO_PUBLIC_WEB_URL: "https://turncard.test/",
  EXPO_PUBLIC_SENTRY_DSN: "https://key@sentry.turncard.test/1",
};

test("removes a base address's trailing slash", () => {
  expect(parseConfiguration(VARIABLES).EXPO_PUBLIC_WEB_URL).toBe("https://turncard.test");
});

test("names a missing variable", () => {
  expect(() => parseConfiguration({ ...VARIABLES, EXPO_PUBLIC_WEB_URL: undefined })).toThrow("EXPO_PUBLIC_WEB_URL");
});
