import type { ReactNode } from "react";
import { View } from "react-native";
import { Path } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { CourseIllustration } from "@/components/home/CourseIllustration";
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
      <CourseIllustration>
        <Path d="M0 104c110-10 240 16 390 4v14H0z" fill={colors.background} />
      </CourseIllustration>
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
}));
