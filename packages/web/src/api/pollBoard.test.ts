import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { pollBoard } from "./pollBoard";

const fetchMock = vi.fn<typeof fetch>();
const onBoard = vi.fn();
const onConnection = vi.fn();

beforeEach(() => {
  vi.useFakeTimers();
  vi.resetAllMocks();
  vi.stubGlobal("fetch", fetchMock);
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

function buildBoardResponse(): Response {
  return Response.json({ name: "Skins" }, { headers: { ETag: '"first"' } });
}

/** Runs one poll for each of `outcomes`. */
async function runPolls(...outcomes: (Response | Error)[]): Promise<void> {
  for (const outcome of outcomes) {
    if (outcome instanceof Error) fetchMock.mockRejectedValueOnce(outcome);
    else fetchMock.mockResolvedValueOnce(outcome);
  }
  const stopPolling = pollBoard("data/token", { onBoard, onConnection });
  await vi.advanceTimersByTimeAsync((outcomes.length - 1) * 2000);
  stopPolling();
}

test("sends the last ETag with the next request", async () => {
  await runPolls(buildBoardResponse(), new Response(null, { status: 304 }));

  expect(fetchMock.mock.lastCall?.[1]?.headers).toEqual({ "If-None-Match": '"first"' });
});

test("reports an unchanged board once", async () => {
  await runPolls(buildBoardResponse(), new Response(null, { status: 304 }));

  expect(onBoard.mock.calls).toEqual([[{ name: "Skins" }]]);
});

test("keeps polling through network and server failures", async () => {
  await runPolls(new TypeError("Failed to fetch"), Response.json(null, { status: 503 }), buildBoardResponse());

  expect(onConnection.mock.calls).toEqual([[false], [false], [true]]);
});

test("reports a deleted outing as null", async () => {
  await runPolls(Response.json(null, { status: 404 }));

  expect(onBoard.mock.calls).toEqual([[null]]);
});

test.each([200, 404])("treats a captive portal's page with status %i as a lost connection", async (status) => {
  await runPolls(new Response("<h1>Guest Wi-Fi</h1>", { status }));

  expect(onBoard).not.toHaveBeenCalled();
  expect(onConnection.mock.calls).toEqual([[false]]);
});

test("sends no further request when stopped during one", async () => {
  fetchMock.mockResolvedValue(buildBoardResponse());

  const stopPolling = pollBoard("data/token", { onBoard, onConnection });
  stopPolling();
  await vi.advanceTimersByTimeAsync(60_000);

  expect(fetchMock).toHaveBeenCalledOnce();
});
