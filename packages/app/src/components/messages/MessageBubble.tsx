import type { ColorName } from "@turncard/lib/design/tokens";
import type { ThreadMessage } from "@turncard/lib/messages/thread";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useConnectivityStore } from "@/stores/connectivityStore";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

interface MessageBubbleProps {
  message: ThreadMessage;
  isOwn: boolean;
  onPress(): void;
}

function getBackground({ kind, state }: ThreadMessage, isOwn: boolean): ColorName {
  if (state === "rejected") return "dangerTint";
  if (state === "pending") return "brandTint";
  if (kind === "notice") return "warningTint";
  return isOwn ? "brand" : "surface";
}

export function MessageBubble({ message, isOwn, onPress }: MessageBubbleProps): ReactNode {
  const { isOnline } = useConnectivityStore();
  const background = getBackground(message, isOwn);
  const isNotice = message.kind === "notice";
  return (
    <>
      <Touchable
        aria-label={`${isOwn ? "You" : message.authorName}${isNotice ? ", pinned notice" : ""}: ${message.text}`}
        accessibilityHint="Shows what you can do with this message"
        onPress={() => onPress()}
        onLongPress={() => onPress()}
        style={styles.bubble(background, isOwn)}
      >
        {isNotice && (
          <Row gap={0.5}>
            <Icon name="bullhorn-outline" size={16} color="warning" />
            <Text variant="overline" color="warning">
              Notice
            </Text>
          </Row>
        )}
        <Text color={background === "brand" ? "onBrand" : "text"}>{message.text}</Text>
      </Touchable>
      {message.state === "pending" && (
        <Text variant="caption" color="muted">
          {isOnline ? "Sending…" : "Sends when you have signal"}
        </Text>
      )}
      {message.state === "rejected" && (
        <Text variant="captionStrong" color="danger">
          Not sent. Tap it to try again.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  bubble: (background: ColorName, isOwn: boolean) => ({
    justifyContent: "center",
    gap: theme.getSpacing(0.25),
    maxWidth: "100%",
    minWidth: theme.touchTarget,
    minHeight: theme.touchTarget,
    paddingHorizontal: theme.getSpacing(1.75),
    paddingVertical: theme.getSpacing(1.25),
    borderRadius: theme.radius.medium,
    borderTopLeftRadius: isOwn ? theme.radius.medium : theme.getSpacing(0.5),
    borderTopRightRadius: isOwn ? theme.getSpacing(0.5) : theme.radius.medium,
    backgroundColor: theme.colors[background],
  }),
}));
