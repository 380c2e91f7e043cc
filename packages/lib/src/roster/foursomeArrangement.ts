import { countBy, minBy, sortBy } from "es-toolkit";
import type { HoleRange, OutingDetails } from "../schema/outing";
import { getFoursomeCapacity, STANDARD_FOURSOME_SIZE } from "../scoring/foursomes";
import { getFirstHoleNumber, HOLES_PER_COURSE, HOLES_PER_NINE } from "../scoring/holes";
import { createDraftPlayer, createPlayerLookup, type PlayerCandidate, type RosterPlayer } from "./rosterPlayer";

type Position = Pick<RosterPlayer, "foursome" | "startHole" | "team">;

export interface RosterFoursome {
  foursome: number;
  startHole: number;
  players: RosterPlayer[];
}

/** Returns the foursomes in number order. */
export function groupFoursomes(players: readonly RosterPlayer[]): RosterFoursome[] {
  const foursomeByNumber = new Map<number, RosterFoursome>();
  for (const player of players) {
    const { foursome, startHole } = player;
    const group = foursomeByNumber.get(foursome) ?? { foursome, startHole, players: [] };
    group.players.push(player);
    foursomeByNumber.set(foursome, group);
  }
  return [...foursomeByNumber.values()].sort((first, second) => first.foursome - second.foursome);
}

export function listHoleNumbers(holeRange: HoleRange): number[] {
  const length = holeRange === "all" ? HOLES_PER_COURSE : HOLES_PER_NINE;
  return Array.from({ length }, (_, index) => getFirstHoleNumber(holeRange) + index);
}

/** Moves a `startHole` outside `holeRange` to the same position on the nine being played. */
export function fitStartHole(startHole: number, holeRange: HoleRange): number {
  return holeRange === "all" ? startHole : getFirstHoleNumber(holeRange) + ((startHole - 1) % HOLES_PER_NINE);
}

export function isShotgunStart(players: readonly Pick<RosterPlayer, "startHole">[]): boolean {
  return players.some((player) => player.startHole !== players[0]?.startHole);
}

/** A shotgun gives each foursome the next hole and doubles up past the last. Otherwise all start on the first hole. */
export function assignStartHoles(
  players: readonly RosterPlayer[],
  holeRange: HoleRange,
  isShotgun: boolean,
): RosterPlayer[] {
  const holeCount = listHoleNumbers(holeRange).length;
  const foursomeNumbers = groupFoursomes(players).map(({ foursome }) => foursome);
  return players.map((player) => {
    const holeOffset = isShotgun ? foursomeNumbers.indexOf(player.foursome) % holeCount : 0;
    return { ...player, startHole: getFirstHoleNumber(holeRange) + holeOffset };
  });
}

/** A new foursome starts with the rest of the field or, in a shotgun, on the least used hole. */
function selectStartHole(players: readonly RosterPlayer[], foursome: number, holeRange: HoleRange): number {
  const firstHole = getFirstHoleNumber(holeRange);
  const foursomePlayer = players.find((player) => player.foursome === foursome);
  if (foursomePlayer) return foursomePlayer.startHole;
  if (!isShotgunStart(players)) return players[0]?.startHole ?? firstHole;
  const countByHole = countBy(groupFoursomes(players), ({ startHole }) => startHole);
  return minBy(listHoleNumbers(holeRange), (hole) => countByHole[hole] ?? 0) ?? firstHole;
}

export function changePlayer(
  players: readonly RosterPlayer[],
  playerId: string,
  changes: Partial<RosterPlayer>,
): RosterPlayer[] {
  return players.map((player) => (player.id === playerId ? { ...player, ...changes } : player));
}

/** A player who changes foursome leaves their team. */
export function movePlayer(
  players: readonly RosterPlayer[],
  player: RosterPlayer,
  foursome: number,
  holeRange: HoleRange,
): RosterPlayer[] {
  if (foursome === player.foursome) return [...players];
  const startHole = selectStartHole(players, foursome, holeRange);
  return changePlayer(players, player.id, { foursome, startHole, team: null });
}

