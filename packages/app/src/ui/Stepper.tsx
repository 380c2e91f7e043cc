import type { ColorName } from "@turncard/lib/design/tokens";
import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet } from "react-native-unistyles";
import { playSelectionHaptic } from "./haptics";
import { IconButton } from "./IconButton";
import { Row } from "./Row";
import { Text } from "./Text";
import { announceOnVoiceOver } from "./useVoiceOverAnnouncement";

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
  // A value that changes without a step, as on the next hole, is not announced.
  const hasSteppedRef = useRef(false);
  useEffect(() => {
    if (hasSteppedRef.current) announceOnVoiceOver(valueText);
    hasSteppedRef.current = false;
  }, [valueText]);

  function handleStep(delta: 1 | -1): void {
    hasSteppedRef.current = true;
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
