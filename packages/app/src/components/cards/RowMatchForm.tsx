import type { CardReading } from "@turncard/lib/review/cardReading";
import type { RowReview } from "@turncard/lib/review/reviewCard";
import { formatFirstScores } from "@turncard/lib/review/reviewText";
import { assignCandidate, createRowDraft, type RowDrafts } from "@turncard/lib/review/rowDrafts";
import type { RoundPlayer } from "@turncard/lib/scoring/round";
import { joinDetails } from "@turncard/lib/text/phrases";
import { type ReactNode, useState } from "react";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { ScreenBody } from "@/ui/ScreenBody";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import type { ReviewPhoto } from "./PhotoCrop";
import { RowCrop } from "./RowCrop";
import { RowSheet } from "./RowSheet";

interface RowMatchFormProps {
  reading: CardReading;
  photo: ReviewPhoto;
  players: readonly RoundPlayer[];
  /** The players who have a row. */
  rows: readonly RowReview[];
  drafts: RowDrafts;
  foursomePicker: ReactNode;
  onChange(drafts: RowDrafts): void;
  onContinue(): void;
  onTypeScores(): void;
}

function describeRow(row: RowReview | undefined): string {
  if (!row) return "Not on this card";
  return joinDetails(formatFirstScores(row.interpretation), row.notation === "toPar" && "Written to par");
}

/** The first step of Review: each player beside the crop of the row that is taken to be theirs. */
export function RowMatchForm({
  reading,
  photo,
  players,
  rows,
  drafts,
  foursomePicker,
  onChange,
  onContinue,
  onTypeScores,
}: RowMatchFormProps): ReactNode {
  const [editedEntryId, setEditedEntryId] = useState<string>();
  const editedPlayer = players.find(({ entryId }) => entryId === editedEntryId);

  function renderPlayer({ entryId, name }: RoundPlayer): ReactNode {
    const row = rows.find(({ player }) => player.entryId === entryId);
    return (
      <Touchable
        key={entryId}
        aria-label={`${name}: ${describeRow(row)}. Change row`}
        onPress={() => setEditedEntryId(entryId)}
      >
        <Card padding={1.5} gap={1}>
          <Row>
            <Stack isFlexible>
              <Text variant="bodyStrong" numberOfLines={1}>
                {name}
              </Text>
              <Text variant="numberCaption" color={row ? "muted" : "warning"}>
                {describeRow(row)}
              </Text>
            </Stack>
            <Text variant="detailStrong" color="brand">
              Change
            </Text>
          </Row>
          {row && <RowCrop photo={photo} candidate={row.candidate} />}
        </Card>
      </Touchable>
    );
  }

  return (
    <ScreenBody footer={<Button label="These rows are right" isDisabled={rows.length === 0} onPress={onContinue} />}>
      {players.map(renderPlayer)}
      <Stack>
        {foursomePicker}
        <Button
          variant="plain"
          isCompact
          icon="pencil-outline"
          label="Type the scores instead"
          onPress={onTypeScores}
        />
      </Stack>
      {editedPlayer && (
        <RowSheet
          player={editedPlayer}
          candidates={reading.rows}
          rows={rows}
          photo={photo}
          onSelectCandidate={(candidateIndex) => {
            onChange(assignCandidate(drafts, editedPlayer.entryId, candidateIndex));
            setEditedEntryId(undefined);
          }}
          onSelectNotation={({ draft }, notation) =>
            onChange({ ...drafts, [editedPlayer.entryId]: { ...createRowDraft(draft.candidateIndex), notation } })
          }
          onClose={() => setEditedEntryId(undefined)}
        />
      )}
    </ScreenBody>
  );
}
