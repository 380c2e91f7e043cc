import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";

interface StepIndicatorProps {
  steps: readonly string[];
  stepIndex: number;
}

export function StepIndicator({ steps, stepIndex }: StepIndicatorProps): ReactNode {
  return (
    <Row accessible aria-label={`Step ${stepIndex + 1} of ${steps.length}: ${steps[stepIndex]}`} style={styles.row}>
      {steps.map((step, index) => (
        <Stack key={step} gap={0.5} isFlexible>
          <View style={styles.bar(index <= stepIndex)} />
          <Text variant="captionStrong" color={index === stepIndex ? "brand" : "muted"}>
            {step}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingHorizontal: theme.getSpacing(2), paddingBottom: theme.getSpacing(0.5) },
  bar: (isReached: boolean) => ({
    height: theme.getSpacing(0.5),
    borderRadius: theme.radius.full,
    backgroundColor: isReached ? theme.colors.brand : theme.colors.divider,
  }),
}));
