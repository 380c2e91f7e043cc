import { formatHandicapIndex } from "@turncard/lib/handicap/handicapText";
import type { Member } from "@turncard/lib/schema/group";
import { getNameKey } from "@turncard/lib/text/names";
import { formatCount } from "@turncard/lib/text/phrases";
import { sortBy, union, xor } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useAction } from "@/hooks/useAction";
import { useSheetDiscardConfirmation } from "@/hooks/useSheetDiscardConfirmation";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { Icon } from "@/ui/Icon";
import { ListGroup } from "@/ui/ListGroup";
import { ListRow } from "@/ui/ListRow";
import { Row } from "@/ui/Row";
import { SearchField } from "@/ui/SearchField";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";

const MIN_SEARCHABLE_COUNT = 12;
/** A sheet renders every row, so a larger group is reached by search. */
const MAX_ROW_COUNT = 60;

interface MemberPickerProps {
  members: readonly Member[];
  getHandicapIndex(memberId: string): number | null;
  /** Receives the members in the order in which they were selected. */
  onAdd(members: Member[]): Promise<void>;
}

export function MemberPicker({ members, getHandicapIndex, onAdd }: MemberPickerProps): ReactNode {
  const [query, setQuery] = useState("");
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  useSheetDiscardConfirmation(selectedIds.length > 0);
  const addMembers = useAction(() =>
    onAdd(selectedIds.flatMap((id) => members.find((member) => member.id === id) ?? [])),
  );
  const queryKey = getNameKey(query);
  const matches = sortBy(members, ["nameKey"]).filter((member) => member.nameKey.includes(queryKey));
  const matchIds = matches.map((member) => member.id);
  const areAllSelected = selectedIds.length > 0 && matchIds.every((id) => selectedIds.includes(id));

  function renderMember({ id, name }: Member): ReactNode {
    const isSelected = selectedIds.includes(id);
    const handicapIndex = getHandicapIndex(id);
    return (
      <ListRow
        key={id}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={name}
        title={name}
        leading={
          <Icon
            name={isSelected ? "checkbox-marked" : "checkbox-blank-outline"}
            size={24}
            color={isSelected ? "brand" : "outline"}
          />
        }
        trailing={
          <Text variant="numberSmall" color="muted">
            {handicapIndex !== null && formatHandicapIndex(handicapIndex)}
          </Text>
        }
        hasChevron={false}
        onPress={() => setSelectedIds(xor(selectedIds, [id]))}
      />
    );
  }

  return (
    <>
      {members.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label="Search the group" value={query} onChangeText={setQuery} />
      )}
      <Row>
        <Button
          label={areAllSelected ? "Clear" : "Select all"}
          variant="secondary"
          onPress={() => setSelectedIds(areAllSelected ? [] : union(selectedIds, matchIds))}
        />
        <Stack isFlexible>
          <Button
            label={selectedIds.length > 0 ? `Add ${formatCount(selectedIds.length, "player")}` : "Add players"}
            isDisabled={selectedIds.length === 0}
            isPending={addMembers.isPending}
            onPress={addMembers.run}
          />
        </Stack>
      </Row>
      <ErrorBanner message={addMembers.errorMessage} />
      <ListGroup>{matches.slice(0, MAX_ROW_COUNT).map(renderMember)}</ListGroup>
      {(matches.length === 0 || matches.length > MAX_ROW_COUNT) && (
        <Text variant="detail" color="muted" align="center">
          {matches.length === 0
            ? "Nobody left to add has that name."
            : `Search to find ${matches.length - MAX_ROW_COUNT} more.`}
        </Text>
      )}
    </>
  );
}
