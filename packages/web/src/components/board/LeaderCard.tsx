import type { BoardView } from "@turncard/lib/scoring/standings";
import type { ReactNode } from "react";
import { describeLeader } from "../../board/describeLeader";
import type { OutingState } from "../../board/outingState";

const MAX_LARGE_NAME_LENGTH = 16;

interface LeaderCardProps {
  state: OutingState;
  view: BoardView;
}

/** Sized in `em`, so that the parent's font size scales it. Renders nothing before the first score. */
export function LeaderCard({ state, view }: LeaderCardProps): ReactNode {
  const leader = describeLeader(state.leaderboard[view], state.round.isFinished);
  if (!leader) return null;
  const hasLongName = leader.names.some((name) => name.length > MAX_LARGE_NAME_LENGTH);
  const nameClassName = hasLongName ? "text-[1.45em]" : "text-[2em] only-of-type:text-[2.2em]";
  return (
    <section
      aria-label="First place"
      className="flex flex-1 flex-col justify-between rounded-card bg-accent p-[1.3em] text-on-accent"
    >
      <div>
        <h2 className="mb-[0.2em] font-overline text-[1.1em]">{leader.heading}</h2>
        {leader.names.map((name, index) => (
          <p
            // biome-ignore lint/suspicious/noArrayIndexKey: two leaders can have the same name
            key={index}
            className={`line-clamp-1 font-title leading-[1.2] wrap-anywhere only-of-type:line-clamp-3 ${nameClassName}`}
          >
            {name}
          </p>
        ))}
      </div>
      <p className="font-number text-[6.5em] leading-none">
        {leader.score}
        <span className="ml-[0.2em] text-[0.3em]">{leader.unit}</span>
      </p>
      <p className="text-[1.35em] font-semibold empty:hidden">{leader.detail}</p>
    </section>
  );
}
