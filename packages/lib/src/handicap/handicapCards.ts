import { sumBy } from "es-toolkit";
import type { OutingResult } from "../schema/outingResult";
import type { HandicapCard } from "../schema/personalHandicap";
import { getHoles } from "../scoring/holes";
import { STANDARD_SLOPE } from "./playingHandicap";

function getRating({ course, holeRange }: OutingResult): number {
  if (course.rating === null) return sumBy(getHoles(course, holeRange), (hole) => hole.par);
  return holeRange === "all" ? course.rating : course.rating / 2;
}

/** Returns each member's complete cards in `results`. A scramble's result has no players, so it adds none. */
export function collectHandicapCards(results: readonly OutingResult[]): Map<string, HandicapCard[]> {
  const cardsByMemberId = new Map<string, HandicapCard[]>();
  for (const result of results) {
    const { id: outingId, outingName, date, outingCreatedAt, holeRange, course } = result;
    const outingFields = {
      outingId,
      outingName,
      date,
      outingCreatedAt,
      holeRange,
      courseName: course.name,
      rating: getRating(result),
      slope: course.slope ?? STANDARD_SLOPE,
    };
    for (const { memberId, entryId, grossStrokes } of result.players.filter((player) => player.isComplete)) {
      const cards = cardsByMemberId.get(memberId) ?? [];
      cards.push({ ...outingFields, entryId, grossStrokes });
      cardsByMemberId.set(memberId, cards);
    }
  }
  return cardsByMemberId;
}
