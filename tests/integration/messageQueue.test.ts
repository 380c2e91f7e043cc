import { openCollection } from "@turncard/functions/database/documents";
import type { EventScope } from "@turncard/lib/schema/eventScope";
import { USER_COLLECTION, type User } from "@turncard/lib/schema/user";
import type { QueuedWrite } from "@turncard/lib/sync/writeQueue";
import { expect, test } from "vitest";
import { chatMessageWrite } from "@/api/writes/messageWrites";
import { createAccount } from "../../dev/fixtures/accounts";
import { createSharedOuting, readMessages } from "../../dev/fixtures/messages";
import { connectScorer } from "../../dev/fixtures/scorers";

/** Sends `texts` through the app's queue as `message-0`, `message-1` and so on. Returns the unsent writes. */
async function sendMessages(user: User, scope: EventScope, texts: readonly string[]): Promise<QueuedWrite[]> {
  const { writeQueue, drainQueue, close } = await connectScorer(user);
  await writeQueue.enqueueWrites(
    texts.map((text, index) =>
      chatMessageWrite.createWrite({ scope, messageId: `message-${index}`, text, queuedAt: 0 }, text),
    ),
  );
  return drainQueue().finally(close);
}

test("delivers queued messages in the order written", async () => {
  const { scope, sam } = await createSharedOuting();

  await sendMessages(sam, scope, ["One", "Two", "Three"]);

  expect((await readMessages(scope)).map(({ text }) => text)).toEqual(["One", "Two", "Three"]);
});

test("accepts a message that is sent again after a lost response", async () => {
  const { scope, sam } = await createSharedOuting();
  await sendMessages(sam, scope, ["Fore"]);

  expect(await sendMessages(sam, scope, ["Fore"])).toEqual([]);
});

test("accepts 500 characters outside ASCII", async () => {
  const { scope, sam } = await createSharedOuting();

  expect(await sendMessages(sam, scope, ["é".repeat(500)])).toEqual([]);
});

test("uses the account's name at the time of delivery", async () => {
  const { scope, sam } = await createSharedOuting();
  await openCollection(USER_COLLECTION).doc(sam.id).update({ firstName: "Samuel" });

  await sendMessages(sam, scope, ["Fore"]);

  expect(await readMessages(scope)).toMatchObject([{ authorName: "Samuel Whitlock" }]);
});

test("keeps the message of a user outside the outing as rejected", async () => {
  const { scope } = await createSharedOuting();

  const unsentWrites = await sendMessages(await createAccount("Lena Park"), scope, ["Fore"]);

  expect(unsentWrites).toMatchObject([{ state: "rejected", rejectionCode: "notAllowed" }]);
});
