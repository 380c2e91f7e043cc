import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const EMULATOR_TIMEOUTS = { testTimeout: 60_000, hookTimeout: 60_000 };

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("packages/app/src", import.meta.url)) } },
  test: {
    projects: [
      {
        extends: true,
        test: {
          name: "unit",
          include: ["packages/{lib,functions,reader,web}/src/**/*.test.{ts,tsx}", "dev/reader/*.test.ts"],
          testTimeout: 60_000,
        },
      },
      { extends: true, test: { name: "rules", include: ["tests/rules/**/*.test.ts"], ...EMULATOR_TIMEOUTS } },
      {
        extends: true,
        test: {
          name: "integration",
          include: ["tests/integration/**/*.test.ts"],
          // For a query in a transaction the emulator locks every collection of that name, so files would block each other.
          fileParallelism: false,
          // The emulator ends a deadlock with the score trigger by timing out both transactions.
          retry: { count: 1, condition: /Transaction lock timeout/ },
          ...EMULATOR_TIMEOUTS,
        },
      },
    ],
  },
});
