import { type ScoreValue, scoreValueSchema } from "@turncard/lib/schema/score";
import type { Hole } from "@turncard/lib/scoring/holes";
import type { RoundPlayer } from "@turncard/lib/scoring/round";
import { omit } from "es-toolkit";
import { z } from "zod";
import { useStore } from "zustand";
import { defineUserStore } from "@/stores/defineUserStore";
import { useSession } from "./useSession";

/** Enough for the current foursome and a captain's last few, while keeping the stored list bounded. */
const MAX_SKIPPED_ENTRY_COUNT = 50;

const draftStateSchema = z.object({
  scoreByCellKey: z.record(z.string(), scoreValueSchema),
  /** Players whose scores this phone does not keep: their steppers start empty instead of at par. */
  skippedEntryIds: z.array(z.string()),
});

const getDraftStore = defineUserStore("scoreDrafts", draftStateSchema, { scoreByCellKey: {}, skippedEntryIds: [] });

interface ScorecardCell {
  player: RoundPlayer;
  hole: Hole;
}

interface ScoreDrafts {
  /** Undefined when the cell has no draft; null is a draft that clears it. */
  getDraft(cell: ScorecardCell): ScoreValue | undefined;
  setDraft(cell: ScorecardCell, score: ScoreValue): void;
  removeDrafts(cells: readonly ScorecardCell[]): void;
  isSkipped(player: RoundPlayer): boolean;
  setSkipped(player: RoundPlayer, isSkipped: boolean): void;
}

/** Each form has its own drafts: the keypad posts a whole card, which must not include a stepper that was left unsaved. */
const KEY_PREFIX_BY_FORM = { keypad: "", steppers: "steppers:" };

/** Scores that were entered but not saved. They post nothing, and survive leaving the screen or the app. */
export function useScoreDrafts(form: keyof typeof KEY_PREFIX_BY_FORM): ScoreDrafts {
  const store = getDraftStore(useSession());
  const { scoreByCellKey, skippedEntryIds } = useStore(store);

  function getCellKey({ player, hole }: ScorecardCell): string {
    return `${KEY_PREFIX_BY_FORM[form]}${player.entryId}:${hole.number}`;
  }

  return {
    getDraft: (cell) => scoreByCellKey[getCellKey(cell)],
    setDraft: (cell, score) =>
      store.setState((state) => ({ scoreByCellKey: { ...state.scoreByCellKey, [getCellKey(cell)]: score } })),
    removeDrafts: (cells) =>
      store.setState((state) => ({ scoreByCellKey: omit(state.scoreByCellKey, cells.map(getCellKey)) })),
    isSkipped: ({ entryId }) => skippedEntryIds.includes(entryId),
    setSkipped({ entryId }, isSkipped) {
      const otherEntryIds = skippedEntryIds.filter((id) => id !== entryId).slice(-MAX_SKIPPED_ENTRY_COUNT);
      store.setState({ skippedEntryIds: isSkipped ? [...otherEntryIds, entryId] : otherEntryIds });
    },
  };
}
