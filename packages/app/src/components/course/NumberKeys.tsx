import { chunk } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { playSelectionHaptic } from "@/ui/haptics";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

interface NumberKeysProps {
  /** Names each key for screen readers: "{label} 4". */
  label: string;
  values: readonly number[];
  /** Dimmed, and still pressable. */
  usedValues?: readonly (number | null)[];
  columnCount: number;
  onPress(value: number): void;
}

/** A grid of keys that picks a number in one tap. */
export function NumberKeys({ label, values, usedValues = [], columnCount, onPress }: NumberKeysProps): ReactNode {
  function handlePress(value: number): void {
    playSelectionHaptic();
    onPress(value);
  }

  return (
    <Stack gap={0.75}>
      {chunk(values, columnCount).map((rowValues) => (
        <Row key={rowValues[0]} gap={0.75}>
          {rowValues.map((value) => (
            <Touchable
              key={value}
              aria-label={`${label} ${value}`}
              onPress={() => handlePress(value)}
              style={styles.key(usedValues.includes(value))}
            >
              <Text variant="number" color={usedValues.includes(value) ? "muted" : "text"}>
                {value}
              </Text>
            </Touchable>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  key: (isUsed: boolean) => ({
    flex: 1,
    minHeight: theme.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.medium,
    backgroundColor: isUsed ? theme.colors.divider : theme.colors.surface,
  }),
}));
