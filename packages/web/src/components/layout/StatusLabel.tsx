import { mdiCloudOffOutline } from "@mdi/js";
import { formatCalendarDate } from "@turncard/lib/text/dates";
import type { ReactNode } from "react";
import type { OutingState } from "../../board/outingState";
import { Icon } from "../../ui/Icon";
import { SimMark } from "../../ui/SimMark";

interface StatusLabelProps {
  state: OutingState;
}

function renderStatus({ board, phase, isConnected }: OutingState): ReactNode {
  if (!isConnected) {
    return (
      <span className="flex items-center gap-[0.4em] text-accent">
        <Icon path={mdiCloudOffOutline} />
        Offline
      </span>
    );
  }
  if (phase === "final") return <span className="text-accent">Final · {formatCalendarDate(board.date)}</span>;
  if (phase === "beforePlay") return <span>Not started · {formatCalendarDate(board.date)}</span>;
  return (
    <span className="flex items-center gap-[0.4em] text-on-header-live">
      <span className="size-[0.5em] rounded-full bg-current" />
      Live
    </span>
  );
}

/** The SIM mark and whether the board is live, final, not started or offline. For a header background. */
export function StatusLabel({ state }: StatusLabelProps): ReactNode {
  return (
    <span className="flex shrink-0 items-center gap-[0.6em] font-semibold text-on-header">
      {state.board.isSim && <SimMark />}
      {renderStatus(state)}
    </span>
  );
}
