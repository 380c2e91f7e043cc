import { DEFAULT_SETTINGS, type SettingValues } from "@turncard/lib/schema/userSettings";
import { getSettingsSource } from "@/api/userSources";
import { settingsWrite } from "@/api/writes/settingsWrite";
import { type LiveData, mapLiveData, useLiveData } from "./useLiveData";
import { useQueuedWrites } from "./useQueuedWrites";
import { useSession } from "./useSession";

interface Settings {
  settings: LiveData<Required<SettingValues>>;
  /** Queued, so it works offline and shows at once. */
  updateSettings(values: SettingValues): Promise<void>;
}

export function useSettings(): Settings {
  const { userId, writeQueue } = useSession();
  const storedSettings = useLiveData(getSettingsSource(userId));
  const queuedValues = useQueuedWrites(settingsWrite, userId)
    .filter((write) => write.state !== "rejected")
    .map((write) => write.payload.values);

  return {
    settings: mapLiveData(storedSettings, (stored) => Object.assign({}, DEFAULT_SETTINGS, stored, ...queuedValues)),
    updateSettings: (values) =>
      writeQueue.enqueueWrites([settingsWrite.createWrite({ userId, values }, "Your settings")]),
  };
}
