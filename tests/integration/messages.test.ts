import { randomUUID } from "node:crypto";
import { findSharedBoard } from "@turncard/functions/board/findSharedBoard";
import { openCollection, readDocuments } from "@turncard/functions/database/documents";
import { deleteUserMessages } from "@turncard/functions/messages/deleteUserMessages";
import { getOutingReference, readOuting } from "@turncard/functions/outings/outingDocuments";
import {
  announceBeerCartCallable,
  deleteMessageCallable,
  dismissReportCallable,
  reportMessageCallable,
  setNoticeCallable,
} from "@turncard/lib/callables/messages";
import type { RequestError } from "@turncard/lib/errors/RequestError";
import { getAlertPreferenceCollection } from "@turncard/lib/schema/alerts";
import type { EventScope } from "@turncard/lib/schema/eventScope";
import { getMessageReportCollection } from "@turncard/lib/schema/message";
import type { Outing } from "@turncard/lib/schema/outing";
import type { User } from "@turncard/lib/schema/user";
import { countBy, range } from "es-toolkit";
import { describe, expect, test } from "vitest";
import { createAccount } from "../../dev/fixtures/accounts";
import { finishTestOuting } from "../../dev/fixtures/finishOuting";
import { createSharedOuting, readMessages, type SharedOuting, writeMessage } from "../../dev/fixtures/messages";
import { readPushes } from "../../dev/fixtures/pushes";
import { callAs } from "../../dev/fixtures/server";

const FAILING_PUSH_SENDER = { send: () => Promise.reject(new Error("relay is unavailable")) };

/** Sam has written the thread's one message, which `request` names. */
async function createThread(): Promise<SharedOuting & { request: { scope: EventScope; messageId: string } }> {
  const sharedOuting = await createSharedOuting();
  const { scope, sam } = sharedOuting;
  const message = await writeMessage(scope, sam, "Lunch at 1:30");
  return { ...sharedOuting, request: { scope, messageId: message.id } };
}

async function readReportedTexts(scope: EventScope): Promise<string[]> {
  return (await readDocuments(openCollection(getMessageReportCollection(scope)))).map(({ text }) => text);
}

function announceBeerCart(user: User, outing: Outing, messageId: string = randomUUID()): Promise<null> {
  return callAs(user, announceBeerCartCallable, { outingId: outing.id, messageId });
}

test.each([
  setNoticeCallable,
  deleteMessageCallable,
  reportMessageCallable,
  dismissReportCallable,
  announceBeerCartCallable,
])("$name refuses a user outside the group", async (callable) => {
  const { outing, request } = await createThread();

  const result = callAs(await createAccount("Lena Park"), callable, { ...request, outingId: outing.id });

  await expect(result).rejects.toMatchObject({ code: "notMember" });
});

test.each([setNoticeCallable, dismissReportCallable])("$name refuses a player", async (callable) => {
  const { sam, request } = await createThread();

  await expect(callAs(sam, callable, request)).rejects.toMatchObject({ code: "notCaptain" });
});

test.each([setNoticeCallable, reportMessageCallable])("$name refuses an unknown message", async (callable) => {
  const { maya, scope } = await createSharedOuting();

  await expect(callAs(maya, callable, { scope, messageId: "unknown" })).rejects.toMatchObject({ code: "notFound" });
});

describe("setNotice", () => {
  test("publishes the notice on the shared board", async () => {
    const { outing, maya, request } = await createThread();

    await callAs(maya, setNoticeCallable, request);

    expect((await findSharedBoard(outing.shareToken))?.outing.notice?.text).toBe("Lunch at 1:30");
  });

  test("leaves one notice after simultaneous pins", async () => {
    const { maya, scope, request } = await createThread();
    const { id: messageId } = await writeMessage(scope, maya, "Lunch at 2");

    await Promise.all([
      callAs(maya, setNoticeCallable, request),
      callAs(maya, setNoticeCallable, { scope, messageId }),
    ]);

    expect(countBy(await readMessages(scope), ({ kind }) => kind)).toEqual({ chat: 1, notice: 1 });
  });

  test("clears the notice", async () => {
    const { outing, maya, scope, request } = await createThread();
    await callAs(maya, setNoticeCallable, request);

    await callAs(maya, setNoticeCallable, { scope, messageId: null });

    expect((await readOuting(outing.id)).notice).toBeNull();
  });

  test("refuses a beer-cart call", async () => {
    const { outing, maya, scope } = await createSharedOuting();
    await announceBeerCart(maya, outing, "cart");

    await expect(callAs(maya, setNoticeCallable, { scope, messageId: "cart" })).rejects.toMatchObject({
      code: "invalidRequest",
    });
  });
});

