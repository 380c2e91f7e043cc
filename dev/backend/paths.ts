import path from "node:path";
import { APP_PORT } from "./environment";

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");

/** Generated configuration and logs of the backend on `APP_PORT`. */
export const STATE_DIRECTORY = path.join(ROOT_DIRECTORY, ".cache", `backend-${APP_PORT}`);
