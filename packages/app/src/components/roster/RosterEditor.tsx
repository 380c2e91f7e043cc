import { FlashList } from "@shopify/flash-list";
import { findSitOuts, hasTeams } from "@turncard/lib/games/teams";
import {
  addCandidates,
  assignStartHoles,
  balanceFoursomes,
  groupFoursomes,
  hasUnevenFoursomes,
  isShotgunStart,
  listHoleNumbers,
} from "@turncard/lib/roster/foursomeArrangement";
import { getPlayerHandicap, type PlayerHandicap, type RosterPlayer } from "@turncard/lib/roster/rosterPlayer";
import { areTeamsRequired, proposeMissingTeams } from "@turncard/lib/roster/rosterTeams";
import { getNameKey } from "@turncard/lib/text/names";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { NumberKeys } from "@/components/course/NumberKeys";
import { useAction } from "@/hooks/useAction";
import { useGroupHandicapIndexes } from "@/hooks/useGroupHandicapIndexes";
import type { Roster } from "@/hooks/useOutingRoster";
import { Button } from "@/ui/Button";
import { Chip } from "@/ui/Chip";
import { EmptyState } from "@/ui/EmptyState";
import { Row } from "@/ui/Row";
import { SearchField } from "@/ui/SearchField";
import { Sheet } from "@/ui/Sheet";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/Toast";
import { AddPlayersBar } from "./AddPlayersBar";
import { PlayerSheet } from "./PlayerSheet";
import { RosterFoursomeCard } from "./RosterFoursomeCard";
import { TeamProposal } from "./TeamProposal";

const MIN_SEARCHABLE_COUNT = 20;

interface RosterEditorProps extends Roster {
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  /** True once a score is in, which hides the controls that rearrange the whole field. */
  hasStarted?: boolean;
  renderPlayerActions?(player: RosterPlayer, closeSheet: () => void): ReactNode;
}

/** Edits players, foursomes, starting holes and teams. It scrolls, so its `ScreenBody` must not. */
export function RosterEditor({
  header,
  hasStarted = false,
  renderPlayerActions,
  ...roster
}: RosterEditorProps): ReactNode {
  const { groupId, details, players, onChange } = roster;
  const getGroupHandicapIndex = useGroupHandicapIndexes(groupId, details.isSim);
  const [selectedPlayerId, setSelectedPlayerId] = useState<string | null>(null);
  const [selectedFoursome, setSelectedFoursome] = useState<number | null>(null);
  const [query, setQuery] = useState("");
  const saveRoster = useAction(async (changedPlayers: RosterPlayer[]) => onChange(changedPlayers), showToast);

  const foursomes = groupFoursomes(players);
  const queryKey = getNameKey(query);
  const matchingFoursomes = foursomes.filter((foursome) =>
    foursome.players.some((player) => getNameKey(player.name).includes(queryKey)),
  );
  const sitOuts = findSitOuts(players, details);
  const isShotgun = isShotgunStart(players);
  const selectedPlayer = players.find((player) => player.id === selectedPlayerId);
  const closePlayerSheet = (): void => setSelectedPlayerId(null);
  const getHandicap = (player: RosterPlayer): PlayerHandicap =>
    getPlayerHandicap(player, details, getGroupHandicapIndex(player.memberId));
  const getPlayingHandicap = (player: RosterPlayer): number => getHandicap(player).playingHandicap;

  function fillRequiredTeams(changedPlayers: RosterPlayer[]): RosterPlayer[] {
    if (hasStarted || !areTeamsRequired(details)) return changedPlayers;
    return proposeMissingTeams(changedPlayers, details, getPlayingHandicap) ?? changedPlayers;
  }

  function setStartHole(startHole: number): void {
    void saveRoster.run(
      players.map((player) => (player.foursome === selectedFoursome ? { ...player, startHole } : player)),
    );
    setSelectedFoursome(null);
  }

  const listHeader = (
    <Stack gap={1.5} style={styles.block}>
      {header}
      <AddPlayersBar
        groupId={groupId}
        isSim={details.isSim}
        players={players}
        onAdd={(candidates) => onChange(fillRequiredTeams(addCandidates(players, candidates, details)))}
      />
      <TeamProposal roster={roster} getPlayingHandicap={getPlayingHandicap} />
      {foursomes.length > 1 && !hasStarted && (
        <Row isWrapping style={styles.arrangement}>
          <Chip
            label="Shotgun start"
            icon={isShotgun ? "check" : "flag-variant-outline"}
            isSelected={isShotgun}
            isDisabled={saveRoster.isPending}
            onPress={() => saveRoster.run(assignStartHoles(players, details.holeRange, !isShotgun))}
          />
          {hasUnevenFoursomes(players) && (
            <Button
              label="Even out"
              accessibilityLabel="Even out the foursomes"
              icon="scale-balance"
              variant="plain"
              isCompact
              onPress={() => saveRoster.run(fillRequiredTeams(balanceFoursomes(players, details.holeRange)))}
            />
          )}
        </Row>
      )}
      {(players.length >= MIN_SEARCHABLE_COUNT || query !== "") && (
        <SearchField label="Find a player" value={query} onChangeText={setQuery} />
      )}
    </Stack>
  );

  return (
    <>
      <FlashList
        data={matchingFoursomes}
        keyboardShouldPersistTaps="handled"
        keyExtractor={({ foursome }) => String(foursome)}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <EmptyState icon="account-group-outline" title={query ? "Nobody has that name" : "No players yet"} />
        }
        ListFooterComponent={
          <Text variant="detail" color="muted" align="center" style={styles.block}>
            Anyone else can join with the outing's code.
          </Text>
        }
        renderItem={({ item }) => (
          <RosterFoursomeCard
            foursome={item}
            hasTeams={hasTeams(details)}
            isScramble={details.format === "scramble"}
            sitOutMessage={sitOuts.find(({ foursome }) => foursome === item.foursome)?.message}
            getHandicap={getHandicap}
            onPressPlayer={(player) => setSelectedPlayerId(player.id)}
            onPressStartHole={() => setSelectedFoursome(item.foursome)}
          />
        )}
      />
      {selectedPlayer && (
        <PlayerSheet
          roster={roster}
          player={selectedPlayer}
          handicap={getHandicap(selectedPlayer)}
          onClose={closePlayerSheet}
        >
          {renderPlayerActions?.(selectedPlayer, closePlayerSheet)}
        </PlayerSheet>
      )}
      {selectedFoursome !== null && (
        <Sheet title={`Foursome ${selectedFoursome} starts on`} onClose={() => setSelectedFoursome(null)}>
          <NumberKeys
            label="Hole"
            values={listHoleNumbers(details.holeRange)}
            columnCount={details.holeRange === "all" ? 6 : 3}
            onPress={setStartHole}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  block: { paddingBottom: theme.getSpacing(1.5) },
  arrangement: { justifyContent: "space-between" },
}));
