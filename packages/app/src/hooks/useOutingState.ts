import { useStore } from "zustand";
import { getGroupSource } from "@/api/groupSources";
import { getEntriesSource, getOutingSource, getScoresSource } from "@/api/outingSources";
import { getOutingState, type OutingState } from "@/stores/outingState";
import { combineLiveData, type LiveData, mapLiveData, useLiveData } from "./useLiveData";
import { useSession } from "./useSession";

/** Subscribes to an outing. The value keeps its identity until a document or this phone's queue changes. */
export function useOutingState(outingId: string | null): LiveData<OutingState> {
  const { userId, writeQueue } = useSession();
  const { writes } = useStore(writeQueue.store);
  const outing = useLiveData(outingId ? getOutingSource(outingId) : null);
  const group = useLiveData(outing.value ? getGroupSource(outing.value.groupId) : null);
  const entries = useLiveData(outingId ? getEntriesSource(outingId) : null);
  const scoreDocuments = useLiveData(outingId ? getScoresSource(outingId) : null);

  const documents = combineLiveData({ outing, group, entries, scoreDocuments });
  return mapLiveData(documents, (values) => getOutingState({ ...values, userId, writes }));
}
