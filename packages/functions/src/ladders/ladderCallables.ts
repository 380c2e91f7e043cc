import type { CallableImplementation } from "../callables/implementCallable";
import { correctMatch, reportMatch, voidChallenge } from "./closeChallenge";
import { issueChallenge } from "./issueChallenge";
import { createLadder, crownChampion, deleteLadder, joinLadder, relaunchLadder, updateLadder } from "./manageLadder";

export const LADDER_CALLABLES: CallableImplementation[] = [
  createLadder,
  updateLadder,
  deleteLadder,
  joinLadder,
  crownChampion,
  relaunchLadder,
  issueChallenge,
  reportMatch,
  correctMatch,
  voidChallenge,
];
