import { getJunkEventsSource, getWolfPicksSource } from "@/api/gameSources";
import type { LiveSource } from "@/api/liveSource";
import { junkEventWrite, wolfPickWrite } from "@/api/writes/gameWrites";
import { getMoneyState, type MoneyState } from "@/stores/moneyState";
import type { OutingState } from "@/stores/outingState";
import { combineLiveData, type LiveData, mapLiveData, useLiveData } from "./useLiveData";
import { useShownWrites } from "./useShownWrites";

const NO_DOCUMENTS: never[] = [];

/** The value is empty without a `source`, and offline before the first load, so that scorers can still record junk. */
function useDocuments<Document>(source: LiveSource<Document[]> | null): LiveData<Document[]> {
  const data = useLiveData(source);
  return source === null || data.isOffline ? { ...data, value: data.value ?? NO_DOCUMENTS } : data;
}

/** Subscribes to an outing's junk events and wolf picks, each only when the outing plays for them. */
export function useMoneyState(state: OutingState): LiveData<MoneyState> {
  const { id: outingId, game, junk } = state.outing;
  const writes = useShownWrites([junkEventWrite.name, wolfPickWrite.name]);
  const junkDocuments = useDocuments(junk.length > 0 ? getJunkEventsSource(outingId) : null);
  const wolfDocuments = useDocuments(game?.type === "wolf" ? getWolfPicksSource(outingId) : null);

  const documents = combineLiveData({ junkDocuments, wolfDocuments });
  return mapLiveData(documents, (values) => getMoneyState({ ...values, state, writes }));
}
