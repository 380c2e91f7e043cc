import type { QueuedWrite } from "@turncard/lib/sync/writeQueue";
import { type ReactNode, useState } from "react";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";

const COLLAPSED_WRITE_COUNT = 5;

interface WriteListCardProps {
  title: string;
  reason: string;
  writes: readonly QueuedWrite[];
  isRejected?: boolean;
  children?: ReactNode;
}

export function WriteListCard({ title, reason, writes, isRejected = false, children }: WriteListCardProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownWrites = isExpanded ? writes : writes.slice(0, COLLAPSED_WRITE_COUNT);
  return (
    <Card gap={1.5}>
      <Row gap={1.5}>
        <Icon
          name={isRejected ? "cloud-alert-outline" : "cloud-upload-outline"}
          size={26}
          color={isRejected ? "danger" : "warning"}
        />
        <Stack isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="detail" color="muted">
            {reason}
          </Text>
        </Stack>
      </Row>
      <Card background="background" padding={1.5} gap={0.5}>
        {shownWrites.map((write) => (
          <Text key={write.key} variant="detail" numberOfLines={2}>
            {write.description}
          </Text>
        ))}
        {shownWrites.length < writes.length && (
          <Button label={`Show all ${writes.length}`} variant="plain" isCompact onPress={() => setIsExpanded(true)} />
        )}
      </Card>
      {children}
    </Card>
  );
}
