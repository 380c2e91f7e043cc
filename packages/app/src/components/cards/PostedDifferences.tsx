import type { CellQuestion, ReviewQuestion } from "@turncard/lib/review/reviewCard";
import { getQuestionTitle } from "@turncard/lib/review/reviewText";
import { formatCount } from "@turncard/lib/text/phrases";
import { type ReactNode, useState } from "react";
import { ListSection } from "@/components/common/ListSection";
import { Button } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

const COLLAPSED_ROW_COUNT = 4;

interface PostedDifferencesProps {
  differences: readonly CellQuestion[];
  onSelect(question: ReviewQuestion): void;
  onKeepPosted(): void;
}

/** Lists the posted scores that Confirm would replace. */
export function PostedDifferences({ differences, onSelect, onKeepPosted }: PostedDifferencesProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (differences.length === 0) return null;
  const shownDifferences = isExpanded ? differences : differences.slice(0, COLLAPSED_ROW_COUNT);

  function renderDifference(question: CellQuestion): ReactNode {
    const { hole, postedScore, score } = question.cell;
    const title = getQuestionTitle(question);
    return (
      <ListRow
        key={`${question.row.player.entryId}:${hole.number}`}
        title={title}
        aria-label={`${title}: posted ${postedScore}, changes to ${score}`}
        trailing={
          <Row>
            <Text variant="number" color="muted">
              {postedScore}
            </Text>
            <Icon name="arrow-right" size={16} color="muted" />
            <Text variant="number" color="brand">
              {score}
            </Text>
          </Row>
        }
        onPress={() => onSelect(question)}
      />
    );
  }

  return (
    <ListSection title={`Changes ${formatCount(differences.length, "posted score")}`}>
      {shownDifferences.map(renderDifference)}
      {shownDifferences.length < differences.length && (
        <Button
          variant="plain"
          isCompact
          label={`Show all ${differences.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Button variant="plain" isCompact label="Keep what's posted" onPress={onKeepPosted} />
    </ListSection>
  );
}
