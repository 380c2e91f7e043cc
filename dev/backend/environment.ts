import { getFunctionsUrl, getServicePort, LOOPBACK_HOST, PROJECT_ID, type ServiceName } from "./addresses";

export const APP_PORT = Number(process.env.TURNCARD_PORT ?? 8100);
export const FUNCTIONS_URL = getFunctionsUrl(LOOPBACK_HOST, APP_PORT);

export function getPort(service: ServiceName): number {
  return getServicePort(service, APP_PORT);
}

export function getUrl(service: ServiceName): string {
  return `http://${LOOPBACK_HOST}:${getPort(service)}`;
}

/** Stops Google's client libraries from probing the cloud metadata server. */
export const METADATA_VARIABLES = {
  METADATA_SERVER_DETECTION: "none",
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:${getPort("metadata")}`,
};

/** Points the Admin SDK at the emulators. */
export const ADMIN_VARIABLES = {
  ...METADATA_VARIABLES,
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${getPort("firestore")}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${getPort("auth")}`,
};
