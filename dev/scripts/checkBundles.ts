// Exports the release bundles and fails when one contains a development, test or browser module.
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { exportBundles } from "../backend/expo";

const PLATFORMS_BY_WORKSPACE = { "packages/app": ["ios", "android"], "packages/watch": ["android"] };
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|tests|packages\/[^/]+\/src\/testing)\/|\/node_modules\/react-native-web\//;

async function readBundleSources(outputDirectory: string, platform: string): Promise<string[]> {
  const bundleDirectory = path.join(outputDirectory, "_expo/static/js", platform);
  const mapNames = (await readdir(bundleDirectory)).filter((name) => name.endsWith(".map"));
  const maps = await Promise.all(mapNames.map((name) => readFile(path.join(bundleDirectory, name), "utf8")));
  return maps.flatMap((json) => JSON.parse(json).sources);
}

for (const [workspace, platforms] of Object.entries(PLATFORMS_BY_WORKSPACE)) {
  // The Hermes compiler has no Linux build for Arm.
  const bytecodeArguments = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
  const outputDirectory = await exportBundles(workspace, [
    "--source-maps",
    ...bytecodeArguments,
    ...platforms.flatMap((platform) => ["--platform", platform]),
  ]);

  for (const platform of platforms) {
    const sources = await readBundleSources(outputDirectory, platform);
    if (!sources.includes(`/${workspace}/index.ts`))
      throw new Error(`the ${platform} source map of ${workspace} lacks its entry point`);
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
    if (forbiddenSources.length > 0)
      throw new Error(`the ${platform} bundle of ${workspace} contains ${forbiddenSources.join(", ")}`);
    console.log(`${workspace} (${platform}): ${sources.length} modules, none from dev/`);
  }
}
