import { arrangeTripPlayers, createDayFormValues, type DayDraftInput } from "@turncard/lib/competitions/dayDraft";
import { freezeHandicapIndexes } from "@turncard/lib/competitions/tripRoster";
import { fitStartHole } from "@turncard/lib/roster/foursomeArrangement";
import { getPlayerHandicap, type RosterPlayer } from "@turncard/lib/roster/rosterPlayer";
import { areTeamsRequired, proposeMissingTeams } from "@turncard/lib/roster/rosterTeams";
import type { OutingDetails } from "@turncard/lib/schema/outing";
import type { Trip, TripPlayer } from "@turncard/lib/schema/trip";
import { toCalendarDate } from "@turncard/lib/text/dates";
import { useState } from "react";
import { useGroupHandicapIndexes } from "./useGroupHandicapIndexes";
import { type OutingForm, useOutingForm } from "./useOutingForm";

export interface DayDraft {
  form: OutingForm;
  /** Everyone on the trip, with the index that they would play off. */
  tripPlayers: TripPlayer[];
  players: RosterPlayer[];
  hasInput: boolean;
  setPlayers(players: RosterPlayer[]): void;
  /** Proposes teams when the game in `details` cannot be played without them. */
  fillRequiredTeams(details: OutingDetails): void;
}

/** Holds a day across the steps of Open day. Everyone on the trip plays until the captain changes that. */
export function useDayDraft(input: DayDraftInput & { trip: Trip }): DayDraft {
  const form = useOutingForm(createDayFormValues(input, toCalendarDate(new Date())));
  const getGroupIndex = useGroupHandicapIndexes(input.trip.groupId, false);
  const [editedPlayers, setPlayers] = useState<RosterPlayer[] | null>(null);
  const tripPlayers = freezeHandicapIndexes(input.trip.players, getGroupIndex);
  const holeRange = form.watch("holeRange");
  const players = (editedPlayers ?? arrangeTripPlayers(tripPlayers)).map((player) => ({
    ...player,
    startHole: fitStartHole(player.startHole, holeRange),
  }));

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
    fillRequiredTeams,
  };
}
