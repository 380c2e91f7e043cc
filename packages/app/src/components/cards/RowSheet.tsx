import type { Notation, RowReading } from "@turncard/lib/review/cardReading";
import type { RowReview } from "@turncard/lib/review/reviewCard";
import { formatFirstScores } from "@turncard/lib/review/reviewText";
import type { RoundPlayer } from "@turncard/lib/scoring/round";
import { joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { ListSection } from "@/components/common/ListSection";
import { Icon } from "@/ui/Icon";
import { RadioRow } from "@/ui/RadioRow";
import { Section } from "@/ui/Section";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Sheet } from "@/ui/Sheet";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import type { ReviewPhoto } from "./PhotoCrop";
import { RowCrop } from "./RowCrop";

const NOTATION_OPTIONS: { value: Notation; label: string }[] = [
  { value: "strokes", label: "Strokes" },
  { value: "toPar", label: "To par" },
];

interface RowSheetProps {
  player: RoundPlayer;
  candidates: readonly RowReading[];
  rows: readonly RowReview[];
  photo: ReviewPhoto;
  /** Receives null when the player is not on the card. */
  onSelectCandidate(candidateIndex: number | null): void;
  onSelectNotation(row: RowReview, notation: Notation): void;
  onClose(): void;
}

/** Chooses one player's row among all that the reader found, and how its scores are written. */
export function RowSheet({
  player,
  candidates,
  rows,
  photo,
  onSelectCandidate,
  onSelectNotation,
  onClose,
}: RowSheetProps): ReactNode {
  const ownRow = rows.find((row) => row.player.entryId === player.entryId);

  function renderCandidate(candidate: RowReading, candidateIndex: number): ReactNode {
    const assignedRow = rows.find((row) => row.candidate === candidate);
    const isSelected = candidate === ownRow?.candidate;
    const description = joinDetails(
      formatFirstScores(assignedRow?.interpretation ?? candidate.interpretations[candidate.notation]),
      assignedRow && !isSelected && `Swap with ${assignedRow.label}`,
    );
    return (
      <Touchable
        key={candidateIndex}
        role="radio"
        aria-checked={isSelected}
        aria-label={description}
        onPress={() => onSelectCandidate(candidateIndex)}
        style={styles.candidate}
      >
        <Icon
          name={isSelected ? "check-circle" : "circle-outline"}
          size={24}
          color={isSelected ? "brand" : "outline"}
        />
        <Stack gap={0.5} isFlexible>
          <RowCrop photo={photo} candidate={candidate} />
          <Text variant="numberCaption" color="muted">
            {description}
          </Text>
        </Stack>
      </Touchable>
    );
  }

  return (
    <Sheet title={player.name} onClose={onClose}>
      {ownRow && (
        <Section title="Scores are written as">
          <SegmentedControl
            options={NOTATION_OPTIONS}
            value={ownRow.notation}
            onChange={(notation) => notation !== ownRow.notation && onSelectNotation(ownRow, notation)}
          />
        </Section>
      )}
      <ListSection title="Row on the card">
        {candidates.map(renderCandidate)}
        <RadioRow title="Not on this card" isSelected={!ownRow} onPress={() => onSelectCandidate(null)} />
      </ListSection>
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  candidate: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.getSpacing(1.5),
    paddingHorizontal: theme.getSpacing(2),
    paddingVertical: theme.getSpacing(1.25),
  },
}));
