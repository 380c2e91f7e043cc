import { getPhotoCrop } from "@turncard/lib/review/photoCrops";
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
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Action } from "@/hooks/useAction";
import { Banner } from "@/ui/Banner";
import { Button } from "@/ui/Button";
import { ErrorBanner } from "@/ui/ErrorBanner";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { ScreenBody } from "@/ui/ScreenBody";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { PhotoCrop, type ReviewPhoto } from "./PhotoCrop";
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
      <Row>
        <Text variant="caption" color="muted" style={styles.hint}>
          Tap a score to edit it.
        </Text>
        <Button variant="plain" isCompact icon="swap-vertical" label="Change rows" onPress={onChangeRows} />
      </Row>
      {photo.uri !== undefined && (
        <Touchable aria-label="See photo" onPress={onOpenPhoto}>
          <PhotoCrop photo={photo} crop={getPhotoCrop(photo.layout)} accessibilityLabel="The card in the photo" />
          <View style={styles.zoomBadge}>
            <Icon name="magnify-plus-outline" color="onHeader" />
          </View>
        </Touchable>
      )}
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

const styles = StyleSheet.create((theme) => ({
  button: { flexGrow: 1, flexShrink: 1 },
  hint: { flex: 1, paddingLeft: theme.getSpacing(1) },
  zoomBadge: {
    position: "absolute",
    top: theme.getSpacing(1),
    right: theme.getSpacing(1),
    padding: theme.getSpacing(0.75),
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.header,
  },
}));
