import type { CallableImplementation } from "../callables/implementCallable";
import { listSeasonRounds } from "./listSeasonRounds";
import { createSeason, deleteSeason, updateSeason } from "./manageSeason";
import { setOutingSeason } from "./setOutingSeason";

export const SEASON_CALLABLES: CallableImplementation[] = [
  createSeason,
  updateSeason,
  deleteSeason,
  setOutingSeason,
  listSeasonRounds,
];
