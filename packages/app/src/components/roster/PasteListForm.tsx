import { formatHandicapIndex } from "@turncard/lib/handicap/handicapText";
import { type ListedPlayer, parsePlayerList } from "@turncard/lib/roster/parsePlayerList";
import { canBeLastNameFirst } from "@turncard/lib/roster/readPlayerLines";
import { formatCount, joinDetails } from "@turncard/lib/text/phrases";
import { EMPTY_VALUE } from "@turncard/lib/text/scores";
import { type ReactNode, useMemo, useState } from "react";
import { useStore } from "zustand";
import { ExpandableList } from "@/components/common/ExpandableList";
import { useAction } from "@/hooks/useAction";
import { useSetupDraftStore } from "@/hooks/useSetupDraftStore";
import { useSheetDiscardConfirmation } from "@/hooks/useSheetDiscardConfirmation";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { SwitchRow } from "@/ui/SwitchRow";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";

interface PasteListFormProps {
  onAdd(players: ListedPlayer[]): Promise<void>;
}

function renderPlayer({ name, handicapIndex, email, foursome }: ListedPlayer): ReactNode {
  return (
    <ListRow
      key={name}
      title={name}
      subtitle={joinDetails(foursome !== null && `Foursome ${foursome}`, email)}
      trailing={
        <Text variant="numberSmall" color="muted">
          {handicapIndex === null ? EMPTY_VALUE : formatHandicapIndex(handicapIndex)}
        </Text>
      }
    />
  );
}

/** Previews how a pasted list was read before anyone is added. */
export function PasteListForm({ onAdd }: PasteListFormProps): ReactNode {
  const draftStore = useSetupDraftStore();
  const text = useStore(draftStore, (state) => state.playerListText);
  useSheetDiscardConfirmation(text !== "");
  const [isLastNameFirst, setIsLastNameFirst] = useState(false);
  const isAmbiguous = canBeLastNameFirst(text);
  const { title, players, errorMessages } = useMemo(
    () => parsePlayerList(text, { isLastNameFirst: isAmbiguous && isLastNameFirst }),
    [text, isAmbiguous, isLastNameFirst],
  );
  const addPlayers = useAction(() => onAdd(players));
  const [firstError, ...otherErrors] = errorMessages;

  function getHint(): string {
    if (players.length === 0 && text.trim() !== "") return "No names here yet. Put each player on their own line.";
    if (title) return `“${title}” looks like a title, so it's left out. If it's a player, move it down a line.`;
    return "From a text or a spreadsheet. Handicaps, emails and foursomes are optional.";
  }

  return (
    <>
      <TextField
        label="Players"
        placeholder={"Sam Whitlock 12.4\nCal Foster +1\nJo Lindqvist"}
        hint={getHint()}
        errorMessage={
          otherErrors.length > 0 ? `${firstError} ${otherErrors.length} more to fix after this.` : firstError
        }
        value={text}
        onChangeText={(playerListText) => draftStore.setState({ playerListText })}
        multiline
        numberOfLines={4}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {isAmbiguous && (
        <ListGroup>
          <SwitchRow
            title="Last names come first"
            subtitle="Reads “Whitlock, Sam” as one player."
            isOn={isLastNameFirst}
            onChange={setIsLastNameFirst}
          />
        </ListGroup>
      )}
      <ErrorBanner message={addPlayers.errorMessage} />
      <Button
        label={players.length > 0 ? `Add ${formatCount(players.length, "player")}` : "Add players"}
        isDisabled={players.length === 0 || firstError !== undefined}
        isPending={addPlayers.isPending}
        onPress={addPlayers.run}
      />
      {players.length > 0 && <ExpandableList items={players} collapsedCount={8} renderItem={renderPlayer} />}
    </>
  );
}
