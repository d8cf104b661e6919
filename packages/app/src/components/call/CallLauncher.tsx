import { Chip, Icon, playHaptic, Text, Touchable } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { OPENING_QUESTIONS, useOpenCall } from "../../hooks/call/useCallRoute";
import { useIsOnline } from "../../hooks/useIsOnline";
import { EmergencyButton } from "../emergency/EmergencyButton";
import { ChipRow } from "./ChipRow";
import { Orb } from "./Orb";

export function CallLauncher() {
  const { t } = useTranslation(["call", "common"]);
  const openCall = useOpenCall();
  const isOnline = useIsOnline();
  const label = isOnline ? t("start") : t("common:query.offlineTitle");

  function startCall() {
    playHaptic("selection");
    openCall({});
  }

  return (
    <View style={styles.launcher}>
      <View style={styles.hero}>
        <Touchable aria-label={label} disabled={!isOnline} onPress={startCall}>
          <Orb size={156} isActive={isOnline}>
            <Icon name={isOnline ? "mic" : "cloud-offline"} size={48} color="onPrimary" />
          </Orb>
        </Touchable>
        <Text aria-hidden variant="subheading" align="center">
          {label}
        </Text>
      </View>
      {isOnline && (
        <ChipRow>
          {OPENING_QUESTIONS.map((question) => (
            <Chip
              key={question}
              label={t(`questions.${question}`)}
              onPress={() => openCall({ question })}
            />
          ))}
          <Chip
            icon="create-outline"
            label={t("typeQuestion")}
            onPress={() => openCall({ input: "text" })}
          />
        </ChipRow>
      )}
      <EmergencyButton />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  launcher: { gap: 4, paddingBottom: theme.spacing.gap },
  hero: { alignItems: "center", gap: 4, paddingHorizontal: theme.spacing.screen },
}));
