import { Button, Icon, IconButton, Text } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useAppUpdate } from "../../hooks/updates/useAppUpdate";
import { usePlatform } from "../../hooks/usePlatform";

/** Offers a restart. An update that is dismissed applies at the next start. */
export function UpdateBanner({ isRestartSafe }: { isRestartSafe: boolean }) {
  const { t } = useTranslation("settings");
  const { updates } = usePlatform();
  const { data: isReady } = useAppUpdate();
  const [isDismissed, setIsDismissed] = useState(false);

  if (!isReady || !isRestartSafe || isDismissed) return null;
  return (
    <View aria-live="polite" style={styles.banner}>
      <Icon name="arrow-up-circle" color="primary" />
      <Text variant="callout" weight="semibold" maxFontSizeMultiplier={1.15} style={styles.title}>
        {t("update.ready")}
      </Text>
      <Button label={t("update.restart")} size="compact" onPress={updates.restartApp} />
      <IconButton
        icon="close"
        variant="plain"
        label={t("update.later")}
        onPress={() => setIsDismissed(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 6,
    paddingLeft: theme.spacing.screen,
    paddingRight: 4,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
    backgroundColor: theme.colors.primaryContainer,
  },
  title: { flex: 1, marginHorizontal: 8 },
}));
