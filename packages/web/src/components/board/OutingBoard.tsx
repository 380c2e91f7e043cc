import { mdiAccountSearchOutline } from "@mdi/js";
import type { BoardView } from "@turncard/lib/scoring/standings";
import { getNameKey } from "@turncard/lib/text/names";
import { type ReactNode, useState } from "react";
import type { OutingState } from "../../board/outingState";
import { EmptyState } from "../../ui/EmptyState";
import { BoardControls } from "./BoardControls";
import { FoursomeCard } from "./FoursomeCard";
import { PlayerSearch } from "./PlayerSearch";
import { StandingTable } from "./StandingTable";

const MIN_SEARCHABLE_PLAYER_COUNT = 20;

interface OutingBoardProps {
  state: OutingState;
  view: BoardView;
  onViewChange(view: BoardView): void;
}

/** The standings by player or by foursome, with search in a big field. */
export function OutingBoard({ state, view, onViewChange }: OutingBoardProps): ReactNode {
  const { round, leaderboard, foursomes } = state;
  const [isByFoursome, setIsByFoursome] = useState(false);
  const [searchText, setSearchText] = useState("");

  function renderStandings(): ReactNode {
    const searchKey = getNameKey(searchText);
    const matchingPlayers = round.players.filter(({ name }) => getNameKey(name).includes(searchKey));
    if (matchingPlayers.length === 0) {
      return (
        <EmptyState
          iconPath={mdiAccountSearchOutline}
          title="No player by that name"
          message="Try just a first or last name."
        />
      );
    }
    if (isByFoursome) {
      const matchingFoursomes = new Set(matchingPlayers.map(({ foursome }) => foursome));
      return (
        <div className="grid grid-cols-1 gap-2 sm:grid-cols-2 md:gap-3">
          {foursomes
            .filter(({ foursome }) => matchingFoursomes.has(foursome))
            .map((progress) => (
              <FoursomeCard
                key={progress.foursome}
                progress={progress}
                standings={leaderboard[view]}
                isFinished={round.isFinished}
              />
            ))}
        </div>
      );
    }
    const matchingEntryIds = new Set(matchingPlayers.map(({ entryId }) => entryId));
    const standings = leaderboard[view].filter(({ entryIds }) => entryIds.some((id) => matchingEntryIds.has(id)));
    return <StandingTable standings={standings} round={round} view={view} />;
  }

  return (
    <>
      <div className="flex flex-col gap-2 sm:flex-row">
        <BoardControls
          view={view}
          isByFoursome={isByFoursome}
          onViewChange={onViewChange}
          onByFoursomeChange={setIsByFoursome}
        />
        {(round.players.length >= MIN_SEARCHABLE_PLAYER_COUNT || searchText !== "") && (
          <PlayerSearch text={searchText} onChange={setSearchText} />
        )}
      </div>
      {renderStandings()}
    </>
  );
}
