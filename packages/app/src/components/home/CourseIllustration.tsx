import { LIGHT_COLORS } from "@turncard/lib/design/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Ellipse, Path } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

const WIDTH = 390;
const HEIGHT = 120;

interface CourseIllustrationProps {
  /** SVG shapes to draw in front, in a 390 × 120 view box. */
  children?: ReactNode;
}

/** A green with its flag, for the bottom of a surface in the header colour. */
export function CourseIllustration({ children }: CourseIllustrationProps): ReactNode {
  const { colors } = useUnistyles().theme;
  return (
    <View style={styles.illustration} aria-hidden>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMax slice">
        <Path d="M0 58C60 30 120 34 180 52s140 8 210-22v90H0z" fill={LIGHT_COLORS.brand} opacity={0.4} />
        <Path d="M0 92c90-16 150-22 220-28s120-4 170 6v50H0z" fill={LIGHT_COLORS.brand} />
        <Ellipse cx={288} cy={82} rx={72} ry={12} fill={colors.onHeaderLive} opacity={0.35} />
        <Ellipse cx={300} cy={82} rx={7} ry={2.4} fill={colors.header} />
        <Path d="M299 12h2v70h-2z" fill={colors.onHeader} />
        <Path d="M301 12l32 11-32 11z" fill={colors.accent} />
        <Circle cx={262} cy={83} r={3.2} fill={colors.onHeader} />
        {children}
      </Svg>
    </View>
  );
}

// The negative margin covers the seam that a fractional height leaves.
const styles = StyleSheet.create({ illustration: { aspectRatio: WIDTH / HEIGHT, marginBottom: -1 } });
