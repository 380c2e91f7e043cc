import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Barlow_500Medium } from "@expo-google-fonts/barlow/500Medium";
import { Barlow_600SemiBold } from "@expo-google-fonts/barlow/600SemiBold";
import { BarlowSemiCondensed_600SemiBold } from "@expo-google-fonts/barlow-semi-condensed/600SemiBold";
import { DARK_COLORS } from "@turncard/lib/design/tokens";
import type { TextStyle } from "react-native";

/** Pages are laid out for the smallest round face, and scaled up on larger ones. */
export const BASE_DIAMETER = 192;

/** Black pixels are unlit on a watch's screen. */
export const COLORS = { ...DARK_COLORS, background: "#000000" };

export const FONT_ASSETS = {
  Barlow_500Medium,
  Barlow_600SemiBold,
  BarlowSemiCondensed_600SemiBold,
  ...MaterialCommunityIcons.font,
};

const NUMBER_FONT: TextStyle = { fontFamily: "BarlowSemiCondensed_600SemiBold", fontVariant: ["tabular-nums"] };

export const TYPOGRAPHY = {
  label: { fontFamily: "Barlow_600SemiBold", fontSize: 15, lineHeight: 19 },
  caption: { fontFamily: "Barlow_500Medium", fontSize: 12, lineHeight: 15 },
  numberHero: { ...NUMBER_FONT, fontSize: 56, lineHeight: 60 },
  number: { ...NUMBER_FONT, fontSize: 17, lineHeight: 20 },
  numberTiny: { ...NUMBER_FONT, fontSize: 10, lineHeight: 11 },
} satisfies Record<string, TextStyle>;
