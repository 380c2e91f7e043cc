import {
  type Format,
  type GameConfig,
  type GameType,
  isGameAllowed,
  type JunkType,
  junkTypeSchema,
} from "../schema/gameConfig";

const DEFAULT_STAKE_CENTS = 500;
const DEFAULT_VEGAS_STAKE_CENTS = 10;
export const DEFAULT_JUNK_VALUE_CENTS = 200;

/** Keeps the stake, except to or from vegas: its stake is per point, and a round swings a hundred points. */
export function selectGame(config: GameConfig, type: GameType | null): GameConfig {
  if (type === null) return { ...config, game: null };
  const { game } = config;
  if (game && (game.type === "vegas") === (type === "vegas")) return { ...config, game: { ...game, type } };
  const stakeCents = type === "vegas" ? DEFAULT_VEGAS_STAKE_CENTS : DEFAULT_STAKE_CENTS;
  return { ...config, game: { type, stakeCents, payout: "perSkin", pressRule: "auto" } };
}

/** Drops the game and the junk that `format` does not allow. */
export function selectFormat({ game, junk }: GameConfig, format: Format): GameConfig {
  return {
    format,
    game: game && isGameAllowed(format, game.type) ? game : null,
    junk: format === "scramble" ? [] : junk,
  };
}

/** A null `valueCents` removes the bet. */
export function setJunkValue(config: GameConfig, type: JunkType, valueCents: number | null): GameConfig {
  const changedBets = valueCents === null ? [] : [{ type, valueCents }];
  const junk = junkTypeSchema.options.flatMap((option) =>
    option === type ? changedBets : config.junk.filter((bet) => bet.type === option),
  );
  return { ...config, junk };
}
