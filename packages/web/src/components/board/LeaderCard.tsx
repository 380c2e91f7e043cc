import type { BoardView } from "@turncard/lib/scoring/standings";
import type { ReactNode } from "react";
import { describeLeader } from "../../board/describeLeader";
import type { OutingState } from "../../board/outingState";

interface LeaderCardProps {
  state: OutingState;
  view: BoardView;
}

/** Sized in `em`, so that the parent's font size scales it. Renders nothing before the first score. */
export function LeaderCard({ state, view }: LeaderCardProps): ReactNode {
  const leader = describeLeader(state.leaderboard[view], state.round.isFinished);
  if (!leader) return null;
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
            className="line-clamp-1 font-title text-[2em] leading-[1.2] wrap-anywhere only-of-type:line-clamp-2 only-of-type:text-[2.2em]"
          >
            {name}
          </p>
        ))}
      </div>
      <p className="font-number text-[6.5em] leading-none">{leader.score}</p>
      <p className="text-[1.35em] font-semibold empty:hidden">{leader.detail}</p>
    </section>
  );
}
