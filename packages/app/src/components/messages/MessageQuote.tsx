import type { Message } from "@turncard/lib/schema/message";
import { formatCalendarDate, formatTimeOfDay, toCalendarDate } from "@turncard/lib/text/dates";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";

interface MessageQuoteProps {
  message: Message;
  numberOfLines?: number;
}

/** A message outside the thread, with its author and time. */
export function MessageQuote({ message: { authorName, sentAt, text }, numberOfLines }: MessageQuoteProps): ReactNode {
  return (
    <Card gap={0.5}>
      <Row>
        <Text variant="captionStrong" numberOfLines={1} style={styles.author}>
          {authorName}
        </Text>
        <Text variant="caption" color="muted" style={styles.time}>
          {formatCalendarDate(toCalendarDate(new Date(sentAt)))}, {formatTimeOfDay(sentAt)}
        </Text>
      </Row>
      <Text numberOfLines={numberOfLines}>{text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ author: { flexShrink: 1 }, time: { flexShrink: 0 } });
