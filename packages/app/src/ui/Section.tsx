import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <Stack gap={1} style={styles.section}>
      <Text variant="overline" color="muted" role="heading">
        {title}
      </Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({ section: { marginTop: theme.getSpacing(1) } }));
