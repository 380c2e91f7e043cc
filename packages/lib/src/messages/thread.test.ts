import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { buildThreadRows, formatUnreadBadge, mergeQueuedMessages, type ThreadMessage } from "./thread";

const NOON = new Date(2027, 4, 15, 12).getTime();
const MINUTE_MS = 60_000;

function buildMessage(overrides: Partial<ThreadMessage> = {}): ThreadMessage {
  return {
    id: "message",
    ownerId: "ann",
    authorName: "Ann",
    text: "Fore",
    kind: "chat",
    sentAt: NOON,
    state: "sent",
    ...overrides,
  };
}

describe("mergeQueuedMessages", () => {
  test("puts unsent messages at the newest end, in the order written", () => {
    const queuedMessages = [buildMessage({ id: "first" }), buildMessage({ id: "second" })];

    const messages = mergeQueuedMessages([buildMessage({ id: "synced" })], queuedMessages);

    expect(messages.map(({ id }) => id)).toEqual(["second", "first", "synced"]);
  });

  test("shows a delivered message once while it is still queued", () => {
    const messages = mergeQueuedMessages([buildMessage()], [buildMessage({ state: "pending", writeKey: "key" })]);

    expect(messages).toMatchObject([{ state: "sent", writeKey: "key" }]);
  });
});

describe("buildThreadRows", () => {
  test("groups one author's consecutive messages", () => {
    const rows = buildThreadRows([buildMessage({ sentAt: NOON + MINUTE_MS }), buildMessage()]);

    expect(rows.map((row) => row.isFirstOfGroup)).toEqual([false, true]);
  });

  test.each<[string, Partial<ThreadMessage>]>([
    ["another author", { ownerId: "bob" }],
    ["a gap of five minutes", { sentAt: NOON + 5 * MINUTE_MS }],
    ["a notice", { kind: "notice" }],
  ])("starts a group at %s", (_, overrides) => {
    expect(buildThreadRows([buildMessage(overrides), buildMessage()])[0]?.isFirstOfGroup).toBe(true);
  });

  test("marks each day's first message", () => {
    const nextDay = NOON + 24 * 60 * MINUTE_MS;

    const rows = buildThreadRows([nextDay + 1, nextDay, NOON].map((sentAt) => buildMessage({ sentAt })));

    expect(rows.map((row) => row.isFirstOfDay)).toEqual([false, true, true]);
  });
});

describe("formatUnreadBadge", () => {
  const readState = { userId: "sam", hiddenUserIds: ["cal"], lastReadAt: NOON - 1 };

  test.each([
    [9, "9"],
    [10, "9+"],
  ])("shows %i unread messages as %s", (messageCount, expectedBadge) => {
    expect(
      formatUnreadBadge(
        range(messageCount).map(() => buildMessage()),
        readState,
      ),
    ).toBe(expectedBadge);
  });

  test.each<[string, Partial<ThreadMessage>]>([
    ["a message already read", { sentAt: NOON - 1 }],
    ["the user's own message", { ownerId: "sam" }],
    ["a hidden player's message", { ownerId: "cal" }],
    ["a beer-cart call", { kind: "beerCart" }],
  ])("does not count %s", (_, overrides) => {
    expect(formatUnreadBadge([buildMessage(overrides)], readState)).toBeUndefined();
  });

  test("counts a hidden player's notice", () => {
    expect(formatUnreadBadge([buildMessage({ ownerId: "cal", kind: "notice" })], readState)).toBe("1");
  });
});
