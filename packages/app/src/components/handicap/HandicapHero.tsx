import { describeIndexChange } from "@turncard/lib/handicap/handicapDescriptions";
import type { HistoryRound } from "@turncard/lib/handicap/handicapHistory";
import { formatOptionalIndex } from "@turncard/lib/handicap/handicapText";
import type { ReactNode } from "react";
import { Badge } from "@/ui/Badge";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { SimMark } from "@/ui/SimMark";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { TrendChart } from "./TrendChart";

const LEGEND_ITEMS = [
  { icon: "minus-thick", color: "onHeaderLive", label: "Handicap" },
  { icon: "circle", color: "accent", label: "Counts" },
  { icon: "circle-outline", color: "onHeaderMuted", label: "Other rounds" },
] as const;

interface HandicapHeroProps {
  title: string;
  index: number | null;
  /** Where `index` comes from. */
  caption: string;
  isSim: boolean;
  /** The rounds to chart, oldest first. */
  rounds: readonly HistoryRound[];
  children?: ReactNode;
}

export function HandicapHero({ title, index, caption, isSim, rounds, children }: HandicapHeroProps): ReactNode {
  const change = describeIndexChange(rounds);
  const indexText = formatOptionalIndex(index);
  return (
    <Card background="header" gap={1.5}>
      <Stack>
        <Row>
          <Text variant="detail" color="onHeaderMuted" aria-hidden>
            {title}
          </Text>
          {isSim && <SimMark />}
        </Row>
        <Row gap={1.5} isWrapping>
          <Text
            variant="numberHero"
            color="onHeader"
            role="heading"
            aria-label={`${title} ${index === null ? "none" : indexText}`}
          >
            {indexText}
          </Text>
          {change && (
            <Badge tone="onHeader" icon={change.isLower ? "trending-down" : "trending-up"} label={change.label} />
          )}
        </Row>
        <Text variant="detail" color="onHeaderMuted">
          {caption}
        </Text>
      </Stack>
      {rounds.length > 1 && (
        <>
          <TrendChart rounds={rounds} />
          <Row gap={1.5} isWrapping aria-hidden>
            {LEGEND_ITEMS.map(({ icon, color, label }) => (
              <Row key={label} gap={0.5}>
                <Icon name={icon} size={12} color={color} />
                <Text variant="caption" color="onHeaderMuted">
                  {label}
                </Text>
              </Row>
            ))}
          </Row>
        </>
      )}
      {children}
    </Card>
  );
}
