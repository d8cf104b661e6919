import { Button, EmptyState, Text, useBundledFonts } from "@neerbhoomi/ui";
import type { ErrorBoundaryProps } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { usePlatform } from "../../hooks/usePlatform";
import { i18n } from "../../i18n";
import { createAccountStorage, loadCredentials } from "../../services/session/credentials";
import { eraseQueryCache } from "../../services/session/queryCache";

/** Replaces RootLayout after a rendering error, so it uses none of that layout's providers. */
export function CrashScreen({ error }: ErrorBoundaryProps) {
  const { t } = useTranslation("settings", { i18n });
  const { crashReports, updates, keyValueStore, secureStore } = usePlatform();
  const areFontsReady = useBundledFonts();

  useEffect(() => {
    crashReports.reportError(error);
    // A fix may have been published. The restart works whether or not it can be downloaded.
    updates.downloadUpdate().catch(() => {});
  }, [crashReports, updates, error]);

  function restartWithoutCache() {
    const credentials = loadCredentials({ keyValueStore, secureStore });
    if (credentials) eraseQueryCache(createAccountStorage(keyValueStore, credentials.user.id));
    void updates.restartApp();
  }

  if (!areFontsReady) return null;
  return (
    <View style={styles.screen}>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState
          icon="construct"
          tone="warning"
          title={t("crash.title")}
          message={t("crash.message")}
          action={{ label: t("crash.restart"), icon: "refresh", onPress: updates.restartApp }}
        />
        <Text variant="callout" color="textSecondary" align="center">
          {t("crash.reloadHint")}
        </Text>
        <Button label={t("crash.reload")} variant="text" onPress={restartWithoutCache} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: {
    flex: 1,
    paddingTop: runtime.insets.top,
    paddingBottom: runtime.insets.bottom + 12,
    paddingHorizontal: theme.spacing.screen,
    backgroundColor: theme.colors.background,
  },
}));
