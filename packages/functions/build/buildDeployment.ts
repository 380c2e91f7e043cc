// Writes the directory that `firebase deploy` uploads. Parameter files (`.env*`) are outside it, in the `configDir` of
// firebase.json, so a rebuild keeps them.
import { rm, writeFile } from "node:fs/promises";
import path from "node:path";
import functionsManifest from "../package.json";
import { bundleFunctions, EXTERNAL_DEPENDENCIES } from "./bundleFunctions";

const outputDirectory = path.resolve(import.meta.dirname, "../dist");

const deploymentManifest = {
  name: "turncard-functions",
  version: functionsManifest.version,
  private: true,
  main: "index.cjs",
  engines: { node: "22" },
  dependencies: EXTERNAL_DEPENDENCIES,
};

await rm(outputDirectory, { recursive: true, force: true });
await bundleFunctions({ entryPath: path.resolve(import.meta.dirname, "../src/index.ts"), outputDirectory });
await writeFile(path.join(outputDirectory, "package.json"), `${JSON.stringify(deploymentManifest, null, 2)}\n`);
