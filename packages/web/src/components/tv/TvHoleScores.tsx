import type { Round } from "@turncard/lib/scoring/round";
import type { BoardView, Standing } from "@turncard/lib/scoring/standings";
import type { ReactNode } from "react";
import { getCountedStrokes } from "../../board/holeScores";
import { HoleGrid } from "../board/HoleGrid";
import { HoleScore } from "../board/HoleScore";

interface TvHoleScoresProps {
  standing: Standing;
  round: Round;
  view: BoardView;
}

export function TvHoleScores({ standing, round, view }: TvHoleScoresProps): ReactNode {
  const countedStrokes = getCountedStrokes(standing, round, view);
  return (
    <HoleGrid
      holes={round.holes}
      className="col-span-full -mx-1 text-2xl"
      renderCell={({ number, par }, index) => (
        <>
          <span className="text-sm leading-5 text-on-header-muted">{number}</span>
          <HoleScore strokes={countedStrokes[index] ?? null} par={par} />
        </>
      )}
    />
  );
}
