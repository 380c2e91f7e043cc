// Types only: Node scripts import this module through the write queue.
import type { MediaKey } from "@turncard/lib/schema/media";

/** Receives the fraction of the file that has been sent, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Every method that returns a promise rejects with a `RequestError`. */
export interface MediaStore {
  /** Uploads the local image at `file.uri` and returns its URL. Repeating an upload stores nothing new. */
  upload(file: MediaKey & { uri: string }, onProgress?: ProgressListener): Promise<string>;
  /** Returns the local URI of a members-only image, downloading it once. A logo's URL can be shown directly. */
  get(url: string): Promise<string>;
  getUrl(key: MediaKey): string;
}

/** A flat directory on this phone. */
export interface FileDirectory {
  findFileUri(fileName: string): Promise<string | undefined>;
  copyFile(sourceUri: string, fileName: string): Promise<void>;
  /** Returns the file's URI. */
  writeFile(fileName: string, contents: ArrayBuffer): Promise<string>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
}

export type ImageSource = "camera" | "gallery";

export interface ImagePicker {
  /**
   * Returns the URI of a temporary copy, resized for `kind`, or null when the user cancels.
   * Rejects with "cameraDenied", "photoTooLarge" or "photoCorrupt".
   */
  pickImage(source: ImageSource, kind: MediaKey["kind"]): Promise<string | null>;
  /** Returns, once, the result of a `pickImage` during which Android destroyed the app's activity, or else null. */
  recoverImage(kind: MediaKey["kind"]): Promise<string | null>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

export interface CardServices {
  mediaStore: MediaStore;
  imagePicker: ImagePicker;
  /** Durable storage for this phone's card photos, until each is confirmed or discarded. */
  scanDirectory: FileDirectory;
}
