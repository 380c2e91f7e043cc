import type { Standing } from "@turncard/lib/scoring/standings";
import { formatStandingScore } from "@turncard/lib/text/standings";
import type { ReactNode } from "react";

interface StandingScoreProps {
  standing: Standing;
  className?: string;
}

export function StandingScore({ standing, className = "" }: StandingScoreProps): ReactNode {
  const isUnderPar = standing.points === null && (standing.toPar ?? 0) < 0;
  return (
    <span className={`text-right font-number ${isUnderPar ? "text-under-par" : ""} ${className}`}>
      {formatStandingScore(standing)}
    </span>
  );
}
