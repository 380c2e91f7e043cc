import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useUnistyles } from "react-native-unistyles";

interface NavigationRootProps {
  children: ReactNode;
}

export function NavigationRoot({ children }: NavigationRootProps): ReactNode {
  const { background } = useUnistyles().theme.colors;
  return (
    <NavigationContainer theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </NavigationContainer>
  );
}
