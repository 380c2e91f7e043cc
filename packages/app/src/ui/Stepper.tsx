import type { ColorName } from "@turncard/lib/design/tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { playSelectionHaptic } from "./haptics";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Text } from "./Text";

interface StepperProps {
  /** Names the value for screen readers: "Increase {label}". */
  label: string;
  valueText: string;
  valueColor?: ColorName;
  canDecrease?: boolean;
  canIncrease?: boolean;
  onStep(delta: 1 | -1): void;
}

export function Stepper({
  label,
  valueText,
  valueColor,
  canDecrease = true,
  canIncrease = true,
  onStep,
}: StepperProps): ReactNode {
  function handleStep(delta: 1 | -1): void {
    playSelectionHaptic();
    onStep(delta);
  }

  return (
    <Row gap={0}>
      <IconButton
        icon="minus"
        accessibilityLabel={`Decrease ${label}`}
        color="brand"
        background="brandTint"
        isLarge
        isDisabled={!canDecrease}
        onPress={() => handleStep(-1)}
      />
      <Text
        variant="numberStepper"
        color={valueColor}
        align="center"
        aria-label={`${label}: ${valueText}`}
        aria-live="polite"
        style={styles.value}
      >
        {valueText}
      </Text>
      <IconButton
        icon="plus"
        accessibilityLabel={`Increase ${label}`}
        color="brand"
        background="brandTint"
        isLarge
        isDisabled={!canIncrease}
        onPress={() => handleStep(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({ value: { minWidth: theme.getSpacing(6) } }));
