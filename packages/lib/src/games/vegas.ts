import { sumBy } from "es-toolkit";
import type { Game } from "../schema/gameConfig";
import type { Hole } from "../scoring/holes";
import { getScore, type RoundPlayer } from "../scoring/round";
import { formatCount } from "../text/phrases";
import { type Contest, getEntryIds, getNet, isHoleDecided, joinNames } from "./contest";
import { createHoleLine, type GameResult, type HoleLine, itemizeHoleLines } from "./gameResult";
import { findEqualTeams } from "./teams";

interface VegasTeam {
  name: string;
  players: RoundPlayer[];
  entryIds: string[];
}

interface TeamScore {
  lowNet: number;
  highNet: number;
  hasGrossBirdie: boolean;
}

interface VegasHole {
  hole: Hole;
  firstNumber: number;
  secondNumber: number;
  isFlipped: boolean;
}

function createTeam(players: RoundPlayer[]): VegasTeam {
  return { name: joinNames(players), players, entryIds: getEntryIds(players) };
}

function getTeamScore({ players }: VegasTeam, hole: Hole, contest: Contest): TeamScore {
  const teamScore = { lowNet: Number.POSITIVE_INFINITY, highNet: 1, hasGrossBirdie: false };
  for (const player of players) {
    const score = getScore(player, hole);
    const net = getNet(player, hole, contest);
    if (net === null) continue;
    teamScore.lowNet = Math.min(teamScore.lowNet, Math.max(net, 1));
    teamScore.highNet = Math.max(teamScore.highNet, net);
    teamScore.hasGrossBirdie ||= typeof score === "number" && score < hole.par;
  }
  return teamScore;
}

function getVegasNumber({ lowNet, highNet }: TeamScore, isFlipped: boolean): number {
  return isFlipped || highNet >= 10 ? highNet * 10 + lowNet : lowNet * 10 + highNet;
}

function playHole(hole: Hole, first: TeamScore, second: TeamScore): VegasHole {
  const isFlipped = first.hasGrossBirdie !== second.hasGrossBirdie;
  return {
    hole,
    firstNumber: getVegasNumber(first, isFlipped && second.hasGrossBirdie),
    secondNumber: getVegasNumber(second, isFlipped && first.hasGrossBirdie),
    isFlipped,
  };
}

function createVegasLine(vegasHole: VegasHole, first: VegasTeam, second: VegasTeam, stakeCents: number): HoleLine {
  const { hole, firstNumber, secondNumber, isFlipped } = vegasHole;
  const section = `${first.name} v ${second.name}`;
  const title = `${firstNumber} v ${secondNumber}`;
  if (firstNumber === secondNumber) return createHoleLine(hole, { section, title, detail: "Halved" });
  const [winner, loser] = firstNumber < secondNumber ? [first, second] : [second, first];
  const points = Math.abs(firstNumber - secondNumber);
  const cents = points * stakeCents;
  return createHoleLine(hole, {
    section,
    title,
    detail: `${winner.name} by ${points}${isFlipped ? " · Birdie flip" : ""}`,
    payout: { winnerIds: winner.entryIds, loserIds: loser.entryIds, winCents: cents, lossCents: cents },
  });
}

/** Each team's two nets form a number, and the lower number wins the difference in points. */
export function computeVegas(contest: Contest, { stakeCents }: Game): GameResult {
  const teams = findEqualTeams(contest.players);
  if (!teams) throw new RangeError(`foursome ${contest.foursome} must have two equal teams`);
  const first = createTeam(teams[0]);
  const second = createTeam(teams[1]);
  const vegasHoles = contest.holes
    .filter((hole) => isHoleDecided(contest.players, hole))
    .map((hole) => playHole(hole, getTeamScore(first, hole, contest), getTeamScore(second, hole, contest)));
  const lines = vegasHoles.map((vegasHole) => createVegasLine(vegasHole, first, second, stakeCents));

  const lead = sumBy(vegasHoles, ({ firstNumber, secondNumber }) => secondNumber - firstNumber);
  const leader = lead > 0 ? first : second;
  return {
    status: lead === 0 ? "All even" : `${leader.name} up ${formatCount(Math.abs(lead), "point")}`,
    statusDetail: `Thru ${lines.length}`,
    lines,
    balanceItems: itemizeHoleLines(lines, "Vegas"),
  };
}
