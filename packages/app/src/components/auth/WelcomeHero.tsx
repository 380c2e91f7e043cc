import { LIGHT_COLORS } from "@turncard/lib/design/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Ellipse, Path } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { LightStatusBar } from "@/ui/LightStatusBar";
import { Logo } from "@/ui/Logo";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";

export function WelcomeHero(): ReactNode {
  const { colors } = useUnistyles().theme;
  return (
    <View style={styles.hero}>
      <LightStatusBar />
      <Stack gap={1} style={styles.text}>
        <Row>
          <Logo size={48} />
          <Text variant="title" color="onHeader" role="heading">
            Turncard
          </Text>
        </Row>
        <Text color="onHeaderMuted">
          Snap the card at the turn. Watch the board move. Settle up before the first round of drinks.
        </Text>
      </Stack>
      <View style={styles.illustration} aria-hidden>
        <Svg width="100%" height="100%" viewBox="0 0 390 120" preserveAspectRatio="xMidYMax slice">
          <Path d="M0 58C60 30 120 34 180 52s140 8 210-22v90H0z" fill={LIGHT_COLORS.brand} opacity={0.4} />
          <Path d="M0 92c90-16 150-22 220-28s120-4 170 6v50H0z" fill={LIGHT_COLORS.brand} />
          <Ellipse cx={288} cy={82} rx={72} ry={12} fill={colors.onHeaderLive} opacity={0.35} />
          <Ellipse cx={300} cy={82} rx={7} ry={2.4} fill={colors.header} />
          <Path d="M299 12h2v70h-2z" fill={colors.onHeader} />
          <Path d="M301 12l32 11-32 11z" fill={colors.accent} />
          <Circle cx={262} cy={83} r={3.2} fill={colors.onHeader} />
          <Path d="M0 104c110-10 240 16 390 4v14H0z" fill={colors.background} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  hero: {
    marginTop: -theme.getSpacing(1.5),
    marginHorizontal: -theme.getSpacing(2),
    backgroundColor: theme.colors.header,
  },
  text: { paddingTop: theme.getSpacing(5), paddingHorizontal: theme.getSpacing(3) },
  illustration: { aspectRatio: 390 / 120, marginBottom: -1 },
}));
