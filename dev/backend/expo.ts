import path from "node:path";
import { execa } from "execa";
import sirv from "sirv";
import { APP_PORT } from "./environment";
import { type StopService, startHttpServer } from "./network";
import { ROOT_DIRECTORY } from "./paths";

const EXPO_VARIABLES = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" };

function getExpoOptions(workspace: string) {
  return { cwd: path.join(ROOT_DIRECTORY, workspace), env: EXPO_VARIABLES, preferLocal: true };
}

/** Runs `expo export` in `workspace` and returns the output directory. */
export async function exportBundles(workspace: string, exportArguments: readonly string[]): Promise<string> {
  await execa("expo", ["export", ...exportArguments], getExpoOptions(workspace));
  return path.join(ROOT_DIRECTORY, workspace, "dist");
}

/** Builds the browser preview in production mode and serves it on `APP_PORT`. */
export async function servePreviewBuild(): Promise<StopService> {
  console.error("Building the preview…");
  const outputDirectory = await exportBundles("dev/preview", ["--platform", "web", "--no-minify"]);
  return startHttpServer(APP_PORT, sirv(outputDirectory, { single: true }));
}

/** Starts Metro for `workspace` on `APP_PORT`, with reloading. */
export function startMetro(workspace: string, startArguments: readonly string[]): StopService {
  const metro = execa("expo", ["start", "--port", String(APP_PORT), ...startArguments], {
    ...getExpoOptions(workspace),
    stdio: ["ignore", "inherit", "inherit"],
    reject: false,
  });
  return async () => {
    metro.kill();
    await metro;
  };
}
