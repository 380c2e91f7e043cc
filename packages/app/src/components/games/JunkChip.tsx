import { canEarnJunk, JUNK_EVENT_LABELS } from "@turncard/lib/games/junk";
import type { JunkType } from "@turncard/lib/schema/gameConfig";
import type { ScoreValue } from "@turncard/lib/schema/score";
import type { Hole } from "@turncard/lib/scoring/holes";
import type { RoundPlayer } from "@turncard/lib/scoring/round";
import type { ReactNode } from "react";
import { useSaveGameRecords } from "@/hooks/useSaveGameRecords";
import type { MoneyState } from "@/stores/moneyState";
import { Chip } from "@/ui/Chip";

interface JunkChipProps {
  outingId: string;
  money: MoneyState;
  label: string;
  type: JunkType;
  player: RoundPlayer;
  hole: Hole;
  score: ScoreValue;
}

/** Records or retracts one junk event at once. One that `score` no longer supports stays, marked as not counting. */
export function JunkChip({ outingId, money, label, type, player, hole, score }: JunkChipProps): ReactNode {
  const { saveJunkEvent } = useSaveGameRecords(outingId, money);
  const { entryId, foursome } = player;
  const isSelected = money.junkEvents.some(
    (event) => event.type === type && event.hole === hole.number && event.entryId === entryId && !event.isRetracted,
  );
  const isEarnable = canEarnJunk(type, hole, score);
  const note = isSelected && !isEarnable ? ` · needs ${type === "snake" ? "a score" : "par"}` : "";
  return (
    <Chip
      label={`${label}${note}`}
      accessibilityLabel={`${JUNK_EVENT_LABELS[type]} for ${player.name}${note}`}
      icon={note ? "alert-circle-outline" : undefined}
      isSelected={isSelected}
      isDisabled={!isSelected && !isEarnable}
      onPress={() => saveJunkEvent({ type, hole: hole.number, foursome, entryId, isRetracted: isSelected }, player)}
    />
  );
}
