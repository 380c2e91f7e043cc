import path from "node:path";
import { bundleFunctions } from "@turncard/functions/build/bundleFunctions";
import { LOOPBACK_HOST } from "./addresses";
import { startEmulators } from "./emulators";
import { APP_PORT } from "./environment";
import { startInbox } from "./inbox";
import type { StopService } from "./network";
import { ROOT_DIRECTORY } from "./paths";
import { requireEmulatorPrerequisites } from "./prerequisites";

/** A running Functions emulator reloads the bundle when it changes. */
export function bundleDevelopmentFunctions(): Promise<void> {
  return bundleFunctions({
    entryPath: path.join(ROOT_DIRECTORY, "dev/functions/index.ts"),
    outputDirectory: path.join(ROOT_DIRECTORY, "dev/functions/dist"),
    define: { "process.env.TURNCARD_PORT": JSON.stringify(String(APP_PORT)) },
  });
}

/** Starts the mail inbox and the Firebase emulators. */
export async function startBackend(clientHost: string = LOOPBACK_HOST): Promise<StopService> {
  requireEmulatorPrerequisites();
  console.error("Starting the Firebase emulators…");
  await bundleDevelopmentFunctions();
  const stopInbox = await startInbox();
  const stopEmulators = await startEmulators(clientHost);
  return async () => {
    await Promise.all([stopEmulators(), stopInbox()]);
  };
}
