import type { GuideTopic } from "@turncard/lib/guide/guidePages";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import { useRootNavigation } from "@/navigators/rootStack";
import { IconButton } from "@/ui/IconButton";
import { Row } from "@/ui/Row";
import { Stack } from "@/ui/Stack";

interface GuidedOptionProps {
  topic: GuideTopic;
  label: string;
  /** A radio or switch row. */
  control: ReactNode;
  /** The fields of a chosen option. */
  children?: ReactNode;
}

/** A setup option with a link to its page in the Game Guide. */
export function GuidedOption({ topic, label, control, children }: GuidedOptionProps): ReactNode {
  const navigation = useRootNavigation();
  return (
    <Stack>
      <Row gap={0} style={styles.option}>
        <Stack isFlexible>{control}</Stack>
        <IconButton
          icon="help-circle-outline"
          color="muted"
          accessibilityLabel={`Guide to ${label}`}
          onPress={() => navigation.navigate("GuidePage", { topic })}
        />
      </Row>
      {children ? (
        <Stack gap={1.5} style={styles.fields}>
          {children}
        </Stack>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create((theme) => ({
  option: { paddingRight: theme.getSpacing(0.5) },
  fields: { paddingHorizontal: theme.getSpacing(2), paddingBottom: theme.getSpacing(2) },
}));
