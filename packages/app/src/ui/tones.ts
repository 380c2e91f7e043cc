import type { ColorName } from "@turncard/lib/design/tokens";

/** Background and text colour pairs with a contrast of at least 4.5:1. */
export const COLORS_BY_TONE = {
  neutral: { background: "divider", foreground: "muted" },
  brand: { background: "brandTint", foreground: "brand" },
  warning: { background: "warningTint", foreground: "warning" },
  danger: { background: "dangerTint", foreground: "danger" },
  accent: { background: "accent", foreground: "onAccent" },
  onHeader: { background: "headerControl", foreground: "onHeader" },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof COLORS_BY_TONE;
