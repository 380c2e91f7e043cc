import type { PutFileRequest, PutFileResponse } from "@/api/createMediaStore";
import type { FileDirectory } from "@/services/cardServices";

/** Stands in for a directory on the phone with the Cache API, which survives a reload. */
export function openBrowserDirectory(cacheName: string): FileDirectory {
  async function writeBlob(fileName: string, blob: Blob): Promise<string> {
    await (await caches.open(cacheName)).put(`/${fileName}`, new Response(blob));
    return URL.createObjectURL(blob);
  }

  return {
    async findFileUri(fileName) {
      const response = await caches.match(`/${fileName}`, { cacheName });
      return response && URL.createObjectURL(await response.blob());
    },
    async copyFile(sourceUri, fileName) {
      await writeBlob(fileName, await readBlob(sourceUri));
    },
    writeFile: (fileName, contents) => writeBlob(fileName, new Blob([contents])),
    async deleteFile(fileName) {
      await (await caches.open(cacheName)).delete(`/${fileName}`);
    },
  };
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Uses `XMLHttpRequest` because `fetch` reports no upload progress. */
export async function putBrowserFile({ url, fileUri, headers, onProgress }: PutFileRequest): Promise<PutFileResponse> {
  const blob = await readBlob(fileUri);
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open("PUT", url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error(`PUT ${url} got no response`));
    request.send(blob);
  });
}
