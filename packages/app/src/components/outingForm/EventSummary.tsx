import type { ReactNode } from "react";
import { Badge } from "@/ui/Badge";
import { Row } from "@/ui/Row";
import { SimMark } from "@/ui/SimMark";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";

export interface EventSummaryProps {
  /** The outing's or trip's name. */
  title: string;
  subtitle: string;
  labels: readonly string[];
  isSim?: boolean;
  titleVariant?: "heading" | "title";
}

/** An event's name, details and badges, for a container with the header's background. */
export function EventSummary({
  title,
  subtitle,
  labels,
  isSim = false,
  titleVariant = "heading",
}: EventSummaryProps): ReactNode {
  return (
    <>
      <Stack>
        <Text variant={titleVariant} color="onHeader">
          {title}
        </Text>
        <Text variant="detail" color="onHeaderMuted">
          {subtitle}
        </Text>
      </Stack>
      <Row gap={0.75} isWrapping>
        {isSim && <SimMark />}
        {labels.map((label) => (
          <Badge key={label} tone="onHeader" label={label} />
        ))}
      </Row>
    </>
  );
}
