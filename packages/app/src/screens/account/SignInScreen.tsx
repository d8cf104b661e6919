import { Icon, Notice, Text } from "@neerbhoomi/ui";
import { useIsFocused, useRouter } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";
import { FarmlandHero } from "../../components/account/FarmlandHero";
import { LanguageChooser } from "../../components/account/LanguageChooser";
import { PhoneForm } from "../../components/account/PhoneForm";
import { useAuthentication } from "../../hooks/session/useSession";
import { useLanguage } from "../../hooks/useLanguage";
import type { Language } from "../../i18n/languages";
import type { CodeStatus } from "../../services/account/oneTimeCodes";

/** Keeps the error and the Send button below the phone field above the keyboard. */
const KEYBOARD_CLEARANCE = 140;

export function SignInScreen() {
  const { t, i18n } = useTranslation(["account", "common"]);
  const { endReason } = useAuthentication();
  const router = useRouter();
  const language = useLanguage();
  const isFocused = useIsFocused();
  const [isLanguageChosen, setIsLanguageChosen] = useState(false);

  function chooseLanguage(newLanguage: Language) {
    setIsLanguageChosen(true);
    void i18n.changeLanguage(newLanguage);
  }

  function openCodeScreen(phone: string, { resendAt, isLocked }: CodeStatus) {
    router.push({
      pathname: "/code",
      params: {
        digits: phone.slice(1),
        resendAt,
        isLocked: String(isLocked),
        isLanguageChosen: String(isLanguageChosen),
      },
    });
  }

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {isFocused && <StatusBar style="light" />}
      <View aria-hidden style={styles.hero}>
        <View style={styles.drawing}>
          <FarmlandHero />
        </View>
      </View>
      <View style={styles.panel}>
        <View style={styles.brand}>
          <Icon name="water" color="primary" />
          <Text variant="subheading" color="primary">
            {t("common:appName")}
          </Text>
        </View>
        <Text role="heading" variant="title">
          {t("signIn.title")}
        </Text>
        {endReason && <Notice tone="water" icon="lock-closed" message={t(`signIn.${endReason}`)} />}
        <LanguageChooser value={language} onChange={chooseLanguage} />
        <PhoneForm onCodeSent={openCodeScreen} />
        <Text variant="callout" color="textSecondary" align="center">
          {t("signIn.footnote")}
        </Text>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  hero: { flexGrow: 1, minHeight: 240 },
  // Extends below the panel, behind its rounded corners.
  drawing: { position: "absolute", top: 0, right: 0, bottom: -theme.radii.card, left: 0 },
  panel: {
    gap: 14,
    paddingTop: 24,
    paddingBottom: runtime.insets.bottom + 24,
    paddingHorizontal: theme.spacing.screen,
    borderTopLeftRadius: theme.radii.card,
    borderTopRightRadius: theme.radii.card,
    borderCurve: "continuous",
    backgroundColor: theme.colors.background,
  },
  brand: { flexDirection: "row", alignItems: "center", gap: 8 },
}));
