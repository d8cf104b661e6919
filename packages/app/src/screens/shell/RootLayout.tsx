import { ToastProvider, useBundledFonts } from "@neerbhoomi/ui";
import { SplashScreen } from "expo-router";
import { useEffect } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PreferencesProvider } from "../../components/shell/PreferencesProvider";
import { RootNavigator } from "../../components/shell/RootNavigator";
import { SessionProvider } from "../../components/shell/SessionProvider";
import { useDeviceState } from "../../hooks/useDeviceState";
import { i18n } from "../../i18n";

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const areFontsReady = useBundledFonts();
  useDeviceState();

  useEffect(() => {
    if (areFontsReady) void SplashScreen.hideAsync();
  }, [areFontsReady]);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <SessionProvider>
            <PreferencesProvider>
              <ToastProvider>{areFontsReady && <RootNavigator />}</ToastProvider>
            </PreferencesProvider>
          </SessionProvider>
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
