import {
  computeTripLeaderboard,
  listScoredDays,
  type ScoredDay,
  type TripLeaderboard,
} from "@turncard/lib/competitions/tripStandings";
import { createOutingResult } from "@turncard/lib/outings/createOutingResult";
import type { OutingResult } from "@turncard/lib/schema/outingResult";
import type { Trip } from "@turncard/lib/schema/trip";
import { compact, zip } from "es-toolkit";
import { getOutingResultSource } from "@/api/competitionSources";
import { getGroupSource } from "@/api/groupSources";
import { getEntriesSource, getOutingSource, getScoresSource } from "@/api/outingSources";
import { scoreWrite } from "@/api/writes/scoreWrite";
import { getOutingState } from "@/stores/outingState";
import { combineLiveData, type LiveData, mapLiveData, useLiveData } from "./useLiveData";
import { useLiveDataList } from "./useLiveDataList";
import { useSession } from "./useSession";
import { useShownWrites } from "./useShownWrites";

export interface TripBoardState {
  days: ScoredDay[];
  leaderboard: TripLeaderboard;
}

/** Returns the running totals of the trip's open days, including this phone's unsent scores. */
function useOpenDayResults(trip: Trip | undefined): LiveData<OutingResult[]> {
  const { userId } = useSession();
  const writes = useShownWrites([scoreWrite.name]);
  const outingIds = compact(trip?.days.map((day) => day.status === "open" && day.outingId) ?? []);
  const documents = combineLiveData({
    group: useLiveData(trip ? getGroupSource(trip.groupId) : null),
    outings: useLiveDataList(outingIds.map(getOutingSource)),
    entryLists: useLiveDataList(outingIds.map(getEntriesSource)),
    scoreLists: useLiveDataList(outingIds.map(getScoresSource)),
  });
  return mapLiveData(documents, ({ group, outings, entryLists, scoreLists }) =>
    zip(outings, entryLists, scoreLists).map(([outing, entries, scoreDocuments]) => {
      const { round } = getOutingState({ userId, outing, group, entries, scoreDocuments, writes });
      return createOutingResult(outing, entries, round);
    }),
  );
}

/** Subscribes to a trip's leaderboard. Only open days read hole scores. An undefined `trip` stays unloaded. */
export function useTripBoard(trip: Trip | undefined): LiveData<TripBoardState> {
  // An open day's result is null. Listening to it already means that Finish leaves no gap on the board.
  const resultSources = trip?.days.flatMap(({ outingId }) =>
    outingId ? getOutingResultSource(trip.groupId, outingId) : [],
  );
  const results = combineLiveData({ stored: useLiveDataList(resultSources ?? []), live: useOpenDayResults(trip) });
  return mapLiveData(results, ({ stored, live }) => {
    const days = listScoredDays(trip?.days ?? [], [...live, ...compact(stored)]);
    return { days, leaderboard: computeTripLeaderboard(trip?.players ?? [], days) };
  });
}
