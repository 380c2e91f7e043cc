import type { StopService } from "./network";

const INTERRUPTED_EXIT_CODE = 130;
const stopFunctions: StopService[] = [];
let shutdown: Promise<unknown> | undefined;

/** Registers a running service for `stopServicesAndExit`. */
export function registerService(stopService: StopService): void {
  stopFunctions.push(stopService);
}

export async function stopServicesAndExit(exitCode: number): Promise<never> {
  shutdown ??= Promise.all(stopFunctions.map((stopService) => stopService()));
  await shutdown;
  process.exit(exitCode);
}

export function stopServicesOnSignal(): void {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
    process.on(signal, () => stopServicesAndExit(INTERRUPTED_EXIT_CODE));
  }
}
