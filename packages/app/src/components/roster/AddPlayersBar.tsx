import { RequestError } from "@turncard/lib/errors/RequestError";
import { LIMITS } from "@turncard/lib/limits";
import type { ListedPlayer } from "@turncard/lib/roster/parsePlayerList";
import { createPlayerLookup, type PlayerCandidate, type PlayerIdentity } from "@turncard/lib/roster/rosterPlayer";
import { isCurrentMember, type Member } from "@turncard/lib/schema/group";
import { getNameKey } from "@turncard/lib/text/names";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { getMembersSource } from "@/api/groupSources";
import { FormSheet } from "@/components/common/FormSheet";
import { ActionTile } from "@/components/home/ActionTile";
import { useGroupHandicapIndexes } from "@/hooks/useGroupHandicapIndexes";
import { useLiveData } from "@/hooks/useLiveData";
import { useSetupDraftStore } from "@/hooks/useSetupDraftStore";
import { Row } from "@/ui/Row";
import { GuestForm } from "./GuestForm";
import { MemberPicker } from "./MemberPicker";
import { PasteListForm } from "./PasteListForm";

const SHEET_TITLES = { members: "Who's playing?", guest: "Add by name", list: "Paste a list" };

interface AddPlayersBarProps {
  groupId: string | null;
  isSim: boolean;
  /** The players who are already listed. */
  players: readonly PlayerIdentity[];
  /** A pasted list can name a player who is already listed. */
  onAdd(candidates: PlayerCandidate[]): unknown;
}

function createCandidate(player: ListedPlayer, member: Member | undefined): PlayerCandidate {
  const identity = { name: member?.name ?? player.name, memberId: member?.id ?? null, userId: member?.userId ?? null };
  return { ...player, ...identity, id: randomUUID() };
}

/** The three ways to add players: from the group, by name and from a pasted list. */
export function AddPlayersBar({ groupId, isSim, players, onAdd }: AddPlayersBarProps): ReactNode {
  const allMembers = useLiveData(groupId === null ? null : getMembersSource(groupId)).value ?? [];
  const getHandicapIndex = useGroupHandicapIndexes(groupId, isSim);
  const draftStore = useSetupDraftStore();
  const [sheet, setSheet] = useState<keyof typeof SHEET_TITLES | null>(null);
  const members = allMembers.filter(isCurrentMember);
  const findListedPlayer = createPlayerLookup(players);
  const unlistedMembers = members.filter(({ id, name }) => !findListedPlayer({ memberId: id, name }));

  function closeSheet(): void {
    if (sheet === "list") draftStore.setState({ playerListText: "" });
    setSheet(null);
  }

  function resolveName(player: ListedPlayer): PlayerCandidate {
    const nameKey = getNameKey(player.name);
    const namesakes = members.filter((member) => member.nameKey === nameKey);
    return createCandidate(player, namesakes.length === 1 ? namesakes[0] : undefined);
  }

  async function addCandidates(candidates: PlayerCandidate[]): Promise<void> {
    const playerCount = players.length + candidates.filter((candidate) => !findListedPlayer(candidate)).length;
    if (playerCount > LIMITS.playersPerOuting) {
      throw new RequestError("tooManyPlayers", `playerCount ${playerCount} exceeds ${LIMITS.playersPerOuting}`);
    }
    await onAdd(candidates);
    // The guest form stays open for the next name.
    if (sheet !== "guest") closeSheet();
  }

  function addMembers(selectedMembers: readonly Member[]): Promise<void> {
    const blankFields = { handicapIndex: null, email: null, foursome: null };
    return addCandidates(
      selectedMembers.map((member) => createCandidate({ ...blankFields, name: member.name }, member)),
    );
  }

  return (
    <Row>
      {unlistedMembers.length > 0 && (
        <ActionTile icon="account-group-outline" label="From group" onPress={() => setSheet("members")} />
      )}
      <ActionTile icon="account-plus-outline" label={SHEET_TITLES.guest} onPress={() => setSheet("guest")} />
      <ActionTile icon="content-paste" label={SHEET_TITLES.list} onPress={() => setSheet("list")} />
      {sheet && (
        <FormSheet title={SHEET_TITLES[sheet]} onClose={closeSheet}>
          {sheet === "members" && (
            <MemberPicker members={unlistedMembers} getHandicapIndex={getHandicapIndex} onAdd={addMembers} />
          )}
          {sheet === "guest" && <GuestForm players={players} onAdd={(guest) => addCandidates([resolveName(guest)])} />}
          {sheet === "list" && (
            <PasteListForm onAdd={(listedPlayers) => addCandidates(listedPlayers.map(resolveName))} />
          )}
        </FormSheet>
      )}
    </Row>
  );
}
