import { createOutingCallable } from "@turncard/lib/callables/outings";
import type { StoredOutingDraft } from "@turncard/lib/outings/outingDraft";
import { changeOutingDate, toOutingFormValues } from "@turncard/lib/outings/outingForm";
import { fitStartHole } from "@turncard/lib/roster/foursomeArrangement";
import { repeatRoster } from "@turncard/lib/roster/repeatRoster";
import { resolveDraftMembers } from "@turncard/lib/roster/resolveDraftMembers";
import { createDraftPlayer, type RosterPlayer, toNewPlayer } from "@turncard/lib/roster/rosterPlayer";
import type { Entry } from "@turncard/lib/schema/entry";
import type { Group } from "@turncard/lib/schema/group";
import type { Outing, OutingDetails } from "@turncard/lib/schema/outing";
import { getFullName } from "@turncard/lib/text/names";
import { useEffect, useState } from "react";
import { getActiveSeasonsSource } from "@/api/competitionSources";
import { getMembersSource } from "@/api/groupSources";
import { useCurrentUser } from "./useCurrentUser";
import { useLiveData } from "./useLiveData";
import { type OutingForm, useOutingForm } from "./useOutingForm";
import { useSession } from "./useSession";
import { useSetupDraftStore } from "./useSetupDraftStore";

/** The parts of a new outing that `OutingForm` does not hold. */
type DraftFields = Pick<StoredOutingDraft, "groupId" | "seasonId" | "sponsors" | "players">;

export interface OutingDraftInput {
  /** The groups that the user captains. The first is used when the draft names none of them. */
  groups: readonly Group[];
  /** Read on the first render only. */
  initialDraft: StoredOutingDraft;
  /** True when `initialDraft` holds the captain's earlier input. */
  isResumed: boolean;
}

export interface OutingDraft extends DraftFields {
  form: OutingForm;
  players: RosterPlayer[];
  hasInput: boolean;
  /** False for a scramble, which has no individual scores. */
  canHaveSeason: boolean;
  /** Null until the group has loaded, and once there is a roster that it would replace. */
  repeatOuting: ((outing: Outing, entries: readonly Entry[]) => void) | null;
  updateFields(changes: Partial<DraftFields>): void;
  deleteStoredDraft(): void;
  /** Resolves to the outing's id, which is the same for every retry. */
  createOuting(details: OutingDetails): Promise<string>;
}

/** Holds a new outing across the steps of Create Outing, and stores it on the phone at each change. */
export function useOutingDraft({ groups, initialDraft, isResumed }: OutingDraftInput): OutingDraft {
  const user = useCurrentUser();
  const { callFunction } = useSession();
  const draftStore = useSetupDraftStore();
  const form = useOutingForm(initialDraft.formValues);
  const [fields, setFields] = useState<Omit<StoredOutingDraft, "formValues">>(initialDraft);
  const { outingId, sponsors } = fields;
  const groupId = (groups.find(({ id }) => id === fields.groupId) ?? groups[0])?.id ?? null;
  const members = useLiveData(groupId === null ? null : getMembersSource(groupId)).value;
  const activeSeasons = useLiveData(groupId === null ? null : getActiveSeasonsSource(groupId)).value;

  const [holeRange, gameConfig] = form.watch(["holeRange", "gameConfig"]);
  const canHaveSeason = gameConfig.format !== "scramble";
  const seasonId = canHaveSeason && groupId !== null ? fields.seasonId : null;
  const captain = { id: user.id, userId: user.id, name: getFullName(user), foursome: 1, startHole: 1 };
  const players = resolveDraftMembers(fields.players ?? [createDraftPlayer(captain)], members ?? [], user.id).map(
    (player) => ({ ...player, startHole: fitStartHole(player.startHole, holeRange) }),
  );
  const hasInput = isResumed || form.formState.isDirty || fields.players !== null || sponsors.length > 0;

  useEffect(() => {
    function storeDraft(): void {
      draftStore.setState({ outing: hasInput ? { ...fields, formValues: form.getValues() } : null });
    }
    storeDraft();
    return form.subscribe({ formState: { values: true }, callback: storeDraft });
  }, [draftStore, form, fields, hasInput]);

  function deleteStoredDraft(): void {
    draftStore.setState({ outing: null });
  }

  function updateFields(changes: Partial<DraftFields>): void {
    setFields((previousFields) => ({ ...previousFields, ...changes }));
  }

  function repeatOuting(outing: Outing, entries: readonly Entry[]): void {
    const seasons = activeSeasons?.filter((season) => season.isSim === outing.isSim) ?? [];
    const season = seasons.find(({ id }) => id === fields.seasonId) ?? seasons.find(({ id }) => id === outing.seasonId);
    form.reset(changeOutingDate(toOutingFormValues(outing), form.getValues("date")));
    updateFields({
      players: repeatRoster(entries, members ?? []),
      seasonId: season?.id ?? null,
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
    hasInput,
    repeatOuting: members && activeSeasons && fields.players === null ? repeatOuting : null,
    updateFields,
    deleteStoredDraft,
    async createOuting(details) {
      const request = { outingId, groupId, details, seasonId, sponsors, players: players.map(toNewPlayer) };
      await callFunction(createOutingCallable, request);
      deleteStoredDraft();
      return outingId;
    },
  };
}
