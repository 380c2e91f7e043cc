import { sortBy, uniq } from "es-toolkit";
import type { Hole } from "../scoring/holes";
import type { Standing } from "../scoring/standings";
import { formatList } from "../text/names";
import { formatCount, joinDetails } from "../text/phrases";
import { describeToPar, getScoreName } from "../text/scores";

/** Keeps the text readable on a lock screen, and the payload under the 4 KB limit of APNs and FCM. */
const MAX_LISTED_BIRDIES = 4;

export interface AlertText {
  title: string;
  body: string;
}

/** A gross birdie or better. */
export interface Birdie {
  /** The entry id, or the team's standing id in a scramble. */
  competitorId: string;
  name: string;
  hole: Hole;
  strokes: number;
}

function describeNetScore({ points, toPar }: Standing): string {
  return points === null ? `${describeToPar(toPar ?? 0)} net` : formatCount(points, "point");
}

function describeListedBirdie({ name, hole, strokes }: Birdie): string {
  const note = strokes === hole.par - 1 ? "" : ` (${getScoreName(strokes, hole.par).toLowerCase()})`;
  return `${name} on ${hole.number}${note}`;
}

function describeBirdie({ name, hole, strokes }: Birdie): AlertText {
  return { title: `${getScoreName(strokes, hole.par)} for ${name}`, body: `Hole ${hole.number}, par ${hole.par}.` };
}

function describeSeveralBirdies(birdies: readonly Birdie[]): AlertText {
  const names = uniq(birdies.map((birdie) => birdie.name));
  const bestBirdies = sortBy(birdies, [({ strokes, hole }) => strokes - hole.par]).slice(0, MAX_LISTED_BIRDIES);
  const items = bestBirdies.map(describeListedBirdie);
  if (birdies.length > items.length) items.push(`${birdies.length - items.length} more`);
  const hasEagle = birdies.some(({ strokes, hole }) => strokes < hole.par - 1);
  const total = `${birdies.length} ${hasEagle ? "birdies or better" : "birdies"}`;
  return { title: names.length === 1 ? `${total} for ${names[0]}` : total, body: `${formatList(items)}.` };
}

/** Returns null when there is no birdie and no new leader. */
export function describeScoreAlert(
  outingName: string,
  birdies: readonly Birdie[],
  newLeader: Standing | undefined,
): AlertText | null {
  const leaderSentence = newLeader ? `${newLeader.name} moved into the lead at ${describeNetScore(newLeader)}.` : "";
  const [firstBirdie] = birdies;
  if (!firstBirdie) return newLeader ? { title: "New leader", body: joinDetails(outingName, leaderSentence) } : null;
  const { title, body } = birdies.length === 1 ? describeBirdie(firstBirdie) : describeSeveralBirdies(birdies);
  return { title, body: joinDetails(outingName, `${body} ${leaderSentence}`.trim()) };
}
