import type { ReactNode } from "react";

interface HoleScoreProps {
  strokes: number | null;
  par: number;
}

function getClassName(toPar: number): string {
  if (toPar <= -2) return "rounded-full bg-accent text-on-accent";
  if (toPar === -1) return "rounded-full bg-under-par text-surface";
  if (toPar === 0) return "";
  return toPar === 1 ? "rounded-[0.2em] bg-text/9" : "rounded-[0.2em] bg-text/22";
}

/** A score in a `HoleGrid`: a filled circle under par and a shaded square over par. Sized in `em`. */
export function HoleScore({ strokes, par }: HoleScoreProps): ReactNode {
  return (
    <span className={`grid size-[1.45em] place-items-center leading-none ${getClassName((strokes ?? par) - par)}`}>
      {strokes ?? <span className="size-[0.25em] rounded-full bg-text/25" />}
    </span>
  );
}
