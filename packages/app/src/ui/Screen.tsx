import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { type ReactNode, use } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

interface ScreenProps {
  children: ReactNode;
}

/** A screen's frame, clear of the keyboard and the home indicator. It holds a `ScreenHeader` and a `ScreenBody`. */
export function Screen({ children }: ScreenProps): ReactNode {
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={styles.screen(hasTabBar)}>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: (hasTabBar: boolean) => ({
    flex: 1,
    paddingBottom: hasTabBar ? 0 : runtime.insets.bottom,
    backgroundColor: theme.colors.background,
  }),
  content: { flex: 1 },
}));
