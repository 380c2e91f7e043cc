import type { ThreadRow } from "@turncard/lib/messages/thread";
import { formatCalendarDate, formatTimeOfDay, toCalendarDate } from "@turncard/lib/text/dates";
import { getFirstName, getInitials } from "@turncard/lib/text/names";
import { joinDetails } from "@turncard/lib/text/phrases";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/ui/Icon";
import { IconCircle } from "@/ui/IconCircle";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { MessageBubble } from "./MessageBubble";

const AVATAR_SIZE = 40;

interface MessageRowProps {
  row: ThreadRow;
  isOwn: boolean;
  onPress(): void;
}

export function MessageRow({
  row: { message, isFirstOfDay, isFirstOfGroup },
  isOwn,
  onPress,
}: MessageRowProps): ReactNode {
  const time = formatTimeOfDay(message.sentAt);
  return (
    <View style={styles.row(isFirstOfGroup)}>
      {isFirstOfDay && (
        <Text variant="overline" color="muted" align="center" style={styles.day}>
          {formatCalendarDate(toCalendarDate(new Date(message.sentAt)))}
        </Text>
      )}
      {message.kind === "beerCart" ? (
        <Row gap={0.5} style={styles.beerCart}>
          <Icon name="glass-mug-variant" size={16} color="warning" />
          <Text variant="captionStrong" color="muted" style={styles.shrinkable}>
            {joinDetails(`${isOwn ? "You" : getFirstName(message.authorName)} spotted the beer cart`, time)}
          </Text>
        </Row>
      ) : (
        <View style={styles.message}>
          <View style={styles.avatar}>
            {isFirstOfGroup && !isOwn && <IconCircle initials={getInitials(message.authorName)} size={AVATAR_SIZE} />}
          </View>
          <View style={styles.content(isOwn)}>
            {isFirstOfGroup && (
              <Row style={styles.heading}>
                {!isOwn && (
                  <Text variant="captionStrong" numberOfLines={1} style={styles.shrinkable}>
                    {message.authorName}
                  </Text>
                )}
                <Text variant="caption" color="muted" style={styles.time}>
                  {time}
                </Text>
              </Row>
            )}
            <MessageBubble message={message} isOwn={isOwn} onPress={onPress} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: (isFirstOfGroup: boolean) => ({
    paddingHorizontal: theme.getSpacing(1.5),
    paddingTop: theme.getSpacing(isFirstOfGroup ? 1.25 : 0),
    paddingBottom: theme.getSpacing(0.5),
  }),
  day: { paddingTop: theme.getSpacing(0.5), paddingBottom: theme.getSpacing(1.5) },
  beerCart: { justifyContent: "center", paddingVertical: theme.getSpacing(0.5) },
  message: { flexDirection: "row", gap: theme.getSpacing(1) },
  avatar: { width: AVATAR_SIZE },
  content: (isOwn: boolean) => ({
    flex: 1,
    alignItems: isOwn ? "flex-end" : "flex-start",
    gap: theme.getSpacing(0.5),
    paddingRight: theme.getSpacing(isOwn ? 0 : 3),
  }),
  heading: { maxWidth: "100%", paddingHorizontal: theme.getSpacing(0.5) },
  shrinkable: { flexShrink: 1 },
  time: { flexShrink: 0 },
}));
