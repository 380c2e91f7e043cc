import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { type Content, createContent } from "./content";

export interface WebBuild {
  template: string;
  icon: Content;
  /** Scripts, styles and fonts, whose file names carry a content hash. */
  assetByFileName: ReadonlyMap<string, Content>;
}

function readContent(directory: string, fileName: string): Content {
  return createContent(path.extname(fileName), readFileSync(path.join(directory, fileName)));
}

/** Loads the whole build (under 1 MB) into memory, so that no request path reaches the file system. */
export function readWebBuild(webDirectory: string): WebBuild {
  const assetDirectory = path.join(webDirectory, "assets");
  return {
    template: readFileSync(path.join(webDirectory, "index.html"), "utf8"),
    icon: readContent(webDirectory, "icon.png"),
    assetByFileName: new Map(
      readdirSync(assetDirectory).map((fileName) => [fileName, readContent(assetDirectory, fileName)]),
    ),
  };
}