/** Exchanges two players' indexes in `players`, whose order is the tee order. */
export function swapTeeOrder(
  players: readonly RosterPlayer[],
  first: RosterPlayer,
  second: RosterPlayer,
): RosterPlayer[] {
  return players.map((player) => {
    if (player.id === first.id) return second;
    return player.id === second.id ? first : player;
  });
}

/** Each player takes the other's foursome, team and turn in the tee order. */
export function swapPlayers(
  players: readonly RosterPlayer[],
  first: RosterPlayer,
  second: RosterPlayer,
): RosterPlayer[] {
  const getPosition = ({ foursome, startHole, team }: RosterPlayer): Position => ({ foursome, startHole, team });
  return swapTeeOrder(players, { ...first, ...getPosition(second) }, { ...second, ...getPosition(first) });
}

/** Adds `candidates` in order. One who is already on the roster takes the handicap, email and foursome given. */
export function addCandidates(
  players: readonly RosterPlayer[],
  candidates: readonly PlayerCandidate[],
  { format, holeRange }: Pick<OutingDetails, "format" | "holeRange">,
): RosterPlayer[] {
  const findListedPlayer = createPlayerLookup(players);
  const sizeByFoursome = countBy(players, (player) => player.foursome);
  const getSize = (foursome: number): number => sizeByFoursome[foursome] ?? 0;
  let roster = [...players];

  function findOpenFoursome(): number {
    let foursome = 1;
    while (getSize(foursome) >= STANDARD_FOURSOME_SIZE) foursome += 1;
    return foursome;
  }

  // Listed players go first, so that the foursomes they leave have room for the others.
  const matches = candidates.map((candidate) => ({ candidate, listedPlayer: findListedPlayer(candidate) }));
  for (const { candidate, listedPlayer } of sortBy(matches, [(match) => match.listedPlayer === undefined])) {
    const hasRoom = candidate.foursome !== null && getSize(candidate.foursome) < getFoursomeCapacity(format);
    const foursome = (hasRoom ? candidate.foursome : listedPlayer?.foursome) ?? findOpenFoursome();
    sizeByFoursome[foursome] = getSize(foursome) + 1;
    if (listedPlayer) {
      sizeByFoursome[listedPlayer.foursome] = getSize(listedPlayer.foursome) - 1;
      roster = changePlayer(movePlayer(roster, listedPlayer, foursome, holeRange), listedPlayer.id, {
        handicapIndex: candidate.handicapIndex ?? listedPlayer.handicapIndex,
        email: candidate.email ?? listedPlayer.email,
      });
    } else {
      roster.push(
        createDraftPlayer({ ...candidate, foursome, startHole: selectStartHole(roster, foursome, holeRange) }),
      );
    }
  }
  return roster;
}

export function hasUnevenFoursomes(players: readonly RosterPlayer[]): boolean {
  const sizes = groupFoursomes(players).map((foursome) => foursome.players.length);
  return Math.max(...sizes) - Math.min(...sizes) > 1;
}

/** Regroups the field, in its current order, into the fewest foursomes whose sizes differ by at most one. */
export function balanceFoursomes(players: readonly RosterPlayer[], holeRange: HoleRange): RosterPlayer[] {
  const unassignedPlayers = groupFoursomes(players).flatMap((foursome) => foursome.players);
  const foursomeCount = Math.ceil(players.length / STANDARD_FOURSOME_SIZE);
  let roster = [...players];
  for (let foursome = 1; foursome <= foursomeCount; foursome += 1) {
    const size = Math.ceil(unassignedPlayers.length / (foursomeCount - foursome + 1));
    for (const player of unassignedPlayers.splice(0, size)) roster = movePlayer(roster, player, foursome, holeRange);
  }
  return roster;
}