describe("deleteMessage", () => {
  test("deletes the author's message, also when the request is repeated", async () => {
    const { sam, scope, request } = await createThread();

    await Promise.all([callAs(sam, deleteMessageCallable, request), callAs(sam, deleteMessageCallable, request)]);

    expect(await readMessages(scope)).toEqual([]);
  });

  test("refuses a player who is not the author", async () => {
    const { maya, sam, scope } = await createSharedOuting();
    const { id: messageId } = await writeMessage(scope, maya, "Play well");

    await expect(callAs(sam, deleteMessageCallable, { scope, messageId })).rejects.toMatchObject({
      code: "notMessageAuthor",
    });
  });

  test("removes a deleted notice from the shared board", async () => {
    const { outing, maya, sam, request } = await createThread();
    await callAs(maya, setNoticeCallable, request);

    await callAs(sam, deleteMessageCallable, request);

    expect((await findSharedBoard(outing.shareToken))?.outing.notice).toBeNull();
  });
});

describe("reports", () => {
  test("keeps one report however many players send it", async () => {
    const { maya, sam, scope, request } = await createThread();

    await Promise.all([maya, sam].map((user) => callAs(user, reportMessageCallable, request)));

    expect(await readReportedTexts(scope)).toEqual(["Lunch at 1:30"]);
  });

  test("alerts the captains once however often a message is reported", async () => {
    const { outing, maya, sam, request } = await createThread();

    await Promise.all(range(2).map(() => callAs(sam, reportMessageCallable, request)));

    expect(await readPushes(maya)).toMatchObject([
      {
        userIds: [maya.id],
        title: "A message was reported",
        body: "Saturday Skins · Review what Sam Whitlock wrote.",
        target: { kind: "thread", eventKind: "outing", eventId: outing.id },
      },
    ]);
  });

  test("keeps the report when its push fails", async () => {
    const { sam, scope, request } = await createThread();

    await callAs(sam, reportMessageCallable, request, { pushSender: FAILING_PUSH_SENDER });

    expect(await readReportedTexts(scope)).toEqual(["Lunch at 1:30"]);
  });

  test.each([deleteMessageCallable, dismissReportCallable])("a captain's $name closes the report", async (callable) => {
    const { maya, sam, scope, request } = await createThread();
    await callAs(sam, reportMessageCallable, request);

    await callAs(maya, callable, request);

    expect(await readReportedTexts(scope)).toEqual([]);
  });
});

describe("announceBeerCart", () => {
  test("pushes the call to the other players", async () => {
    const { outing, maya, sam } = await createSharedOuting();

    await announceBeerCart(sam, outing);

    expect(await readPushes(maya)).toMatchObject([
      { userIds: [maya.id], title: "The beer cart is coming", body: "Saturday Skins · Sam Whitlock spotted it." },
    ]);
  });

  test("accepts one of sixteen simultaneous calls", async () => {
    const { outing, sam } = await createSharedOuting();

    const outcomes = await Promise.all(
      range(16).map(() =>
        announceBeerCart(sam, outing).then(
          () => "accepted",
          (error: RequestError) => error.code,
        ),
      ),
    );

    expect(countBy(outcomes, (outcome) => outcome)).toEqual({ accepted: 1, beerCartTooSoon: 15 });
  });

  test("pushes a repeated request once", async () => {
    const { outing, maya, sam } = await createSharedOuting();

    await announceBeerCart(sam, outing, "cart");
    await announceBeerCart(sam, outing, "cart");

    expect(await readPushes(maya)).toHaveLength(1);
  });

  test("accepts another call after five minutes", async () => {
    const { outing, sam, scope } = await createSharedOuting();
    await announceBeerCart(sam, outing);
    await getOutingReference(outing.id).update({ "lastBeerCart.sentAt": Date.now() - 300_000 });

    await announceBeerCart(sam, outing);

    expect(await readMessages(scope)).toHaveLength(2);
  });

  test("records the call when its push fails", async () => {
    const { outing, sam } = await createSharedOuting();

    await callAs(
      sam,
      announceBeerCartCallable,
      { outingId: outing.id, messageId: "cart" },
      { pushSender: FAILING_PUSH_SENDER },
    );

    expect((await readOuting(outing.id)).lastBeerCart?.id).toBe("cart");
  });

  test("refuses a finished outing", async () => {
    const { outing, sam } = await createSharedOuting();
    await finishTestOuting(outing);

    await expect(announceBeerCart(sam, outing)).rejects.toMatchObject({ code: "outingFinished" });
  });
});

describe("deleteUserMessages", () => {
  test("deletes only that user's messages", async () => {
    const { maya, sam, scope } = await createThread();
    await writeMessage(scope, maya, "Play well");

    await deleteUserMessages(sam.id);

    expect(await readMessages(scope)).toMatchObject([{ text: "Play well" }]);
  });

  test("removes the user's notice and beer-cart call from the board", async () => {
    const { outing, maya, sam, request } = await createThread();
    await announceBeerCart(sam, outing);
    await callAs(maya, setNoticeCallable, request);

    await deleteUserMessages(sam.id);

    expect((await findSharedBoard(outing.shareToken))?.outing).toMatchObject({ notice: null, lastBeerCart: null });
  });

  test("deletes the user's alert preferences", async () => {
    const { outing, sam } = await createSharedOuting();
    const preferences = openCollection(getAlertPreferenceCollection(outing.id));
    await preferences.doc(sam.id).set({ id: sam.id, ownerId: sam.id, isEnabled: false });

    await deleteUserMessages(sam.id);

    expect(await readDocuments(preferences)).toEqual([]);
  });
});
