// Keeps the backend running, so that repeated test runs skip its start-up.
import { getUrl } from "../backend/environment";
import { registerService, stopServicesOnSignal } from "../backend/shutdown";
import { startBackend } from "../backend/startBackend";

stopServicesOnSignal();
registerService(await startBackend());
console.log(`The backend is ready (process ${process.pid}). Mail inbox: ${getUrl("inbox")}. Press Ctrl-C to stop.`);
