import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";

export const RAIL_WIDTH = 12;

const BOLT_SIZE = 4;
// The delay lets the result sheet close first, so that the player who reported sees the swap.
const SWAP_TRANSITION = LinearTransition.duration(600).delay(350);

interface RungProps {
  rungNumber: number;
  name: string;
  subtitle: string;
  isOwn: boolean;
  trailing: ReactNode;
}

/** One bar between the ladder's rails. It slides when its position changes. */
export function Rung({ rungNumber, name, subtitle, isOwn, trailing }: RungProps): ReactNode {
  const isTop = rungNumber === 1;
  return (
    <Animated.View layout={SWAP_TRANSITION}>
      <Row gap={0}>
        <View style={styles.bolt} />
        <Row style={styles.bar(isOwn)}>
          <Row gap={1.5} accessible aria-label={`Rung ${rungNumber}, ${name}, ${subtitle}`} style={styles.player}>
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
        <View style={styles.bolt} />
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (isOwn: boolean) => ({
    flex: 1,
    minHeight: theme.getSpacing(7.5),
    paddingHorizontal: theme.getSpacing(1.25),
    paddingVertical: theme.getSpacing(0.5),
    borderBottomWidth: 3,
    borderBottomColor: isOwn ? theme.colors.brand : theme.colors.divider,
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
  bolt: {
    width: BOLT_SIZE,
    height: BOLT_SIZE,
    marginHorizontal: (RAIL_WIDTH - BOLT_SIZE) / 2,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.onBrand,
  },
}));
