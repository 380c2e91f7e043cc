import type { Entry } from "../schema/entry";
import { getJunkEventKey, type JunkEvent, type JunkEventDocument } from "../schema/junkEvent";
import { getWolfPickKey, type WolfPick, type WolfPickDocument } from "../schema/wolfPick";
import { resolveVersions } from "../sync/versionedRecords";

/** What scorers record besides scores, resolved to one version each. */
export interface GameRecords {
  junkEvents: readonly JunkEvent[];
  wolfPicks: readonly WolfPick[];
}

export interface GameDocuments {
  junkDocuments: readonly JunkEventDocument[];
  wolfDocuments: readonly WolfPickDocument[];
}

export interface ResolvedGameDocuments {
  junkEventByKey: ReadonlyMap<string, JunkEventDocument>;
  wolfPickByKey: ReadonlyMap<string, WolfPickDocument>;
}

/** A record counts in its player's current foursome, so moving a player cannot give a foursome two greenies a hole. */
export function resolveGameDocuments(
  { junkDocuments, wolfDocuments }: GameDocuments,
  entries: readonly Entry[],
): ResolvedGameDocuments {
  const foursomeByEntryId = new Map<string | undefined, number>(entries.map(({ id, foursome }) => [id, foursome]));
  const junkEvents = junkDocuments.map((event) => ({
    ...event,
    foursome: foursomeByEntryId.get(event.entryId) ?? event.foursome,
  }));
  const wolfPicks = wolfDocuments.map((wolfPick) => ({
    ...wolfPick,
    foursome: foursomeByEntryId.get(wolfPick.pick?.wolfEntryId) ?? wolfPick.foursome,
  }));
  return {
    junkEventByKey: resolveVersions(junkEvents, getJunkEventKey),
    wolfPickByKey: resolveVersions(wolfPicks, getWolfPickKey),
  };
}

export function resolveGameRecords(documents: GameDocuments, entries: readonly Entry[]): GameRecords {
  const { junkEventByKey, wolfPickByKey } = resolveGameDocuments(documents, entries);
  return { junkEvents: [...junkEventByKey.values()], wolfPicks: [...wolfPickByKey.values()] };
}
