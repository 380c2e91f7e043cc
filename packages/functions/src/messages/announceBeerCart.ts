import { announceBeerCartCallable } from "@turncard/lib/callables/messages";
import { RequestError } from "@turncard/lib/errors/RequestError";
import { BEER_CART_TEXT, getBeerCartWaitMs } from "@turncard/lib/messages/beerCart";
import type { EventScope } from "@turncard/lib/schema/eventScope";
import type { Message } from "@turncard/lib/schema/message";
import { getFullName } from "@turncard/lib/text/names";
import { joinDetails } from "@turncard/lib/text/phrases";
import { readEventAsParticipant } from "../access/readEvent";
import { readUser } from "../access/roles";
import { sendOutingAlert } from "../alerts/sendOutingAlert";
import { implementCallable } from "../callables/implementCallable";
import { getOutingReference, readOuting, requireOpenOuting, runOutingTransaction } from "../outings/outingDocuments";
import { getMessageReference } from "./threadDocuments";

export const announceBeerCart = implementCallable(
  announceBeerCartCallable,
  async ({ outingId, messageId }, { userId, services }) => {
    const scope: EventScope = { kind: "outing", id: outingId };
    await readEventAsParticipant(scope, userId);
    const authorName = getFullName(await readUser(userId));

    const announcedOuting = await runOutingTransaction(outingId, async (transaction) => {
      const outing = await readOuting(outingId, transaction);
      if (outing.lastBeerCart?.id === messageId) return null;
      requireOpenOuting(outing);
      const sentAt = Date.now();
      const waitMs = getBeerCartWaitMs(outing.lastBeerCart, sentAt);
      if (waitMs > 0) throw new RequestError("beerCartTooSoon", `outing ${outingId} accepts a call in ${waitMs} ms`);

      const message: Message = {
        id: messageId,
        ownerId: userId,
        authorName,
        text: BEER_CART_TEXT,
        kind: "beerCart",
        sentAt,
      };
      transaction.create(getMessageReference(scope, messageId), message);
      transaction.update(getOutingReference(outingId), { lastBeerCart: message });
      return outing;
    });

    if (announcedOuting) {
      await sendOutingAlert(services.pushSender, {
        outing: announcedOuting,
        authorId: userId,
        title: BEER_CART_TEXT,
        body: joinDetails(announcedOuting.name, `${authorName} spotted it.`),
      });
    }
    return null;
  },
);
