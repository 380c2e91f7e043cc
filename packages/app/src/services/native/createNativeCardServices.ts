import { Directory, File, Paths } from "expo-file-system";
import { openSettings } from "expo-linking";
import { createMediaStore, type PutFileRequest, type PutFileResponse } from "@/api/createMediaStore";
import type { FirebaseClient } from "@/api/firebaseClient";
import type { CardServices, FileDirectory } from "@/services/cardServices";
import { pickImage, recoverImage } from "./pickImage";

/** Files are addressed by name because iOS moves the app's container, and so every URI, at each app update. */
function openDirectory(directory: Directory): FileDirectory {
  function prepareFile(fileName: string): File {
    directory.create({ idempotent: true });
    return new File(directory, fileName);
  }

  return {
    async findFileUri(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.uri : undefined;
    },
    async copyFile(sourceUri, fileName) {
      await new File(sourceUri).copy(prepareFile(fileName));
    },
    async writeFile(fileName, contents) {
      const file = prepareFile(fileName);
      file.write(new Uint8Array(contents));
      return file.uri;
    },
    async deleteFile(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
  };
}

function putFile({ url, fileUri, headers, onProgress }: PutFileRequest): Promise<PutFileResponse> {
  return new File(fileUri).upload(url, {
    httpMethod: "PUT",
    headers,
    // A background session waits for connectivity instead of failing; the write queue does the retrying.
    sessionType: "foreground",
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
  });
}

export function createNativeCardServices(firebase: FirebaseClient, functionsUrl: string): CardServices {
  const cacheDirectory = openDirectory(new Directory(Paths.cache, "media"));
  return {
    mediaStore: createMediaStore({ firebase, functionsUrl, cacheDirectory, putFile }),
    imagePicker: { pickImage, recoverImage, openSettings },
    scanDirectory: openDirectory(new Directory(Paths.document, "scans")),
  };
}
