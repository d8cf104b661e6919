import { BackHeader, Button, Screen } from "@neerbhoomi/ui";
import { Redirect, useLocalSearchParams, useRouter } from "expo-router";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CodeForm } from "../../components/account/CodeForm";
import { StepIntroduction } from "../../components/account/StepIntroduction";
import { usePublicApi } from "../../hooks/account/usePublicApi";
import { useAuthentication } from "../../hooks/session/useSession";
import { useLanguage } from "../../hooks/useLanguage";
import { formatPhone } from "../../services/account/phoneNumbers";

/** `digits` is the E.164 number without its "+", which a URL would turn into a space. */
type CodeParameters = { digits?: string; resendAt?: string; isLanguageChosen?: string };

export function CodeScreen() {
  const { t } = useTranslation("account");
  const { digits, resendAt, isLanguageChosen } = useLocalSearchParams<CodeParameters>();
  const { signIn } = useAuthentication();
  const router = useRouter();
  const api = usePublicApi();
  const language = useLanguage();
  const tokenRef = useRef<string | null>(null);
  const phone = `+${digits}`;

  async function verifyCode(code: string) {
    // A code works once, so the token is kept for a retry when loading the profile fails.
    const token =
      tokenRef.current ?? (await api.request("POST /auth/verify", { body: { phone, code } })).token;
    tokenRef.current = token;
    await signIn(token, { language, isExplicit: isLanguageChosen === "true" });
  }

  function returnToSignIn() {
    router.dismissTo("/sign-in");
  }

  if (!digits) return <Redirect href="/sign-in" />;
  return (
    <Screen header={<BackHeader onBack={returnToSignIn} />}>
      <StepIntroduction
        icon="chatbubble-ellipses"
        title={t("code.title")}
        message={t("code.sentTo", { phone: formatPhone(phone) })}
      />
      <View style={styles.form}>
        <CodeForm
          initialResendAt={Number(resendAt) || 0}
          sendCode={() => api.request("POST /auth/code", { body: { phone } })}
          verifyCode={verifyCode}
        />
      </View>
      <Button label={t("code.changeNumber")} variant="text" onPress={returnToSignIn} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: 20 },
});
