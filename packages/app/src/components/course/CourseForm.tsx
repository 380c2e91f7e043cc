import {
  type CardCell,
  type CourseCard,
  type CourseHoles,
  createCourseCard,
  findEmptyCell,
  findNextCell,
  getCardStrokeIndexes,
  setCellValue,
} from "@turncard/lib/courses/courseCard";
import { describeDuplicateStrokeIndex } from "@turncard/lib/schema/course";
import { HOLES_PER_COURSE, HOLES_PER_NINE } from "@turncard/lib/scoring/holes";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useController } from "react-hook-form";
import { Keyboard, type ScrollView } from "react-native";
import { FieldColumns } from "@/components/common/FieldColumns";
import { FormSheet } from "@/components/common/FormSheet";
import { CourseCardGrid } from "@/components/course/CourseCardGrid";
import { CourseKeypad } from "@/components/course/CourseKeypad";
import { PasteCardForm } from "@/components/course/PasteCardForm";
import { useCourseForm } from "@/hooks/useCourseForm";
import { useIsKeyboardVisible } from "@/hooks/useIsKeyboardVisible";
import { useRootNavigation } from "@/navigators/rootStack";
import type { CourseEditorRequest } from "@/stores/courseEditorStore";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { FormTextField } from "@/ui/FormTextField";
import { Row } from "@/ui/Row";
import { ScreenBody } from "@/ui/ScreenBody";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Stack } from "@/ui/Stack";

const HOLE_COUNT_OPTIONS = [HOLES_PER_COURSE, HOLES_PER_NINE].map((value) => ({ value, label: `${value} holes` }));

export function CourseForm({ course, suggestedName, onSave }: CourseEditorRequest): ReactNode {
  const navigation = useRootNavigation();
  const { control, handleSubmit, formState } = useCourseForm(course, suggestedName);
  const { value: card, onChange: setCard } = useController({ control, name: "card" }).field;
  const [requestedCell, setRequestedCell] = useState<CardCell | null>(null);
  const [isPasting, setIsPasting] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollViewRef = useRef<ScrollView>(null);
  const emptyCell = findEmptyCell(card);
  const selectedCell = requestedCell ?? emptyCell;

  // Going back waits for the render that switches the discard confirmation off.
  const { isSubmitSuccessful } = formState;
  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

  // The keypad's height depends on the cell, and an error above it takes more of the screen.
  function revealGrid(): void {
    if (requestedCell && !isKeyboardVisible) scrollViewRef.current?.scrollToEnd();
  }

  function selectCell(cell: CardCell | null): void {
    Keyboard.dismiss();
    setRequestedCell(cell);
    if (cell) scrollViewRef.current?.scrollToEnd();
  }

  function changeCard(changedCard: CourseCard, nextCell: CardCell | null = null): void {
    setCard(changedCard);
    selectCell(nextCell);
  }

  function pasteHoles(holes: CourseHoles): void {
    const pastedCard = createCourseCard(holes);
    changeCard({
      holeCount: pastedCard.holeCount,
      pars: (holes.pars.length > 0 ? pastedCard : card).pars,
      strokeIndexes: (holes.strokeIndexes.length > 0 ? pastedCard : card).strokeIndexes,
    });
    setIsPasting(false);
  }

  const footer = (
    <>
      <ErrorBanner message={describeDuplicateStrokeIndex(getCardStrokeIndexes(card))} />
      {selectedCell && !isKeyboardVisible && (
        <CourseKeypad
          card={card}
          cell={selectedCell}
          onEnter={(value) => changeCard(setCellValue(card, selectedCell, value), findNextCell(card, selectedCell))}
        />
      )}
      {!emptyCell && <Button label="Use this course" onPress={handleSubmit((values) => onSave(values))} />}
    </>
  );

  return (
    <>
      <ScreenBody scrollViewRef={scrollViewRef} onScrollViewLayout={revealGrid} footer={footer}>
        <FormTextField control={control} name="name" label="Course name" autoCapitalize="words" returnKeyType="done" />
        <FieldColumns>
          <FormTextField control={control} name="rating" label="Rating" placeholder="Optional" inputMode="decimal" />
          <FormTextField control={control} name="slope" label="Slope" placeholder="Optional" inputMode="numeric" />
        </FieldColumns>
        <Row>
          <Stack isFlexible>
            <SegmentedControl
              options={HOLE_COUNT_OPTIONS}
              value={card.holeCount}
              onChange={(holeCount) => changeCard({ ...card, holeCount })}
            />
          </Stack>
          <Button label="Paste" icon="content-paste" variant="secondary" isCompact onPress={() => setIsPasting(true)} />
        </Row>
        <CourseCardGrid card={card} selectedCell={selectedCell} onSelectCell={selectCell} />
      </ScreenBody>
      {isPasting && (
        <FormSheet title="Paste a scorecard" onClose={() => setIsPasting(false)}>
          <PasteCardForm onPaste={pasteHoles} />
        </FormSheet>
      )}
    </>
  );
}
