import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { IconButton } from "./IconButton";
import { LightStatusBar } from "./LightStatusBar";
import { Row } from "./Row";
import { Stack } from "./Stack";
import { Text } from "./Text";

export interface ScreenHeaderProps {
  title: string;
  /** A string, or custom content such as a row with the SIM mark. */
  subtitle?: ReactNode;
  /** The dark green header of an outing or a trip. */
  isDark?: boolean;
  /** A root tab: a large title and no Back button. */
  isRoot?: boolean;
  trailing?: ReactNode;
  /** Rendered below the title, on the header's background. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  isDark = false,
  isRoot = false,
  trailing,
  children,
}: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();
  const color = isDark ? "onHeader" : "text";
  return (
    <View style={styles.header(isDark)}>
      {isDark && <LightStatusBar />}
      <Row gap={0.5} style={styles.titleRow(isRoot)}>
        {!isRoot && (
          <IconButton
            icon="chevron-left"
            iconSize={30}
            color={color}
            accessibilityLabel="Back"
            onPress={navigation.goBack}
          />
        )}
        <Stack isFlexible>
          <Text variant={isRoot ? "title" : "heading"} color={color} role="heading" numberOfLines={isRoot ? 2 : 1}>
            {title}
          </Text>
          {typeof subtitle === "string" ? (
            <Text variant="caption" color={isDark ? "onHeaderMuted" : "muted"} numberOfLines={1}>
              {subtitle}
            </Text>
          ) : (
            subtitle
          )}
        </Stack>
        {trailing}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  header: (isDark: boolean) => ({
    paddingTop: runtime.insets.top,
    backgroundColor: isDark ? theme.colors.header : theme.colors.background,
  }),
  titleRow: (isRoot: boolean) => ({
    minHeight: theme.getSpacing(isRoot ? 9 : 7.5),
    paddingVertical: theme.getSpacing(0.75),
    paddingLeft: theme.getSpacing(isRoot ? 2 : 0.5),
    paddingRight: theme.getSpacing(2),
  }),
}));
