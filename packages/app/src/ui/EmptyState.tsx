import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

/** Fills the available space with an empty, error or offline explanation and the next action. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Stack gap={2} style={styles.container}>
      <IconCircle icon={icon} size={72} />
      <Stack gap={0.5}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text variant="detail" color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: theme.getSpacing(3) },
  action: { minWidth: theme.getSpacing(20), maxWidth: "100%" },
}));
