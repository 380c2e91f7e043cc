import { RequestError } from "@turncard/lib/errors/RequestError";
import { union, without } from "es-toolkit";
import { useSettings } from "./useSettings";

interface HiddenPlayers {
  hiddenUserIds: readonly string[];
  setHidden(userId: string, isHidden: boolean): Promise<void>;
}

/** The players whose chat messages the user has hidden, in every thread. */
export function useHiddenPlayers(): HiddenPlayers {
  const { settings, updateSettings } = useSettings();
  const hiddenUserIds = settings.value?.hiddenUserIds ?? [];
  return {
    hiddenUserIds,
    async setHidden(userId, isHidden) {
      if (!settings.value)
        throw new RequestError("unreachable", "hiddenUserIds cannot be replaced before it has loaded");
      await updateSettings({
        hiddenUserIds: isHidden ? union(hiddenUserIds, [userId]) : without(hiddenUserIds, userId),
      });
    },
  };
}
