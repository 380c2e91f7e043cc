/** Colours that are equal in both themes because their surface (header or accent) keeps its brightness. */
const SHARED_COLORS = {
  onHeader: "#FFFFFF",
  onHeaderMuted: "#B5CFC2",
  onHeaderLive: "#7BE0AE",
  onHeaderUnderPar: "#FF8F87",
  headerControl: "rgba(255, 255, 255, 0.13)",
  accent: "#F2C94C",
  onAccent: "#14201A",
  paper: "#FFFFFF",
  ink: "#14201A",
  scrim: "rgba(6, 12, 9, 0.55)",
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: "#F3F4F0",
  surface: "#FFFFFF",
  text: "#14201A",
  muted: "#5A665F",
  divider: "#E2E5DE",
  outline: "#848F88",
  header: "#0E3B2C",
  brand: "#14684A",
  onBrand: "#FFFFFF",
  brandTint: "#E4F1EA",
  underPar: "#C22B2B",
  warning: "#7A5200",
  warningTint: "#FDF3D4",
  danger: "#B3261E",
  dangerTint: "#FBE9E7",
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...SHARED_COLORS,
  background: "#0D1210",
  surface: "#171F1B",
  text: "#EEF2EE",
  muted: "#9AA8A0",
  divider: "#27322C",
  outline: "#66756C",
  header: "#10291F",
  brand: "#5CCB9A",
  onBrand: "#06231A",
  brandTint: "#17352A",
  underPar: "#FF7B72",
  warning: "#F2C94C",
  warningTint: "#332A10",
  danger: "#FF9A92",
  dangerTint: "#3A1B19",
};

export const SPACING_STEP = 8;
export const CORNER_RADIUS = 14;
export const MIN_TOUCH_TARGET = 44;
