import type { CallableImplementation } from "../callables/implementCallable";
import { createOuting } from "./createOuting";
import { deleteOuting } from "./deleteOuting";
import { finishOuting } from "./finishOuting";
import { reopenOuting } from "./reopenOuting";
import { updateOuting } from "./updateOuting";
import { updateRoster } from "./updateRoster";

export const OUTING_CALLABLES: CallableImplementation[] = [
  createOuting,
  updateOuting,
  updateRoster,
  finishOuting,
  reopenOuting,
  deleteOuting,
];
