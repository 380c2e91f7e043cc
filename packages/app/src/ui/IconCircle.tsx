import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

type IconCircleProps = ({ icon: IconName } | { initials: string }) & { size?: number };

/** A tinted circle holding an icon or a person's initials. */
export function IconCircle({ size = 44, ...content }: IconCircleProps): ReactNode {
  return (
    <View style={styles.circle(size)} aria-hidden>
      {"icon" in content ? (
        <Icon name={content.icon} size={size / 2} color="brand" />
      ) : (
        <Text variant="bodyStrong" color="brand" allowFontScaling={false}>
          {content.initials}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  circle: (size: number) => ({
    width: size,
    height: size,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.brandTint,
  }),
}));
