import { describeMatch, formatCrownDate } from "@turncard/lib/competitions/competitionText";
import type { Challenge } from "@turncard/lib/schema/ladder";
import { formatCalendarDate, toCalendarDate } from "@turncard/lib/text/dates";
import { joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { ListSection } from "@/components/common/ListSection";
import type { LadderState } from "@/hooks/useLadderState";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";

interface MatchListProps {
  state: LadderState;
  onEditResult(challenge: Challenge): void;
}

/** The matches still to play, the results of this edition, and every champion. */
export function MatchList({ state, onEditResult }: MatchListProps): ReactNode {
  const { ladder, openChallenges, matches, ownChallenge, isCaptain, getMemberName } = state;

  function renderMatch(challenge: Challenge): ReactNode {
    const { id, result, playedAt, issuedAt } = challenge;
    const { headline, effect } = describeMatch(challenge, getMemberName);
    const canReport = !result && (isCaptain || challenge === ownChallenge);
    const canCorrect = isCaptain && ladder.status === "active" && id === ladder.latestMatchId;
    const editResult = (): void => onEditResult(challenge);
    return (
      <ListRow
        key={id}
        title={headline}
        subtitle={joinDetails(effect, formatCalendarDate(toCalendarDate(new Date(playedAt ?? issuedAt))))}
        trailing={
          <>
            {canReport && (
              <Button
                variant="secondary"
                isCompact
                label="Report"
                accessibilityLabel={`Report ${headline}`}
                onPress={editResult}
              />
            )}
            {canCorrect && (
              <IconButton
                icon="pencil-outline"
                color="brand"
                accessibilityLabel="Correct this result"
                onPress={editResult}
              />
            )}
            {result && <Text variant="numberSmall">{result.outcome === "tie" ? "Tied" : result.margin}</Text>}
          </>
        }
      />
    );
  }

  return (
    <>
      {openChallenges.length + matches.length === 0 && (
        <EmptyState
          icon="sword-cross"
          title="No matches yet"
          message="Challenge the player one rung above. Win, and the rung is yours."
        />
      )}
      <ListSection title="To be played">{openChallenges.map(renderMatch)}</ListSection>
      <ListSection title="Results">{matches.map(renderMatch)}</ListSection>
      <ListSection title="Champions">
        {ladder.champions.map((champion) => (
          <ListRow
            key={champion.crownedAt}
            icon="crown-outline"
            title={getMemberName(champion.memberId)}
            subtitle={`Crowned in ${formatCrownDate(champion)}`}
          />
        ))}
      </ListSection>
    </>
  );
}
