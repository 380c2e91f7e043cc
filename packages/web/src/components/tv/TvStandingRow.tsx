import type { Standing } from "@turncard/lib/scoring/standings";
import { EMPTY_VALUE, formatThru } from "@turncard/lib/text/scores";
import type { ReactNode } from "react";
import { Movement } from "../board/Movement";
import { StandingScore } from "../board/StandingScore";

const MAX_LARGE_NAME_LENGTH = 25;

interface TvStandingRowProps {
  standing: Standing;
  /** Set in a shotgun start, where the screen tells players which tee to go to. */
  startHole: number | undefined;
  /** A second line, across the whole row. */
  children: ReactNode;
}

export function TvStandingRow({ standing, startHole, children }: TvStandingRowProps): ReactNode {
  const { position, rank, movement, name, foursome, thru, isComplete } = standing;
  const nameClassName = name.length > MAX_LARGE_NAME_LENGTH ? "text-[1.65rem]" : "text-4xl";
  return (
    <li className="grid grid-cols-[4.5rem_minmax(0,1fr)_6rem_7.5rem] content-center items-center rounded-xl px-5 odd:bg-on-header/7">
      <span className={`font-number text-3xl ${rank === 1 ? "text-accent" : "text-on-header-muted"}`}>
        {position ?? EMPTY_VALUE}
      </span>
      <span className="flex items-center gap-3 text-3xl font-semibold">
        <span className={`truncate leading-tight ${nameClassName}`}>{name}</span>
        <Movement movement={movement} />
      </span>
      {position === null ? (
        <span className="col-span-2 text-right font-number text-2xl text-on-header-muted">
          {startHole === undefined ? `Foursome ${foursome}` : `Starts on hole ${startHole}`}
        </span>
      ) : (
        <>
          <StandingScore standing={standing} className="text-[2.6rem] leading-none" />
          <span className="text-right font-number text-2xl text-on-header-muted">
            {thru > 0 && !isComplete && "Thru "}
            {formatThru(standing)}
          </span>
        </>
      )}
      {children}
    </li>
  );
}
