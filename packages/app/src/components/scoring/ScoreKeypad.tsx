import { LIMITS } from "@turncard/lib/limits";
import { PICKUP, type ScoreValue } from "@turncard/lib/schema/score";
import { chunk, range } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native-unistyles";
import { playSelectionHaptic } from "@/ui/haptics";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

const KEYS_PER_ROW = 3;
const FIRST_HIGH_SCORE = 10;

interface Key {
  label: string;
  isNumber: boolean;
  onPress(): void;
}

interface ScoreKeypadProps {
  onEnter(score: ScoreValue): void;
}

/** One tap a score. "10+" swaps the digits for the high scores until the next entry. */
export function ScoreKeypad({ onEnter }: ScoreKeypadProps): ReactNode {
  const [isShowingHighScores, setIsShowingHighScores] = useState(false);

  function createKey(score: ScoreValue, label = String(score)): Key {
    return {
      label,
      isNumber: typeof score === "number",
      onPress() {
        playSelectionHaptic();
        setIsShowingHighScores(false);
        onEnter(score);
      },
    };
  }

  const lastScore = isShowingHighScores ? LIMITS.strokesPerHole : FIRST_HIGH_SCORE - 1;
  const keys: Key[] = [
    ...range(lastScore - 8, lastScore + 1).map((score) => createKey(score)),
    createKey(PICKUP, "Pickup"),
    {
      label: isShowingHighScores ? "1–9" : "10+",
      isNumber: false,
      onPress: () => setIsShowingHighScores(!isShowingHighScores),
    },
    createKey(null, "Clear"),
  ];

  return (
    <Stack gap={0.75}>
      {chunk(keys, KEYS_PER_ROW).map((rowKeys) => (
        <Row key={rowKeys[0]?.label} gap={0.75}>
          {rowKeys.map(({ label, isNumber, onPress }) => (
            <Touchable key={label} onPress={onPress} style={styles.key(isNumber)}>
              <Text variant={isNumber ? "number" : "detailStrong"} color={isNumber ? "text" : "brand"}>
                {label}
              </Text>
            </Touchable>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  key: (isNumber: boolean) => ({
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: theme.getSpacing(6),
    borderRadius: theme.radius.medium,
    backgroundColor: isNumber ? theme.colors.surface : theme.colors.brandTint,
  }),
}));
