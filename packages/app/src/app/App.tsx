import { useFonts } from "expo-font";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ServicesContext } from "@/hooks/useServices";
import type { AppServices } from "@/services/appServices";
import { useAuthStore } from "@/stores/authStore";
import { trackConnectivity } from "@/stores/connectivityStore";
import { DialogHost } from "@/ui/Dialog";
import { FONT_ASSETS } from "@/ui/fonts";
import { ToastHost } from "@/ui/Toast";
import { AuthGate } from "./AuthGate";
import { CrashScreen } from "./CrashScreen";

void preventAutoHideAsync();

interface AppProps {
  services: AppServices;
}

export function App({ services }: AppProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isHydrated = useAuthStore((state) => state.isHydrated);
  const isReady = isHydrated && (areFontsLoaded || fontError !== null);

  useEffect(() => trackConnectivity(services.firebase), [services]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <ErrorBoundary FallbackComponent={CrashScreen} onError={(error) => services.reportError(error)}>
          <ServicesContext value={services}>
            <AuthGate />
          </ServicesContext>
          <DialogHost />
          <ToastHost />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
