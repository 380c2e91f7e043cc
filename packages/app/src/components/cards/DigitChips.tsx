import type { ScoreChoice } from "@turncard/lib/review/scoreChoices";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/ui/Icon";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

/** Six chips are narrower than a touch target on a 320-point screen; each also takes half of the gap beside it. */
const HIT_SLOP = 3;

interface DigitChipsProps {
  choices: readonly ScoreChoice[];
  onSelect(strokes: number): void;
  onShowAll(): void;
}

export function DigitChips({ choices, onSelect, onShowAll }: DigitChipsProps): ReactNode {
  return (
    <View style={styles.row}>
      {choices.map(({ strokes, caption, isProposed }) => (
        <Stack key={strokes} gap={0.5} isFlexible>
          <Touchable
            aria-label={caption ? `${strokes}, ${caption}` : String(strokes)}
            hitSlop={HIT_SLOP}
            onPress={() => onSelect(strokes)}
            style={styles.chip(isProposed)}
          >
            <Text variant="number" color={isProposed ? "onBrand" : "brand"}>
              {strokes}
            </Text>
          </Touchable>
          <Text variant="tabLabel" color="muted" align="center" aria-hidden>
            {caption}
          </Text>
        </Stack>
      ))}
      <Stack isFlexible>
        <Touchable aria-label="Another score" hitSlop={HIT_SLOP} onPress={() => onShowAll()} style={styles.chip(false)}>
          <Icon name="dots-horizontal" color="brand" />
        </Touchable>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", gap: 2 * HIT_SLOP },
  chip: (isProposed: boolean) => ({
    alignItems: "center",
    justifyContent: "center",
    minHeight: theme.getSpacing(7),
    borderRadius: theme.radius.medium,
    backgroundColor: isProposed ? theme.colors.brand : theme.colors.brandTint,
  }),
}));
