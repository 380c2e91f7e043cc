import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { setTimeout as delay } from "node:timers/promises";
import { execa } from "execa";
import { LOOPBACK_HOST, PROJECT_ID, type ServiceName } from "./addresses";
import { APP_PORT, getPort, METADATA_VARIABLES } from "./environment";
import type { StopService } from "./network";
import { ROOT_DIRECTORY, STATE_DIRECTORY } from "./paths";

// The CLI resolves paths from the configuration's directory and refuses paths outside it.
const CONFIG_PATH = path.join(ROOT_DIRECTORY, `.firebase-${APP_PORT}.json`);
const LOG_PATH = path.join(STATE_DIRECTORY, "emulators.log");
const READY_MESSAGE = "All emulators ready";
const POLL_INTERVAL_MS = 200;

async function writeConfiguration(clientHost: string): Promise<void> {
  const getAddress = (service: ServiceName, host = LOOPBACK_HOST) => ({ host, port: getPort(service) });
  const configuration = {
    firestore: { rules: "firestore.rules" },
    functions: { source: "dev/functions", runtime: "nodejs22" },
    emulators: {
      auth: getAddress("auth", clientHost),
      firestore: { ...getAddress("firestore", clientHost), websocketPort: getPort("firestoreWebSocket") },
      functions: getAddress("functions", clientHost),
      hub: getAddress("hub"),
      logging: getAddress("logging"),
      eventarc: getAddress("eventarc"),
      tasks: getAddress("tasks"),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await writeFile(CONFIG_PATH, JSON.stringify(configuration));

  // A recent `motd.fetched` stops the CLI from requesting its message of the day.
  const configStoreDirectory = path.join(STATE_DIRECTORY, "configstore");
  await mkdir(configStoreDirectory, { recursive: true });
  await writeFile(
    path.join(configStoreDirectory, "firebase-tools.json"),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}

/** Starts the Auth, Firestore and Functions emulators. Clients reach them on `clientHost`. */
export async function startEmulators(clientHost: string): Promise<StopService> {
  await writeConfiguration(clientHost);
  await writeFile(LOG_PATH, "");
  const emulators = execa(
    "firebase",
    ["emulators:start", "--only", "auth,firestore,functions", "--project", PROJECT_ID, "--config", CONFIG_PATH],
    {
      cwd: STATE_DIRECTORY,
      env: {
        ...METADATA_VARIABLES,
        XDG_CONFIG_HOME: STATE_DIRECTORY,
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
        FUNCTIONS_DISCOVERY_TIMEOUT: "120",
        NO_UPDATE_NOTIFIER: "1",
      },
      stdin: "ignore",
      stdout: { file: LOG_PATH, append: true },
      stderr: { file: LOG_PATH, append: true },
      // Its own process group: Ctrl-C would otherwise be a second signal, which skips the clean shutdown of Java.
      detached: true,
      reject: false,
      forceKillAfterDelay: 30_000,
    },
  );

  process.once("exit", () => emulators.kill());

  while (!(await readFile(LOG_PATH, "utf8")).includes(READY_MESSAGE)) {
    const result = await Promise.race([emulators, delay(POLL_INTERVAL_MS)]);
    if (result) throw new Error(`firebase exited with code ${result.exitCode}:\n${await readFile(LOG_PATH, "utf8")}`);
  }

  return async () => {
    emulators.kill();
    await emulators;
    await rm(CONFIG_PATH, { force: true });
  };
}
