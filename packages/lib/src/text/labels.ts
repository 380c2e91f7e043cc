import type { Format, Game, GameConfig, GameType, JunkBet, JunkType } from "../schema/gameConfig";
import type { HoleRange } from "../schema/outing";
import { formatMoney } from "./money";

export const FORMAT_LABELS: Record<Format, string> = {
  strokePlay: "Stroke play",
  stableford: "Stableford",
  bestBall: "Best ball",
  scramble: "Scramble",
};

export const GAME_LABELS: Record<GameType, string> = {
  skins: "Skins",
  nassau: "Nassau",
  matchPlay: "Match play",
  bestBall: "Best ball",
  scramble: "Scramble",
  stableford: "Stableford",
  wolf: "Wolf",
  vegas: "Vegas",
  rabbit: "Rabbit",
};

export const JUNK_LABELS: Record<JunkType, string> = {
  greenie: "Greenies",
  sandie: "Sandies",
  barkie: "Barkies",
  snake: "Snake",
};

export const HOLE_RANGE_LABELS: Record<HoleRange, string> = {
  all: "18 holes",
  front: "Front nine",
  back: "Back nine",
};

export function formatGame({ type, stakeCents }: Game): string {
  return `${GAME_LABELS[type]} ${formatMoney(stakeCents)}`;
}

export function formatJunkBet({ type, valueCents }: JunkBet): string {
  return `${JUNK_LABELS[type]} ${formatMoney(valueCents)}`;
}

/** Returns a label for the format, the money game and each junk bet. */
export function getGameConfigLabels({ format, game, junk }: GameConfig): string[] {
  return [FORMAT_LABELS[format], ...(game ? [formatGame(game)] : []), ...junk.map(formatJunkBet)];
}
