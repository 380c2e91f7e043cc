import { JUNK_EVENT_LABELS } from "@turncard/lib/games/junk";
import { getJunkEventKey, type JunkEvent } from "@turncard/lib/schema/junkEvent";
import { getWolfPickKey, type WolfPick } from "@turncard/lib/schema/wolfPick";
import type { RoundPlayer } from "@turncard/lib/scoring/round";
import type { RecordChange } from "@turncard/lib/sync/versionedRecords";
import type { Version } from "@turncard/lib/sync/versioning";
import type { NewWrite } from "@turncard/lib/sync/writeQueue";
import { joinDetails } from "@turncard/lib/text/phrases";
import { junkEventWrite, wolfPickWrite } from "@/api/writes/gameWrites";
import type { MoneyState } from "@/stores/moneyState";
import { playSelectionHaptic } from "@/ui/haptics";
import { showToast } from "@/ui/Toast";
import { useAction } from "./useAction";
import { useSession } from "./useSession";

interface GameRecordActions {
  saveJunkEvent(event: JunkEvent, player: RoundPlayer): Promise<void>;
  saveWolfPick(wolfPick: WolfPick, wolf: RoundPlayer): Promise<void>;
}

/** Returns functions that queue a junk event or a wolf pick. It shows at once; a failure shows a toast. */
export function useSaveGameRecords(outingId: string, { synced }: MoneyState): GameRecordActions {
  const { writeQueue } = useSession();
  const enqueueWrite = useAction((write: NewWrite) => {
    playSelectionHaptic();
    return writeQueue.enqueueWrites([write]);
  }, showToast);

  function createChange<Value>(value: Value, { entryId }: RoundPlayer, base: Version | undefined): RecordChange<Value> {
    return { outingId, entryId, value, savedAt: Date.now(), baseUpdatedAt: base?.updatedAt ?? 0 };
  }

  return {
    saveJunkEvent(event, player) {
      const change = createChange(event, player, synced.junkEventByKey.get(getJunkEventKey(event)));
      const summary = `${JUNK_EVENT_LABELS[event.type]}${event.isRetracted ? " removed" : ""}`;
      return enqueueWrite.run(
        junkEventWrite.createWrite(change, joinDetails(player.name, `Hole ${event.hole}`, summary)),
      );
    },
    saveWolfPick(wolfPick, wolf) {
      const change = createChange(wolfPick, wolf, synced.wolfPickByKey.get(getWolfPickKey(wolfPick)));
      const summary = wolfPick.pick ? "Wolf pick" : "Wolf pick removed";
      return enqueueWrite.run(
        wolfPickWrite.createWrite(change, joinDetails(wolf.name, `Hole ${wolfPick.hole}`, summary)),
      );
    },
  };
}
