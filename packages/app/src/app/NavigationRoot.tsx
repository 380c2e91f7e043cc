import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useUnistyles } from "react-native-unistyles";
import { SheetHost } from "@/ui/SheetHost";

interface NavigationRootProps {
  children: ReactNode;
}

export function NavigationRoot({ children }: NavigationRootProps): ReactNode {
  const { background } = useUnistyles().theme.colors;
  return (
    <NavigationContainer theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <SheetHost>{children}</SheetHost>
    </NavigationContainer>
  );
}
