import { BackHeader, Button, Screen } from "@neerbhoomi/ui";
import { Redirect, useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AccountCheck, type AccountQuestion } from "../../components/account/AccountCheck";
import { CodeForm } from "../../components/account/CodeForm";
import { StepIntroduction } from "../../components/account/StepIntroduction";
import { useCodeVerification } from "../../hooks/account/useCodeVerification";
import { usePublicApi } from "../../hooks/account/usePublicApi";
import { usePlatform } from "../../hooks/usePlatform";
import { hasErrorCode } from "../../services/account/oneTimeCodes";
import { formatPhone } from "../../services/account/phoneNumbers";

/** `digits` is the E.164 number without its "+", which a URL would turn into a space. */
type CodeParameters = Partial<
  Record<"digits" | "resendAt" | "isLocked" | "isLanguageChosen", string>
>;

export function CodeScreen() {
  const { t } = useTranslation("account");
  const { digits, resendAt, isLocked, isLanguageChosen } = useLocalSearchParams<CodeParameters>();
  const { smsCode } = usePlatform();
  const router = useRouter();
  const api = usePublicApi();
  const phone = `+${digits}`;
  const status = { resendAt: Number(resendAt) || 0, isLocked: isLocked === "true" };
  const signInWithCode = useCodeVerification(phone, isLanguageChosen === "true");
  const [check, setCheck] = useState<{ code: string; question: AccountQuestion }>();

  function verifyCode(code: string) {
    return signInWithCode(code).catch((error: unknown) => {
      if (!hasErrorCode(error, "account_check_required")) throw error;
      setCheck({ code, question: error.details.question as AccountQuestion });
    });
  }

  function returnToSignIn() {
    router.dismissTo("/sign-in");
  }

  if (!digits) return <Redirect href="/sign-in" />;
  if (check) {
    return (
      <Screen header={<BackHeader onBack={returnToSignIn} />}>
        <AccountCheck
          question={check.question}
          submitProof={(proof) => signInWithCode(check.code, proof)}
          onRequestCode={returnToSignIn}
        />
      </Screen>
    );
  }
  return (
    <Screen header={<BackHeader onBack={returnToSignIn} />}>
      <StepIntroduction
        icon="chatbubble-ellipses"
        title={t("code.title")}
        message={t(status.isLocked ? "code.forPhone" : "code.sentTo", {
          phone: formatPhone(phone),
        })}
      />
      <View style={styles.form}>
        <CodeForm
          smsCode={smsCode}
          initialStatus={status}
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
