import { groupHomeOutings } from "@turncard/lib/scoring/homeOutings";
import { toCalendarDate } from "@turncard/lib/text/dates";
import { createWatchSnapshot } from "@turncard/lib/watch/createWatchSnapshot";
import type { PhoneEndpoint } from "@turncard/lib/watch/PhoneEndpoint";
import type { WatchSnapshot } from "@turncard/lib/watch/protocol";
import { useEffect, useState } from "react";
import { getUserOutingsSource } from "@/api/outingSources";
import { scoreWrite } from "@/api/writes/scoreWrite";
import { openPhoneEndpoint } from "@/stores/openPhoneEndpoint";
import { useLiveData } from "./useLiveData";
import { useOutingState } from "./useOutingState";
import { useQueuedWrites } from "./useQueuedWrites";
import { useServices } from "./useServices";
import { useSession } from "./useSession";

/** Follows the user's current outing, or one that finished today. Undefined while it loads, and null when there is none. */
function useWatchSnapshot(): WatchSnapshot | null | undefined {
  const { userId } = useSession();
  const today = toCalendarDate(new Date());
  const outings = useLiveData(getUserOutingsSource(userId)).value;
  const { current, finished } = groupHomeOutings(outings ?? [], today);
  const outingId = (current ?? finished.find(({ date }) => date === today))?.id ?? null;
  const state = useOutingState(outingId).value;
  const scoreWrites = useQueuedWrites(scoreWrite, outingId ?? "");

  if (outings && outingId === null) return null;
  if (!state) return undefined;
  return state.ownEntry ? createWatchSnapshot({ ...state, userId, ownEntryId: state.ownEntry.id, scoreWrites }) : null;
}

/** Keeps a paired watch on the user's current outing and queues the scores that it sends. */
export function useWatchSync(): void {
  const { watchTransport, reportError } = useServices();
  const session = useSession();
  const snapshot = useWatchSnapshot();
  const [endpoint, setEndpoint] = useState<PhoneEndpoint>();

  useEffect(() => {
    if (!watchTransport) return;
    const openedEndpoint = openPhoneEndpoint(session, watchTransport, reportError);
    setEndpoint(openedEndpoint);
    return openedEndpoint.close;
  }, [session, watchTransport, reportError]);

  useEffect(() => {
    if (snapshot !== undefined) endpoint?.setSnapshot(snapshot);
  }, [endpoint, snapshot]);
}
