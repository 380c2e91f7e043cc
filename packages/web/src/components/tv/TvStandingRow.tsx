import type { Standing } from "@turncard/lib/scoring/standings";
import { EMPTY_VALUE, formatThru } from "@turncard/lib/text/scores";
import type { ReactNode } from "react";
import { StandingScore } from "../board/StandingScore";

interface TvStandingRowProps {
  standing: Standing;
  /** Set in a shotgun start, where the screen tells players which tee to go to. */
  startHole: number | undefined;
}

export function TvStandingRow({ standing, startHole }: TvStandingRowProps): ReactNode {
  const { position, name, foursome, thru, isComplete } = standing;
  return (
    <li className="grid grid-cols-[5rem_minmax(0,1fr)_6rem_9rem] items-center rounded-xl px-5 odd:bg-on-header/7">
      <span className="font-number text-3xl text-on-header-muted">{position ?? EMPTY_VALUE}</span>
      <span className="truncate text-4xl leading-tight font-semibold">{name}</span>
      {thru === 0 ? (
        <span className="col-span-2 text-right font-number text-2xl text-on-header-muted">
          {startHole === undefined ? `Foursome ${foursome}` : `Starts on hole ${startHole}`}
        </span>
      ) : (
        <>
          <StandingScore standing={standing} className="text-[2.6rem] leading-none" />
          <span className="text-right font-number text-2xl text-on-header-muted">
            {!isComplete && "Thru "}
            {formatThru(standing)}
          </span>
        </>
      )}
    </li>
  );
}
