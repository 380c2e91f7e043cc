import which from "which";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

function exitWithMissingPrerequisite(description: string): never {
  console.error(`Missing prerequisite: ${description}.`);
  process.exit(1);
}

function findCommand(command: string): string | null {
  return which.sync(command, { nothrow: true });
}

export function requireEmulatorPrerequisites(): void {
  if (!findCommand("firebase")) exitWithMissingPrerequisite("the Firebase CLI (`firebase` is not on PATH)");
  if (!findCommand("java")) exitWithMissingPrerequisite("Java, for the Firestore emulator (`java` is not on PATH)");
}

export function findChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(findCommand).find((commandPath) => commandPath !== null) ??
    exitWithMissingPrerequisite("Chromium (`chromium` is not on PATH and CHROMIUM_PATH is not set)")
  );
}
