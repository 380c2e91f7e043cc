import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./dev/fixtures/phones";

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 1,
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  forbidOnly: true,
  use: { launchOptions: getLaunchOptions(), actionTimeout: 30_000, screenshot: "only-on-failure" },
  projects: [
    { name: "e2e", testDir: "tests/e2e" },
    { name: "screenshots", testDir: "tests/screenshots", timeout: 400_000 },
  ],
});
