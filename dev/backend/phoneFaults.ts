/** The `localStorage` key through which a test makes one preview page simulate a fault. */
export const PHONE_FAULT_KEY = "turncard-dev:fault";

/** "slowUpload" stops an upload at 40% until the fault is cleared. */
export type PhoneFault = "cameraDenied" | "slowUpload" | "failingUpload";
