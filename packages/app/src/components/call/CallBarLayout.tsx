import { useValue } from "@legendapp/state/react";
import { Button } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { isCallHidden$ } from "../../state/call/callVisibility";

/** Shows above every screen that a call, and so the microphone, is still open behind it. */
export function CallBarLayout({ children }: { children: ReactNode }) {
  const { t } = useTranslation("call");
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const isCallHidden = useValue(isCallHidden$);
  return (
    <>
      {isCallHidden && (
        <View style={styles.bar(insets.top)}>
          <Button
            label={t("returnToCall")}
            icon="call"
            size="compact"
            onPress={() => router.dismissTo("/call")}
          />
        </View>
      )}
      <SafeAreaInsetsContext value={isCallHidden ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (topInset: number) => ({
    paddingTop: topInset + 8,
    paddingBottom: 4,
    paddingHorizontal: theme.spacing.screen,
    backgroundColor: theme.colors.background,
  }),
}));
