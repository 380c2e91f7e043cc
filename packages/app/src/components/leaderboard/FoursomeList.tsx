import { FlashList } from "@shopify/flash-list";
import { type BoardView, findStanding, type Standing } from "@turncard/lib/scoring/standings";
import { uniq } from "es-toolkit";
import type { ReactNode } from "react";
import type { OutingState } from "@/stores/outingState";
import { FoursomeCard } from "./FoursomeCard";

interface FoursomeListProps {
  state: OutingState;
  view: BoardView;
  /** Only foursomes with one of these entries are listed. */
  matchingEntryIds: ReadonlySet<string>;
  onPressStanding(standing: Standing): void;
}

export function FoursomeList({ state, view, matchingEntryIds, onPressStanding }: FoursomeListProps): ReactNode {
  return (
    <FlashList
      data={state.foursomes.filter(({ players }) => players.some(({ entryId }) => matchingEntryIds.has(entryId)))}
      keyExtractor={({ foursome }) => String(foursome)}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item: progress }) => (
        <FoursomeCard
          progress={progress}
          standings={uniq(
            progress.players.flatMap(({ entryId }) => findStanding(state.leaderboard[view], entryId) ?? []),
          )}
          isOwn={progress.foursome === state.ownEntry?.foursome}
          isFinished={state.phase === "final"}
          onPressStanding={onPressStanding}
        />
      )}
    />
  );
}
