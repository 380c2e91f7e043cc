// Usage: runWithBackend.ts [--preview] COMMAND [ARGUMENT...]
// Runs COMMAND against the backend, and the preview with --preview. It reuses whichever is already running.
import { execa } from "execa";
import { getPort } from "../backend/environment";
import { servePreviewBuild } from "../backend/expo";
import { isPortListening } from "../backend/network";
import { findChromium } from "../backend/prerequisites";
import { registerService, stopServicesAndExit, stopServicesOnSignal } from "../backend/shutdown";
import { bundleDevelopmentFunctions, startBackend } from "../backend/startBackend";

async function ensureBackend(): Promise<void> {
  if (await isPortListening(getPort("functions"))) await bundleDevelopmentFunctions();
  else registerService(await startBackend());
}

async function ensurePreview(): Promise<void> {
  findChromium();
  if (!(await isPortListening(getPort("app")))) registerService(await servePreviewBuild());
}

const needsPreview = process.argv[2] === "--preview";
const [command = "", ...commandArguments] = process.argv.slice(needsPreview ? 3 : 2);

stopServicesOnSignal();
await Promise.all([needsPreview && ensurePreview(), ensureBackend()]);
const { exitCode = 1 } = await execa(command, commandArguments, { stdio: "inherit", preferLocal: true, reject: false });
await stopServicesAndExit(exitCode);
