import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "@/ui/Card";
import { Stack } from "@/ui/Stack";
import { Text } from "@/ui/Text";
import { CourseIllustration } from "./CourseIllustration";

interface NoOutingCardProps {
  hasPlayed: boolean;
}

/** Home's first card while the user has no outing today and none ahead. */
export function NoOutingCard({ hasPlayed }: NoOutingCardProps): ReactNode {
  return (
    <Card background="header" padding={0}>
      <Stack gap={1} style={styles.text}>
        <Text variant="title" color="onHeader">
          {hasPlayed ? "Another round?" : "Join or create your first outing."}
        </Text>
        <Text variant="detail" color="onHeaderMuted">
          {hasPlayed ? "Join the next outing, or set it up yourself." : "A code from your captain is all you need."}
        </Text>
      </Stack>
      <CourseIllustration />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  text: { paddingTop: theme.getSpacing(2.5), paddingHorizontal: theme.getSpacing(2) },
}));
