import { type CardCell, type CourseCard, getCardStrokeIndexes } from "@turncard/lib/courses/courseCard";
import { PAR_VALUES } from "@turncard/lib/schema/course";
import { HOLES_PER_COURSE } from "@turncard/lib/scoring/holes";
import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { NumberKeys } from "./NumberKeys";

const STROKE_INDEX_VALUES = range(1, HOLES_PER_COURSE + 1);

interface CourseKeypadProps {
  card: CourseCard;
  cell: CardCell;
  onEnter(value: number): void;
}

export function CourseKeypad({ card, cell, onEnter }: CourseKeypadProps): ReactNode {
  const isPar = cell.row === "pars";
  const label = isPar ? "Par" : "Stroke index";
  return (
    <Stack gap={0.75}>
      <Row isWrapping>
        <Text variant="detailStrong" aria-live="polite">
          {label} for hole {cell.holeIndex + 1}
        </Text>
        {!isPar && (
          <Text variant="caption" color="muted">
            “HCP” on most cards
          </Text>
        )}
      </Row>
      <NumberKeys
        label={label}
        values={isPar ? PAR_VALUES : STROKE_INDEX_VALUES}
        usedValues={isPar ? [] : getCardStrokeIndexes(card)}
        columnCount={6}
        onPress={onEnter}
      />
    </Stack>
  );
}
