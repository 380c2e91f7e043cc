import { createHash } from "node:crypto";
import { gzipSync } from "node:zlib";
import type { Response } from "express";

/** A response body, compressed and hashed once for any number of requests. */
export interface Content {
  /** A file extension. */
  type: string;
  body: Buffer;
  gzippedBody: Buffer;
  etag: string;
}

export function createContent(type: string, data: string | Buffer): Content {
  const body = Buffer.from(data);
  const etag = `W/"${createHash("sha256").update(body).digest("base64url")}"`;
  return { type, body, gzippedBody: gzipSync(body), etag };
}

export function sendContent(response: Response, content: Content, cacheControl = "no-cache"): void {
  const request = response.req;
  response.type(content.type).set({ ETag: content.etag, "Cache-Control": cacheControl }).vary("Accept-Encoding");
  // Express's own check skips a request with `Cache-Control: no-cache`, which `fetch` sends with `If-None-Match`.
  if (response.statusCode === 200 && request.get("If-None-Match") === content.etag) response.status(304).end();
  else if (request.acceptsEncodings("gzip")) response.set("Content-Encoding", "gzip").send(content.gzippedBody);
  else response.send(content.body);
}
