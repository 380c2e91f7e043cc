import { toErrorCode } from "@turncard/lib/errors/errorMessages";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { getMediaPath, type MediaKey } from "@turncard/lib/schema/media";
import type { FileDirectory, MediaStore, ProgressListener } from "@/services/cardServices";
import type { FirebaseClient } from "./firebaseClient";

const CONTENT_TYPE_BY_KIND = { card: "image/jpeg", logo: "image/png" };
const NO_CONTENT_STATUS = 204;

export interface PutFileRequest {
  url: string;
  fileUri: string;
  headers: Record<string, string>;
  onProgress?: ProgressListener;
}

export interface PutFileResponse {
  status: number;
  body: string;
}

interface MediaStoreOptions {
  firebase: FirebaseClient;
  functionsUrl: string;
  cacheDirectory: FileDirectory;
  /** Sends a file as the body of a PUT request. Rejects only when no response arrives. */
  putFile(request: PutFileRequest): Promise<PutFileResponse>;
}

function throwUnreachable(cause: unknown): never {
  throw new RequestError("unreachable", "media request got no response", { cause });
}

/** Returns the client of the `media` function. */
export function createMediaStore({ firebase, functionsUrl, cacheDirectory, putFile }: MediaStoreOptions): MediaStore {
  const baseUrl = `${functionsUrl}/media/`;
  const getUrl = (key: MediaKey): string => baseUrl + getMediaPath(key);

  async function getAuthorizationHeader(): Promise<Record<string, string>> {
    await firebase.auth.authStateReady();
    const { currentUser } = firebase.auth;
    if (!currentUser) throw new RequestError("signedOut", "media request needs a signed-in user");
    return { Authorization: `Bearer ${await currentUser.getIdToken().catch(throwUnreachable)}` };
  }

  return {
    getUrl,

    async upload(file, onProgress) {
      const url = getUrl(file);
      const headers = { ...(await getAuthorizationHeader()), "Content-Type": CONTENT_TYPE_BY_KIND[file.kind] };
      const { status, body } = await putFile({ url, fileUri: file.uri, headers, onProgress }).catch(throwUnreachable);
      if (status === NO_CONTENT_STATUS) return url;
      const code = toErrorCode(body);
      throw new RequestError(code === "unexpected" ? "uploadFailed" : code, `PUT ${url} returned status ${status}`);
    },

    async get(url) {
      // The request carries the user's ID token, which no other host may receive.
      if (!url.startsWith(baseUrl)) throw new RequestError("notFound", `url ${url} is not under ${baseUrl}`);
      const fileName = `${url.slice(baseUrl.length).replaceAll("/", "_")}.jpg`;
      const cachedUri = await cacheDirectory.findFileUri(fileName);
      if (cachedUri) return cachedUri;

      const response = await fetch(url, { headers: await getAuthorizationHeader() }).catch(throwUnreachable);
      if (!response.ok) {
        throw new RequestError(toErrorCode(await response.text()), `GET ${url} returned status ${response.status}`);
      }
      return cacheDirectory.writeFile(fileName, await response.arrayBuffer().catch(throwUnreachable));
    },
  };
}
