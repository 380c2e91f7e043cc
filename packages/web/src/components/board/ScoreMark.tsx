import type { ScoreValue } from "@turncard/lib/schema/score";
import { EMPTY_VALUE } from "@turncard/lib/text/scores";
import { clamp, range } from "es-toolkit";
import type { ReactNode } from "react";

const CLASS_NAME_BY_TO_PAR: Record<number, string> = {
  [-2]: "rounded-full border text-under-par outline outline-offset-1",
  [-1]: "rounded-full border text-under-par",
  0: "text-text",
  1: "rounded-xs border border-muted text-text",
  2: "rounded-xs border border-muted text-text outline outline-offset-1 outline-muted",
};

interface ScoreMarkProps {
  score: ScoreValue;
  par: number;
  /** Negative for a stroke given back, which is drawn hollow. */
  strokesReceived: number;
}

/** Scorecard notation: circled under par, squared over par, twice for two or more, and a dot for each stroke. */
export function ScoreMark({ score, par, strokesReceived }: ScoreMarkProps): ReactNode {
  const toPar = typeof score === "number" ? clamp(score - par, -2, 2) : 0;
  return (
    <div className="relative flex justify-center py-2.5">
      <span className="absolute top-0.5 flex gap-0.5 text-brand">
        {range(Math.abs(strokesReceived)).map((index) => (
          <span key={index} className={`size-1 rounded-full ${strokesReceived > 0 ? "bg-current" : "border"}`} />
        ))}
      </span>
      <span
        className={`grid size-4.5 place-items-center text-detail leading-none min-[360px]:size-5 ${CLASS_NAME_BY_TO_PAR[toPar]}`}
      >
        {score ?? EMPTY_VALUE}
      </span>
    </div>
  );
}
