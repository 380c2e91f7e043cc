import {
  arrangeTripPlayers,
  createDayFormValues,
  type DayDraftInput,
  switchRosterHandicaps,
} from "@turncard/lib/competitions/dayDraft";
import { fitStartHole } from "@turncard/lib/roster/foursomeArrangement";
import { getPlayerHandicap, type RosterPlayer } from "@turncard/lib/roster/rosterPlayer";
import { areTeamsRequired, proposeMissingTeams } from "@turncard/lib/roster/rosterTeams";
import type { OutingDetails } from "@turncard/lib/schema/outing";
import type { Trip, TripPlayer } from "@turncard/lib/schema/trip";
import { toCalendarDate } from "@turncard/lib/text/dates";
import { useState } from "react";
import { useFrozenTripPlayers } from "./useFrozenTripPlayers";
import { useGroupHandicapIndexes } from "./useGroupHandicapIndexes";
import { type OutingForm, useOutingForm } from "./useOutingForm";

export interface DayDraft {
  form: OutingForm;
  /** Everyone on the trip, with the indexes that they would play off. */
  tripPlayers: TripPlayer[];
  players: RosterPlayer[];
  hasInput: boolean;
  setPlayers(players: RosterPlayer[]): void;
  setIsSim(isSim: boolean): void;
  /** Proposes teams when the game in `details` cannot be played without them. */
  fillRequiredTeams(details: OutingDetails): void;
}

/** Holds a day across the steps of Open day. Everyone on the trip plays until the captain changes that. */
export function useDayDraft(input: DayDraftInput & { trip: Trip }): DayDraft {
  const form = useOutingForm(createDayFormValues(input, toCalendarDate(new Date())));
  const [holeRange, isSim] = form.watch(["holeRange", "isSim"]);
  const getGroupIndex = useGroupHandicapIndexes(input.trip.groupId, isSim);
  const [editedPlayers, setPlayers] = useState<RosterPlayer[] | null>(null);
  const tripPlayers = useFrozenTripPlayers(input.trip);
  const players = (editedPlayers ?? arrangeTripPlayers(tripPlayers, isSim)).map((player) => ({
    ...player,
    startHole: fitStartHole(player.startHole, holeRange),
  }));

  function setIsSim(isSimDay: boolean): void {
    form.setValue("isSim", isSimDay, { shouldDirty: true });
    if (editedPlayers) setPlayers(switchRosterHandicaps(editedPlayers, tripPlayers, isSimDay));
  }

  function fillRequiredTeams(details: OutingDetails): void {
    const getPlayingHandicap = (player: RosterPlayer): number =>
      getPlayerHandicap(player, details, getGroupIndex(player.memberId)).playingHandicap;
    const teamedPlayers = areTeamsRequired(details) && proposeMissingTeams(players, details, getPlayingHandicap);
    if (teamedPlayers) setPlayers(teamedPlayers);
  }

  return {
    form,
    tripPlayers,
    players,
    hasInput: form.formState.isDirty || editedPlayers !== null,
    setPlayers,
    setIsSim,
    fillRequiredTeams,
  };
}
