import { findSharedBoard } from "@turncard/functions/board/findSharedBoard";
import type { Outing } from "@turncard/lib/schema/outing";
import { range } from "es-toolkit";
import { beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { createAccount } from "../../dev/fixtures/accounts";
import { createTestOuting } from "../../dev/fixtures/outings";
import { startWebServer } from "../../dev/fixtures/webServer";

const findBoardSpy = vi.fn(findSharedBoard);
let outing: Outing;
let webUrl: string;

beforeAll(async () => {
  outing = await createTestOuting({ captain: await createAccount("Maya Ortiz") });
});

beforeEach(async () => {
  findBoardSpy.mockClear();
  const server = await startWebServer(findBoardSpy);
  webUrl = server.webUrl;
  return server.stopServer;
});

function fetchBoard(headers?: HeadersInit): Promise<Response> {
  return fetch(`${webUrl}/data/${outing.shareToken}`, { headers });
}

async function fetchText(path: string): Promise<string> {
  return (await fetch(`${webUrl}/${path}`)).text();
}

describe("the board", () => {
  test("is served without a sign-in", async () => {
    expect(await (await fetchBoard()).json()).toMatchObject({
      name: "Saturday Skins",
      players: [{ name: "Maya Ortiz" }],
    });
  });

  test.each([
    ["gzip", "gzip"],
    ["identity", null],
  ])("has, for Accept-Encoding %s, the Content-Encoding %s", async (acceptedEncoding, expectedEncoding) => {
    const response = await fetchBoard({ "Accept-Encoding": acceptedEncoding });

    expect(response.headers.get("Content-Encoding")).toBe(expectedEncoding);
  });

  test("is not sent again for a current ETag", async () => {
    const etag = (await fetchBoard()).headers.get("ETag") ?? "";

    expect((await fetchBoard({ "If-None-Match": etag })).status).toBe(304);
  });

  test("is read once for 200 spectators in the same second", async () => {
    vi.setSystemTime(Date.now());
    onTestFinished(() => void vi.useRealTimers());

    await Promise.all(range(200).map(() => fetchText(`data/${outing.shareToken}`)));

    expect(findBoardSpy).toHaveBeenCalledOnce();
  });

  test("is unavailable, not missing, when the database fails", async () => {
    findBoardSpy.mockRejectedValueOnce(new Error("simulated Firestore failure"));

    expect((await fetchBoard()).status).toBe(503);
  });

  test.each(["code", "id"] as const)("is not found by the outing's %s", async (field) => {
    expect((await fetch(`${webUrl}/data/${outing[field]}`)).status).toBe(404);
  });
});

test.each(["", `board/${"0".repeat(24)}`, "tv/a%2Fb", "sponsors/%E0", "join/ABC", "assets/missing.js"])(
  "answers /%s with the unknown-link page",
  async (path) => {
    const response = await fetch(`${webUrl}/${path}`);

    expect(response.status).toBe(404);
    expect(await response.text()).toContain("<title>Link not found</title>");
  },
);

test("serves the same join page for a real code and an unused one", async () => {
  const realCodePage = await fetchText(`join/${outing.code}`);

  expect(realCodePage.replaceAll(outing.code, "ZZZZZZ")).toBe(await fetchText("join/ZZZZZZ"));
});
