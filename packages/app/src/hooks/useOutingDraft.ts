import { createOutingCallable } from "@turncard/lib/callables/outings";
import { changeOutingDate, createOutingFormValues, toOutingFormValues } from "@turncard/lib/outings/outingForm";
import { fitStartHole } from "@turncard/lib/roster/foursomeArrangement";
import { repeatRoster } from "@turncard/lib/roster/repeatRoster";
import { createDraftPlayer, type RosterPlayer, toNewPlayer } from "@turncard/lib/roster/rosterPlayer";
import type { Entry } from "@turncard/lib/schema/entry";
import type { Outing, OutingDetails } from "@turncard/lib/schema/outing";
import type { Season } from "@turncard/lib/schema/season";
import { toCalendarDate } from "@turncard/lib/text/dates";
import { getFullName } from "@turncard/lib/text/names";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { getActiveSeasonsSource } from "@/api/competitionSources";
import { getMembersSource } from "@/api/groupSources";
import { useCurrentUser } from "./useCurrentUser";
import { useLiveData } from "./useLiveData";
import { type OutingForm, useOutingForm } from "./useOutingForm";
import { useSession } from "./useSession";

/** The parts of a new outing that `OutingForm` does not hold. */
interface DraftFields extends Pick<Outing, "seasonId" | "sponsors"> {
  groupId: string | null;
  players: RosterPlayer[];
}

export type InitialSeason = Pick<Season, "id" | "isSim">;

export interface OutingDraft extends DraftFields {
  form: OutingForm;
  hasInput: boolean;
  /** False for a scramble, which has no individual scores. */
  canHaveSeason: boolean;
  /** Null until the group has loaded, and once there is a roster that it would replace. */
  repeatOuting: ((outing: Outing, entries: readonly Entry[]) => void) | null;
  updateFields(changes: Partial<DraftFields>): void;
  selectGroup(groupId: string): void;
  /** Resolves to the outing's id, which is the same for every retry. */
  createOuting(details: OutingDetails): Promise<string>;
}

/** Holds a new outing across the steps of Create Outing. It starts with the captain as its only player. */
export function useOutingDraft(initialGroupId: string | null, initialSeason?: InitialSeason): OutingDraft {
  const user = useCurrentUser();
  const { callFunction } = useSession();
  const form = useOutingForm({
    ...createOutingFormValues(toCalendarDate(new Date())),
    isSim: initialSeason?.isSim ?? false,
  });
  const [outingId] = useState(randomUUID);
  const [changes, setChanges] = useState<Partial<DraftFields>>({ seasonId: initialSeason?.id });
  const captain = { id: user.id, userId: user.id, name: getFullName(user), foursome: 1, startHole: 1 };
  const { groupId = initialGroupId, sponsors = [] } = changes;
  const members = useLiveData(groupId === null ? null : getMembersSource(groupId)).value;
  const activeSeasons = useLiveData(groupId === null ? null : getActiveSeasonsSource(groupId)).value;

  const [holeRange, gameConfig] = form.watch(["holeRange", "gameConfig"]);
  const canHaveSeason = gameConfig.format !== "scramble";
  const seasonId = canHaveSeason ? (changes.seasonId ?? null) : null;
  const ownIdentity = { isCaller: true, memberId: members?.find((member) => member.userId === user.id)?.id ?? null };
  const players = (changes.players ?? [createDraftPlayer(captain)]).map((player) => ({
    ...player,
    ...(player.userId === user.id && ownIdentity),
    startHole: fitStartHole(player.startHole, holeRange),
  }));

  function updateFields(fields: Partial<DraftFields>): void {
    setChanges((previousChanges) => ({ ...previousChanges, ...fields }));
  }

  function repeatOuting(outing: Outing, entries: readonly Entry[]): void {
    const repeatedSeasonId = initialSeason?.isSim === outing.isSim ? initialSeason.id : outing.seasonId;
    form.reset(changeOutingDate(toOutingFormValues(outing), form.getValues("date")));
    updateFields({
      players: repeatRoster(entries, members ?? []),
      seasonId: activeSeasons?.find(({ id }) => id === repeatedSeasonId)?.id ?? null,
      sponsors: outing.sponsors,
    });
  }

  return {
    form,
    groupId,
    seasonId,
    sponsors,
    players,
    canHaveSeason,
    hasInput: form.formState.isDirty || changes.players !== undefined,
    repeatOuting: members && activeSeasons && !changes.players ? repeatOuting : null,
    updateFields,
    selectGroup(selectedGroupId) {
      // Member ids belong to one group, so in another the same people are found by name.
      const namedPlayers = changes.players?.map((player) => ({ ...player, memberId: null }));
      updateFields({ groupId: selectedGroupId, seasonId: null, players: namedPlayers });
    },
    async createOuting(details) {
      const request = { outingId, groupId, details, seasonId, sponsors, players: players.map(toNewPlayer) };
      return (await callFunction(createOutingCallable, request)).outingId;
    },
  };
}
