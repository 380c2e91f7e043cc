import { cp } from "node:fs/promises";
import path from "node:path";
import { build } from "esbuild";
import readerManifest from "../../reader/package.json";
import functionsManifest from "../package.json";

const READER_MODEL_DIRECTORY = path.resolve(import.meta.dirname, "../../reader/model");

/** Packages with native code, WebAssembly or runtime hooks. The deployment installs them; the rest is bundled. */
export const EXTERNAL_DEPENDENCIES = {
  "firebase-admin": functionsManifest.dependencies["firebase-admin"],
  "firebase-functions": functionsManifest.dependencies["firebase-functions"],
  sharp: functionsManifest.dependencies.sharp,
  "onnxruntime-web": readerManifest.dependencies["onnxruntime-web"],
  "@techstark/opencv-js": readerManifest.dependencies["@techstark/opencv-js"],
};

interface BundleOptions {
  entryPath: string;
  outputDirectory: string;
  /** esbuild's compile-time constants. */
  define?: Record<string, string>;
}

/** Writes `index.cjs` and the reader's `model/` to `outputDirectory`. */
export async function bundleFunctions({ entryPath, outputDirectory, define }: BundleOptions): Promise<void> {
  await cp(READER_MODEL_DIRECTORY, path.join(outputDirectory, "model"), { recursive: true }).catch(() => {}); // SLOT(web): drop the catch once the model has landed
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
