import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";
import type { OutingState } from "@/stores/outingState";
import { Row } from "@/ui/Row";
import { ScreenHeader, type ScreenHeaderProps } from "@/ui/ScreenHeader";
import { SimMark } from "@/ui/SimMark";
import { Text } from "@/ui/Text";
import { PhaseLabel } from "./PhaseLabel";

interface OutingHeaderProps extends Pick<ScreenHeaderProps, "trailing" | "children"> {
  /** Undefined while the outing loads. */
  state: OutingState | undefined;
  /** Defaults to the outing's name. */
  title?: string;
}

export function OutingHeader({ state, title, ...headerProps }: OutingHeaderProps): ReactNode {
  const subtitle = state && (
    <Row gap={0.75}>
      {state.outing.isSim && <SimMark />}
      <Text variant="caption" color="onHeaderMuted" numberOfLines={1} style={styles.name}>
        {title ? state.outing.name : state.outing.course.name}
      </Text>
      {state.phase !== "live" && (
        <Text variant="caption" color="onHeaderMuted" aria-hidden>
          ·
        </Text>
      )}
      <PhaseLabel phase={state.phase} date={state.outing.date} />
    </Row>
  );
  return <ScreenHeader isDark title={title ?? state?.outing.name ?? "Outing"} subtitle={subtitle} {...headerProps} />;
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });
