/** The `localStorage` key through which a test makes one preview page simulate a fault. */
export const PHONE_FAULT_KEY = "turncard-dev:fault";

/**
 * "slowUpload" stops an upload at 40% until the fault is cleared. "activityDestroyed" restarts the app before it
 * receives a chosen photo.
 */
export type PhoneFault = "cameraDenied" | "activityDestroyed" | "slowUpload" | "failingUpload";
