import type { CardKey } from "@turncard/lib/callables/cards";
import { getCardMediaKey } from "@turncard/lib/schema/media";
import { useEffect, useState } from "react";
import { getScanFileName } from "@/api/writes/cardWrites";
import type { CardServices } from "@/services/cardServices";
import { useConnectivityStore } from "@/stores/connectivityStore";
import type { SourceState } from "@/stores/LiveDataCache";
import { useFailureHandler } from "./useFailureHandler";
import type { LiveData } from "./useLiveData";
import { useServices } from "./useServices";

async function loadPhotoUri(key: CardKey, { scanDirectory, mediaStore }: CardServices): Promise<string> {
  const ownUri = await scanDirectory.findFileUri(getScanFileName(key.cardId));
  return ownUri ?? mediaStore.get(mediaStore.getUrl(getCardMediaKey(key)));
}

/** Loads a card's photo, from this phone when it has a copy. The card must not change while the caller is mounted. */
export function useCardPhotoUri(key: CardKey): LiveData<string> {
  const services = useServices();
  const handleFailure = useFailureHandler();
  const { isOnline } = useConnectivityStore();
  const [{ value, errorCode }, setState] = useState<SourceState<string>>({});

  function loadPhoto(): void {
    if (value) return;
    setState({});
    loadPhotoUri(key, services).then(
      (uri) => setState({ value: uri }),
      (error) => setState({ errorCode: handleFailure(error) }),
    );
  }

  // biome-ignore lint/correctness/useExhaustiveDependencies: it loads on mount and again when connectivity changes.
  useEffect(loadPhoto, [isOnline]);

  return { value, errorCode, isOffline: errorCode === "offline", retry: loadPhoto };
}
