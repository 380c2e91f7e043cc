import { mdiAccountGroupOutline } from "@mdi/js";
import type { BoardView } from "@turncard/lib/scoring/standings";
import { BOARD_VIEW_LABELS } from "@turncard/lib/text/standings";
import type { ReactNode } from "react";
import { Icon } from "../../ui/Icon";

const BOARD_VIEWS: BoardView[] = ["gross", "net"];

interface BoardControlsProps {
  view: BoardView;
  isByFoursome: boolean;
  onViewChange(view: BoardView): void;
  onByFoursomeChange(isByFoursome: boolean): void;
}

export function BoardControls({ view, isByFoursome, onViewChange, onByFoursomeChange }: BoardControlsProps): ReactNode {
  return (
    <div className="flex flex-1 gap-2 text-detail font-semibold">
      <div className="flex flex-1 rounded-xl bg-divider sm:mr-auto sm:max-w-64">
        {BOARD_VIEWS.map((option) => (
          <button
            key={option}
            type="button"
            aria-pressed={option === view}
            onClick={() => onViewChange(option)}
            className="min-h-touch flex-1 rounded-xl border-3 border-divider text-muted aria-pressed:bg-surface aria-pressed:text-text"
          >
            {BOARD_VIEW_LABELS[option]}
          </button>
        ))}
      </div>
      <button
        type="button"
        aria-pressed={isByFoursome}
        onClick={() => onByFoursomeChange(!isByFoursome)}
        className="flex items-center gap-1.5 rounded-xl bg-surface px-3.5 aria-pressed:bg-brand aria-pressed:text-on-brand"
      >
        <Icon path={mdiAccountGroupOutline} />
        Foursomes
      </button>
    </div>
  );
}
