import {
  type GameDocuments,
  type GameRecords,
  type ResolvedGameDocuments,
  resolveGameDocuments,
} from "@turncard/lib/games/gameRecords";
import { computeMoney, type Money } from "@turncard/lib/games/money";
import { getJunkEventKey } from "@turncard/lib/schema/junkEvent";
import type { Account } from "@turncard/lib/schema/ledger";
import { getWolfPickKey } from "@turncard/lib/schema/wolfPick";
import { createAccounts } from "@turncard/lib/settlement/accounts";
import { applyQueuedChanges } from "@turncard/lib/sync/versionedRecords";
import type { QueuedWrite } from "@turncard/lib/sync/writeQueue";
import { shallow } from "zustand/shallow";
import { junkEventWrite, wolfPickWrite } from "@/api/writes/gameWrites";
import type { OutingState } from "./outingState";
import { selectWrites } from "./selectWrites";

/** An outing's games and junk, including this phone's unsent junk events and wolf picks. */
export interface MoneyState extends Money, GameRecords {
  /** Without this phone's unsent changes. */
  synced: ResolvedGameDocuments;
  accounts: Account[];
  /** Undefined when the user is not playing or is out of the money. */
  ownAccount: Account | undefined;
}

interface MoneyInputs extends GameDocuments {
  state: OutingState;
  writes: readonly QueuedWrite[];
}

const lastResultByState = new WeakMap<OutingState, { inputs: MoneyInputs; money: MoneyState }>();

function computeMoneyState({ state, writes, ...documents }: MoneyInputs): MoneyState {
  const { outing, entries, round, ownEntry } = state;
  const synced = resolveGameDocuments(documents, entries);
  // A finished outing accepts no writes, so unsent ones must not change its money.
  const shownWrites = outing.status === "open" ? writes : [];
  const records = {
    junkEvents: applyQueuedChanges(
      synced.junkEventByKey,
      selectWrites(shownWrites, junkEventWrite, outing.id),
      getJunkEventKey,
    ),
    wolfPicks: applyQueuedChanges(
      synced.wolfPickByKey,
      selectWrites(shownWrites, wolfPickWrite, outing.id),
      getWolfPickKey,
    ),
  };
  const money = computeMoney(round, outing, records);
  const accounts = createAccounts(entries, money.balanceItems);
  return {
    ...money,
    ...records,
    synced,
    accounts,
    ownAccount: accounts.find(({ entryId }) => entryId === ownEntry?.id),
  };
}

/** Returns the money for `inputs`, computed once however many mounted components ask for it. */
export function getMoneyState(inputs: MoneyInputs): MoneyState {
  const lastResult = lastResultByState.get(inputs.state);
  if (lastResult && shallow(lastResult.inputs, inputs)) return lastResult.money;
  const money = computeMoneyState(inputs);
  lastResultByState.set(inputs.state, { inputs, money });
  return money;
}
