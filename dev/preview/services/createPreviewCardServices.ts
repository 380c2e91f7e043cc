import { RequestError } from "@turncard/lib/errors/RequestError";
import { delay, noop } from "es-toolkit";
import { createMediaStore, type PutFileRequest, type PutFileResponse } from "@/api/createMediaStore";
import type { FirebaseClient } from "@/api/firebaseClient";
import type { CardServices, ImagePicker } from "@/services/cardServices";
import { pickImage } from "@/services/native/pickImage";
import { showToast } from "@/ui/Toast";
import { PHONE_FAULT_KEY, type PhoneFault } from "../../backend/phoneFaults";
import { openBrowserDirectory, putBrowserFile } from "./browserFiles";

const FAULT_POLL_INTERVAL_MS = 100;
const PENDING_IMAGE_FILE_NAME = "pending.jpg";

const pickerDirectory = openBrowserDirectory("picker");

function hasFault(fault: PhoneFault): boolean {
  return localStorage.getItem(PHONE_FAULT_KEY) === fault;
}

async function putFile(request: PutFileRequest): Promise<PutFileResponse> {
  if (hasFault("failingUpload")) return { status: 503, body: "Service Unavailable" };
  while (hasFault("slowUpload")) {
    request.onProgress?.(0.4);
    await delay(FAULT_POLL_INTERVAL_MS);
  }
  return putBrowserFile(request);
}

/** Never settles, like a request to the picker from an activity that Android has destroyed. */
async function restartWithPendingImage(uri: string): Promise<never> {
  await pickerDirectory.copyFile(uri, PENDING_IMAGE_FILE_NAME);
  location.reload();
  return new Promise(noop);
}

/** The browser's file chooser stands in for both the camera and the gallery. */
const imagePicker: ImagePicker = {
  async pickImage(source, kind) {
    if (source === "camera" && hasFault("cameraDenied")) {
      throw new RequestError("cameraDenied", "the cameraDenied fault is set");
    }
    const uri = await pickImage(source, kind);
    return uri !== null && hasFault("activityDestroyed") ? restartWithPendingImage(uri) : uri;
  },
  async recoverImage() {
    const uri = await pickerDirectory.findFileUri(PENDING_IMAGE_FILE_NAME);
    await pickerDirectory.deleteFile(PENDING_IMAGE_FILE_NAME);
    return uri ?? null;
  },
  openSettings: async () => showToast("Opened Settings"),
};

export function createPreviewCardServices(firebase: FirebaseClient, functionsUrl: string): CardServices {
  return {
    mediaStore: createMediaStore({ firebase, functionsUrl, cacheDirectory: openBrowserDirectory("media"), putFile }),
    imagePicker,
    scanDirectory: openBrowserDirectory("scans"),
  };
}
