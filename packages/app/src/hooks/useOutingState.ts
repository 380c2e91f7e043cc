import { getGroupSource } from "@/api/groupSources";
import { getEntriesSource, getOutingSource, getScoresSource } from "@/api/outingSources";
import { scoreWrite } from "@/api/writes/scoreWrite";
import { getOutingState, type OutingState } from "@/stores/outingState";
import { combineLiveData, type LiveData, mapLiveData, useLiveData } from "./useLiveData";
import { useSession } from "./useSession";
import { useShownWrites } from "./useShownWrites";

/** Subscribes to an outing. Every screen gets the same value for the same documents and queue. */
export function useOutingState(outingId: string | null): LiveData<OutingState> {
  const { userId } = useSession();
  const writes = useShownWrites([scoreWrite.name]);
  const outing = useLiveData(outingId ? getOutingSource(outingId) : null);
  const group = useLiveData(outing.value ? getGroupSource(outing.value.groupId) : null);
  const entries = useLiveData(outingId ? getEntriesSource(outingId) : null);
  const scoreDocuments = useLiveData(outingId ? getScoresSource(outingId) : null);

  const documents = combineLiveData({ outing, group, entries, scoreDocuments });
  return mapLiveData(documents, (values) => getOutingState({ ...values, userId, writes }));
}
