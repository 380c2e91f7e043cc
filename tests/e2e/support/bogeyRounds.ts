import { HERON_POINT } from "../../../dev/fixtures/courses";

/** Returns a round of bogeys on Heron Point's pars for each of `names`, with one par on `parHoleByName[name]`. */
export function buildBogeyRounds(
  names: readonly string[],
  parHoleByName: Record<string, number>,
): Record<string, number[]> {
  const buildRound = (name: string): number[] =>
    HERON_POINT.pars.map((par, holeIndex) => (holeIndex + 1 === parHoleByName[name] ? par : par + 1));
  return Object.fromEntries(names.map((name) => [name, buildRound(name)]));
}
