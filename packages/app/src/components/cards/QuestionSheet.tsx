import type { PhotoBox } from "@turncard/lib/review/cardReading";
import { getCellCrop } from "@turncard/lib/review/photoCrops";
import type { ReviewQuestion } from "@turncard/lib/review/reviewCard";
import { describeQuestion, getQuestionTitle } from "@turncard/lib/review/reviewText";
import { getScoreChoices } from "@turncard/lib/review/scoreChoices";
import type { ScoreValue } from "@turncard/lib/schema/score";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ScoreKeypad } from "@/components/scoring/ScoreKeypad";
import { Button } from "@/ui/Button";
import { playSelectionHaptic } from "@/ui/haptics";
import { Row } from "@/ui/Row";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { DigitChips } from "./DigitChips";
import { PhotoCrop, type ReviewPhoto } from "./PhotoCrop";

interface QuestionSheetProps {
  question: ReviewQuestion;
  photo: ReviewPhoto;
  onAnswer(score: ScoreValue): void;
  onClose(): void;
}

function findPhotoBox({ row: { candidate }, cell, mismatch }: ReviewQuestion): PhotoBox | null | undefined {
  if (cell) return candidate.cellBoxes[cell.hole.number - 1];
  return { out: candidate.outBox, in: candidate.inBox, total: candidate.totalBox }[mismatch.name];
}

/** One tap answers `question`. The sheet stays open while the caller passes the next one. */
export function QuestionSheet({ question, photo, onAnswer, onClose }: QuestionSheetProps): ReactNode {
  const [isKeypadShown, setIsKeypadShown] = useState(false);
  const { cell, mismatch } = question;
  const box = findPhotoBox(question);

  function submitAnswer(score: ScoreValue): void {
    setIsKeypadShown(false);
    onAnswer(score);
  }

  function handleChipPress(strokes: number): void {
    playSelectionHaptic();
    submitAnswer(strokes);
  }

  function renderAlternativeAnswer(): ReactNode {
    if (!cell) return <Button label="The total on the card is wrong" onPress={() => submitAnswer(null)} />;
    if (mismatch && cell.score !== null) {
      return <Button variant="plain" label="The total on the card is wrong" onPress={() => submitAnswer(cell.score)} />;
    }
    const canBeBlank = cell.postedScore === null && !isKeypadShown;
    return canBeBlank && <Button variant="plain" label="No score on this hole" onPress={() => submitAnswer(null)} />;
  }

  return (
    <Sheet title={getQuestionTitle(question)} onClose={onClose}>
      <Row gap={2}>
        {box && (
          <View style={styles.crop}>
            <PhotoCrop photo={photo} crop={getCellCrop(box, photo.layout)} accessibilityLabel="The cell in the photo" />
          </View>
        )}
        <Text color="muted" aria-live="polite" style={styles.description}>
          {describeQuestion(question)}
        </Text>
      </Row>
      {cell && isKeypadShown && <ScoreKeypad onEnter={submitAnswer} />}
      {cell && !isKeypadShown && (
        <DigitChips
          choices={getScoreChoices(cell, mismatch)}
          onSelect={handleChipPress}
          onShowAll={() => setIsKeypadShown(true)}
        />
      )}
      {renderAlternativeAnswer()}
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  crop: { width: theme.getSpacing(13), borderRadius: theme.radius.medium, overflow: "hidden" },
  description: { flex: 1 },
}));
