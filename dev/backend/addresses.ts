export const PROJECT_ID = "demo-turncard";
export const LOOPBACK_HOST = "127.0.0.1";

const PORT_OFFSETS = {
  app: 0,
  auth: 1,
  firestore: 2,
  functions: 3,
  inbox: 4,
  smtp: 5,
  firestoreWebSocket: 6,
  hub: 7,
  logging: 8,
  eventarc: 9,
  tasks: 10,
  /** Nothing listens here. Google's client libraries are pointed at it in place of the cloud metadata server. */
  metadata: 11,
};

export type ServiceName = keyof typeof PORT_OFFSETS;

/** Every development port is a fixed offset from the app's, so a client derives them from its own address. */
export function getServicePort(service: ServiceName, appPort: number): number {
  return appPort + PORT_OFFSETS[service];
}

export function getFunctionsUrl(host: string, appPort: number): string {
  return `http://${host}:${getServicePort("functions", appPort)}/${PROJECT_ID}/us-central1`;
}
