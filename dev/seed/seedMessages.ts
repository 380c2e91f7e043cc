import { setNoticeCallable } from "@turncard/lib/callables/messages";
import type { EventScope } from "@turncard/lib/schema/eventScope";
import { writeMessage } from "../fixtures/messages";
import { callAs } from "../fixtures/server";
import type { SaturdaySkins } from "./seedSaturdaySkins";

function getTimeMinutesAgo(minutes: number): number {
  return Date.now() - minutes * 60_000;
}

/** Adds a short thread with a pinned notice. */
export async function seedMessages({ outing, maya, sam }: SaturdaySkins): Promise<void> {
  const scope: EventScope = { kind: "outing", id: outing.id };
  await writeMessage(scope, maya, "Greens are quick today. Play well, everyone.", getTimeMinutesAgo(190));
  await writeMessage(scope, sam, "Anyone pick up a sand wedge on 7?", getTimeMinutesAgo(84));
  await writeMessage(scope, maya, "It's in my bag.", getTimeMinutesAgo(82));
  await writeMessage(scope, maya, "Finder's fee is one skin.", getTimeMinutesAgo(81));
  const notice = await writeMessage(scope, maya, "Cart path only on 15. Lunch is at 1:30.", getTimeMinutesAgo(12));
  await callAs(maya, setNoticeCallable, { scope, messageId: notice.id });
}
