import { cp } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";
import { execa } from "execa";
import readerManifest from "../../reader/package.json";
import functionsManifest from "../package.json";
import { getWebDirectory } from "../src/web/webServices";

const READER_MODEL_DIRECTORY = path.resolve(import.meta.dirname, "../../reader/model");
const WEB_PACKAGE_DIRECTORY = path.resolve(import.meta.dirname, "../../web");

/** Packages with native code, WebAssembly or runtime hooks. The deployment installs them; the rest is bundled. */
export const EXTERNAL_DEPENDENCIES = {
  "firebase-admin": functionsManifest.dependencies["firebase-admin"],
  "firebase-functions": functionsManifest.dependencies["firebase-functions"],
  sharp: functionsManifest.dependencies.sharp,
  "onnxruntime-web": readerManifest.dependencies["onnxruntime-web"],
};

interface BundleOptions {
  entryPath: string;
  outputDirectory: string;
  /** esbuild's compile-time constants. */
  define?: Record<string, string>;
}

/** Runs Vite in a child process, because its JavaScript API sets `NODE_ENV` in the calling one. */
async function buildWebPages(outputDirectory: string): Promise<void> {
  await execa("vite", ["build", "--outDir", outputDirectory, "--emptyOutDir"], {
    cwd: WEB_PACKAGE_DIRECTORY,
    env: { NODE_ENV: "production" },
    preferLocal: true,
  });
}

/** Writes `index.cjs`, the reader's `model/` and the public pages' `web/` to `outputDirectory`. */
export async function bundleFunctions({ entryPath, outputDirectory, define }: BundleOptions): Promise<void> {
  await cp(READER_MODEL_DIRECTORY, path.join(outputDirectory, "model"), { recursive: true });
  await buildWebPages(getWebDirectory(outputDirectory));
  await build({
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, "index.cjs"),
    bundle: true,
    platform: "node",
    target: "node20",
    // CommonJS keeps the external imports of a lazily imported module lazy.
    format: "cjs",
    external: Object.keys(EXTERNAL_DEPENDENCIES),
    define,
  });
}
