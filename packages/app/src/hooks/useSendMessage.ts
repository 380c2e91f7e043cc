import type { EventScope } from "@turncard/lib/schema/eventScope";
import { joinDetails } from "@turncard/lib/text/phrases";
import { randomUUID } from "expo-crypto";
import { chatMessageWrite } from "@/api/writes/messageWrites";
import { useSession } from "./useSession";

/** Returns a function that queues a chat message. It shows at once; the promise resolves when it is stored on this phone. */
export function useSendMessage(scope: EventScope): (text: string) => Promise<void> {
  const { writeQueue, clock } = useSession();
  return (text) => {
    const payload = { scope, messageId: randomUUID(), text, queuedAt: Date.now() + clock.offsetMs };
    return writeQueue.enqueueWrites([chatMessageWrite.createWrite(payload, joinDetails("Message", text))]);
  };
}
