import type { Challenge } from "@turncard/lib/schema/ladder";
import { getFirstName } from "@turncard/lib/text/names";
import type { ReactNode } from "react";
import type { LadderState } from "@/hooks/useLadderState";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";

interface CalloutCardProps {
  state: LadderState;
  /** The user's open challenge. */
  challenge: Challenge;
}

export function CalloutCard({ state: { ownRung, getMemberName }, challenge }: CalloutCardProps): ReactNode {
  const isDefending = challenge.defenderId === ownRung?.memberId;
  const opponentName = getFirstName(getMemberName(isDefending ? challenge.challengerId : challenge.defenderId));
  return (
    <Card background="accent">
      <Row gap={1.5}>
        <Icon name="sword-cross" size={32} color="onAccent" />
        <Stack isFlexible>
          <Text variant="heading" color="onAccent">
            {isDefending ? `${opponentName} called you out` : `You called out ${opponentName}`}
          </Text>
          <Text variant="detail" color="onAccent">
            {isDefending ? "Win or tie to hold" : "Win the match to take"} rung {challenge.rungNumber}.
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
