import { type BoardView, findStanding, type Standing } from "@turncard/lib/scoring/standings";
import { getNameKey } from "@turncard/lib/text/names";
import { describeFoursomeAndStrokes } from "@turncard/lib/text/scores";
import { BOARD_VIEW_LABELS, getColumnHeadings } from "@turncard/lib/text/standings";
import { type ReactNode, useCallback, useMemo, useState } from "react";
import { useRootNavigation } from "@/navigators/rootStack";
import type { OutingState } from "@/stores/outingState";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { SearchField } from "@/ui/SearchField";
import { BoardViewPager } from "./BoardViewPager";
import { FoursomeList } from "./FoursomeList";
import { FoursomesToggle } from "./FoursomesToggle";
import { PhaseBanner } from "./PhaseBanner";
import { StandingTable } from "./StandingTable";

const MIN_SEARCHABLE_PLAYER_COUNT = 20;

interface OutingBoardProps {
  state: OutingState;
}

/** An outing's gross and net pages, by player or by foursome, with search in a big field. */
export function OutingBoard({ state }: OutingBoardProps): ReactNode {
  const { outing, entries, leaderboard, ownEntry } = state;
  const navigation = useRootNavigation();
  const [isByFoursome, setIsByFoursome] = useState(false);
  /** Null while the search field is closed. */
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;

  const matchingEntryIds = useMemo(() => {
    const searchKey = getNameKey(searchText ?? "");
    const matchingEntries = entries.filter(
      (entry) => searchKey === "" || getNameKey(entry.displayName).includes(searchKey),
    );
    return new Set(matchingEntries.map((entry) => entry.id));
  }, [entries, searchText]);

  const openPlayerCard = useCallback(
    ({ entryIds: [entryId] }: Standing) =>
      entryId && navigation.navigate("PlayerCard", { outingId: outing.id, entryId }),
    [navigation, outing.id],
  );

  function renderPage(view: BoardView): ReactNode {
    if (matchingEntryIds.size === 0) return <EmptyState icon="account-search-outline" title="No player by that name" />;
    if (isByFoursome)
      return (
        <FoursomeList state={state} view={view} matchingEntryIds={matchingEntryIds} onPressStanding={openPlayerCard} />
      );
    return (
      <StandingTable
        label={`${BOARD_VIEW_LABELS[view]} leaderboard`}
        {...getColumnHeadings(outing.format, view)}
        standings={leaderboard[view].filter(({ entryIds }) =>
          entryIds.some((entryId) => matchingEntryIds.has(entryId)),
        )}
        ownStandingId={findStanding(leaderboard[view], ownEntry?.id)?.id}
        getSubtitle={describeFoursomeAndStrokes}
        onPressRow={openPlayerCard}
      />
    );
  }

  return (
    <BoardViewPager
      trailing={
        <>
          <FoursomesToggle isOn={isByFoursome} onChange={setIsByFoursome} />
          {entries.length >= MIN_SEARCHABLE_PLAYER_COUNT && (
            <IconButton
              icon={isSearching ? "close" : "magnify"}
              accessibilityLabel={isSearching ? "Close search" : "Search players"}
              background="surface"
              onPress={() => setSearchText(isSearching ? null : "")}
            />
          )}
        </>
      }
      accessory={
        isSearching ? (
          <SearchField
            label="Player name"
            placeholder="Find a player"
            value={searchText}
            onChangeText={setSearchText}
            autoFocus
          />
        ) : (
          <PhaseBanner state={state} />
        )
      }
      renderPage={renderPage}
    />
  );
}
