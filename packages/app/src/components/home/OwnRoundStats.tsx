import type { Standing } from "@turncard/lib/scoring/standings";
import { formatThru } from "@turncard/lib/text/scores";
import { formatStandingScore } from "@turncard/lib/text/standings";
import type { ReactNode } from "react";
import { Row } from "@/ui/Row";
import { Stat } from "@/ui/Stat";

interface OwnRoundStatsProps {
  /** The net standing of the user or their team. */
  standing: Standing;
  startHole: number;
}

/** Where the user stands or, before their first score, where they start. */
export function OwnRoundStats({ standing, startHole }: OwnRoundStatsProps): ReactNode {
  if (standing.position === null) {
    return (
      <Row gap={3}>
        <Stat isOnHeader label="Foursome" value={String(standing.foursome)} />
        <Stat isOnHeader label="First hole" value={String(startHole)} />
      </Row>
    );
  }
  return (
    <Row gap={3}>
      <Stat isOnHeader label="Position" value={standing.position} />
      <Stat isOnHeader label={standing.points === null ? "Net" : "Points"} value={formatStandingScore(standing)} />
      <Stat isOnHeader label="Thru" value={formatThru(standing)} />
    </Row>
  );
}
