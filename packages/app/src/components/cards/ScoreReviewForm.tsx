import {
  answerQuestion,
  getMismatchQuestion,
  getOpenQuestions,
  getPostedDifferences,
  keepPostedScores,
  type ReviewQuestion,
  type RowReview,
} from "@turncard/lib/review/reviewCard";
import { describeMismatch } from "@turncard/lib/review/reviewText";
import type { RowDrafts } from "@turncard/lib/review/rowDrafts";
import type { ScoreValue } from "@turncard/lib/schema/score";
import type { Hole } from "@turncard/lib/scoring/holes";
import { formatCount } from "@turncard/lib/text/phrases";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import type { Action } from "@/hooks/useAction";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { Row } from "@/ui/Row";
import { ScreenBody } from "@/ui/ScreenBody";
import { Text } from "@/ui/Text";
import type { ReviewPhoto } from "./PhotoCrop";
import { PostedDifferences } from "./PostedDifferences";
import { QuestionSheet } from "./QuestionSheet";
import { ReviewGrid } from "./ReviewGrid";

interface ScoreReviewFormProps {
  rows: readonly RowReview[];
  holes: readonly Hole[];
  photo: ReviewPhoto;
  confirm: Action<[]>;
  /** Receives the drafts that changed. */
  onChange(drafts: RowDrafts): void;
  onChangeRows(): void;
  onOpenPhoto(): void;
}

/** The second step of Review: the grid of read scores and its questions. */
export function ScoreReviewForm({
  rows,
  holes,
  photo,
  confirm,
  onChange,
  onChangeRows,
  onOpenPhoto,
}: ScoreReviewFormProps): ReactNode {
  // "openQuestions" goes through all of them in turn.
  const [selection, setSelection] = useState<ReviewQuestion | "openQuestions">();
  const openQuestions = getOpenQuestions(rows);
  const shownQuestion = selection === "openQuestions" ? openQuestions[0] : selection;
  if (selection && !shownQuestion) setSelection(undefined);

  function handleAnswer(question: ReviewQuestion, score: ScoreValue): void {
    onChange({ [question.row.player.entryId]: answerQuestion(question, score) });
    const wasOpen = Boolean(question.mismatch ?? question.cell?.doubt);
    setSelection(wasOpen ? "openQuestions" : undefined);
  }

  const footer = (
    <>
      <ErrorBanner message={confirm.errorMessage} />
      <Row>
        <Button
          variant={openQuestions.length > 0 ? "secondary" : "primary"}
          label="Confirm"
          isPending={confirm.isPending}
          onPress={confirm.run}
          style={styles.button}
        />
        {openQuestions.length > 0 && (
          <Button
            label={`Check ${formatCount(openQuestions.length, "score")}`}
            onPress={() => setSelection("openQuestions")}
            style={styles.button}
          />
        )}
      </Row>
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <PostedDifferences
        differences={getPostedDifferences(rows)}
        onSelect={setSelection}
        onKeepPosted={() => onChange(keepPostedScores(rows))}
      />
      {rows.flatMap((row) =>
        row.mismatches.map((mismatch) => (
          <Banner
            key={`${row.player.entryId}:${mismatch.name}`}
            icon="not-equal-variant"
            message={describeMismatch(row, mismatch)}
            onPress={() => setSelection(getMismatchQuestion(row, mismatch))}
          />
        )),
      )}
      <ReviewGrid rows={rows} holes={holes} onSelect={setSelection} />
      <Text variant="caption" color="muted" align="center">
        Tap any score to change it.
      </Text>
      <Row>
        <Button
          variant="plain"
          isCompact
          icon="image-outline"
          label="See photo"
          onPress={onOpenPhoto}
          style={styles.button}
        />
        <Button
          variant="plain"
          isCompact
          icon="swap-vertical"
          label="Change rows"
          onPress={onChangeRows}
          style={styles.button}
        />
      </Row>
      {shownQuestion && (
        <QuestionSheet
          question={shownQuestion}
          photo={photo}
          onAnswer={(score) => handleAnswer(shownQuestion, score)}
          onClose={() => setSelection(undefined)}
        />
      )}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
