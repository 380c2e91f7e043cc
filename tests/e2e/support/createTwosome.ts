import type { Outing } from "@turncard/lib/schema/outing";
import type { User } from "@turncard/lib/schema/user";
import { createAccount } from "../../../dev/fixtures/accounts";
import { createTestOuting, joinGuestSpot } from "../../../dev/fixtures/outings";

/** Maya, the captain, gets no strokes. Sam has joined her foursome and gets 18. Nobody has scored. */
export async function createTwosome(): Promise<{ outing: Outing; maya: User; sam: User }> {
  const maya = await createAccount("Maya Ortiz");
  const sam = await createAccount("Sam Whitlock");
  const outing = await createTestOuting({
    captain: maya,
    players: ["Maya Ortiz", { name: "Sam Whitlock", handicapIndex: 18 }],
  });
  await joinGuestSpot(outing, sam);
  return { outing, maya, sam };
}
