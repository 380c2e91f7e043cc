import { CORNER_RADIUS, DARK_COLORS, LIGHT_COLORS, MIN_TOUCH_TARGET, SPACING_STEP } from "@turncard/lib/design/tokens";
import { StyleSheet } from "react-native-unistyles";

/** Below this screen width, layouts drop or stack their secondary content. */
export const MIN_REGULAR_WIDTH = 360;

/** Large text leaves a screen as little room as a narrow one has. */
export function isNarrowLayout(screenWidth: number, fontScale: number): boolean {
  return screenWidth / fontScale < MIN_REGULAR_WIDTH;
}

const TITLE_FONT = { fontFamily: "Fraunces_600SemiBold" };
const REGULAR_FONT = { fontFamily: "Barlow_400Regular" };
const MEDIUM_FONT = { fontFamily: "Barlow_500Medium" };
const STRONG_FONT = { fontFamily: "Barlow_600SemiBold" };
const NUMBER_FONT = { fontFamily: "BarlowSemiCondensed_600SemiBold", fontVariant: ["tabular-nums" as const] };

const TYPOGRAPHY = {
  title: { ...TITLE_FONT, fontSize: 30, lineHeight: 38 },
  heading: { ...TITLE_FONT, fontSize: 21, lineHeight: 27 },
  body: { ...REGULAR_FONT, fontSize: 17, lineHeight: 23 },
  bodyStrong: { ...STRONG_FONT, fontSize: 17, lineHeight: 22 },
  detail: { ...REGULAR_FONT, fontSize: 15, lineHeight: 20 },
  detailMedium: { ...MEDIUM_FONT, fontSize: 15, lineHeight: 20 },
  detailStrong: { ...STRONG_FONT, fontSize: 15, lineHeight: 20 },
  caption: { ...REGULAR_FONT, fontSize: 13, lineHeight: 17 },
  captionStrong: { ...STRONG_FONT, fontSize: 13, lineHeight: 17 },
  overline: { ...STRONG_FONT, fontSize: 12, lineHeight: 16, letterSpacing: 0.8, textTransform: "uppercase" as const },
  tabLabel: { ...STRONG_FONT, fontSize: 11, lineHeight: 14 },
  numberHero: { ...NUMBER_FONT, fontSize: 56, lineHeight: 64 },
  numberStepper: { ...NUMBER_FONT, fontSize: 40, lineHeight: 48 },
  numberLarge: { ...NUMBER_FONT, fontSize: 30, lineHeight: 36 },
  number: { ...NUMBER_FONT, fontSize: 24, lineHeight: 29 },
  numberSmall: { ...NUMBER_FONT, fontSize: 17, lineHeight: 22 },
  numberCaption: { ...NUMBER_FONT, fontSize: 14, lineHeight: 18 },
};

export type TextVariant = keyof typeof TYPOGRAPHY;

const lightTheme = {
  colors: LIGHT_COLORS,
  typography: TYPOGRAPHY,
  radius: { small: CORNER_RADIUS / 2, medium: CORNER_RADIUS, full: 999 },
  touchTarget: MIN_TOUCH_TARGET,
  controlHeight: 52,
  getSpacing: (stepCount: number): number => stepCount * SPACING_STEP,
};

const THEMES = { light: lightTheme, dark: { ...lightTheme, colors: DARK_COLORS } };
type Themes = typeof THEMES;

declare module "react-native-unistyles" {
  export interface UnistylesThemes extends Themes {}
}

StyleSheet.configure({ themes: THEMES, settings: { adaptiveThemes: true } });
