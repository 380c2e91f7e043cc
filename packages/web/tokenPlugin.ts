import { CORNER_RADIUS, type Colors, DARK_COLORS, LIGHT_COLORS, MIN_TOUCH_TARGET } from "@turncard/lib/design/tokens";
import { kebabCase, mapKeys } from "es-toolkit";
import plugin from "tailwindcss/plugin";

function getVariables(colors: Colors): Record<string, string> {
  return mapKeys(colors, (_value, name) => `--${kebabCase(name)}`);
}

const colorNames = Object.keys(LIGHT_COLORS).map(kebabCase);

/** Gives Tailwind the design tokens: `onHeader` becomes `text-on-header`, and follows the system theme. */
export default plugin(
  ({ addBase }) =>
    addBase({
      ":root": getVariables(LIGHT_COLORS),
      "@media (prefers-color-scheme: dark)": { ":root": getVariables(DARK_COLORS) },
      ":root:has([data-tv])": getVariables(DARK_COLORS),
    }),
  {
    theme: {
      extend: {
        colors: Object.fromEntries(colorNames.map((name) => [name, `var(--${name})`])),
        borderRadius: { card: `${CORNER_RADIUS / 16}rem` },
        spacing: { touch: `${MIN_TOUCH_TARGET}px` },
      },
    },
  },
);
