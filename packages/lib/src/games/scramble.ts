import type { Game } from "../schema/gameConfig";
import { mergeScrambleTeam } from "../scoring/competitors";
import { groupPlayers, hasStarted, type Round } from "../scoring/round";
import { type Contest, createFieldContest, getNet, mapHoles } from "./contest";
import type { GameResult } from "./gameResult";
import { awardPot, createNetSide } from "./pot";

/** Gives each player their team's scores and handicap, to which teammates out of the money also contribute. */
export function createScrambleContest(round: Round): Contest {
  const teams = groupPlayers(round.players, (player) => player.foursome).map(mergeScrambleTeam);
  const teamByFoursome = new Map(teams.map((team) => [team.foursome, team]));
  const players = round.players.map((player) => {
    const team = teamByFoursome.get(player.foursome);
    if (!team || !hasStarted(player, round.holes)) return player;
    return { ...player, scores: team.scores, playingHandicap: team.playingHandicap, isWithdrawn: team.isWithdrawn };
  });
  return createFieldContest({ ...round, players });
}

/** The team with the lowest net takes the pot. `contest` comes from `createScrambleContest`. */
export function computeScramble(contest: Contest, { stakeCents }: Game): GameResult {
  const sides = groupPlayers(contest.players, (player) => player.foursome).map((team) => {
    const nets = mapHoles(contest, (hole) => getNet(team[0], hole, contest));
    return createNetSide(team, nets, contest);
  });
  return awardPot(contest, sides, { stakeCents, rowName: "Net", caption: "The team's net score on each hole." });
}
