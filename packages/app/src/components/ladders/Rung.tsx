import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { frameStyles, RAIL_WIDTH } from "./ladderFrame";

// Longer than the result sheet's closing animation, so that the player who reported sees the swap.
const SWAP_TRANSITION = LinearTransition.duration(900);

interface RungProps {
  rungNumber: number;
  name: string;
  subtitle: string;
  isOwn: boolean;
  trailing: ReactNode;
}

/** A player on one of the ladder's crossbars. It slides when its position changes. */
export function Rung({ rungNumber, name, subtitle, isOwn, trailing }: RungProps): ReactNode {
  const isTop = rungNumber === 1;
  return (
    <Animated.View layout={SWAP_TRANSITION}>
      <Row style={styles.card(isOwn)}>
        <Row accessible aria-label={`Rung ${rungNumber}, ${name}, ${subtitle}`} style={styles.player}>
          <View style={styles.number(isTop)}>
            <Text variant="numberSmall" color={isTop ? "onAccent" : "text"} allowFontScaling={false}>
              {rungNumber}
            </Text>
          </View>
          <Stack isFlexible>
            <Text variant="bodyStrong" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          </Stack>
        </Row>
        {trailing}
      </Row>
      <View style={[frameStyles.frame, frameStyles.crossbar]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: (isOwn: boolean) => ({
    minHeight: theme.getSpacing(7),
    paddingHorizontal: theme.getSpacing(1),
    paddingVertical: theme.getSpacing(0.5),
    marginHorizontal: RAIL_WIDTH + theme.getSpacing(0.5),
    borderTopLeftRadius: theme.radius.medium,
    borderTopRightRadius: theme.radius.medium,
    backgroundColor: isOwn ? theme.colors.brandTint : theme.colors.surface,
  }),
  player: { flex: 1 },
  number: (isTop: boolean) => ({
    width: theme.getSpacing(4),
    height: theme.getSpacing(4),
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.full,
    backgroundColor: isTop ? theme.colors.accent : theme.colors.background,
  }),
}));
