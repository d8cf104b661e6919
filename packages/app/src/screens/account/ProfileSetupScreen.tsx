import { BackHeader, Button, FormField, playHaptic, Screen } from "@neerbhoomi/ui";
import { useFormik } from "formik";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInput } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AreaUnitChooser } from "../../components/account/AreaUnitChooser";
import { LanguageChooser } from "../../components/account/LanguageChooser";
import { NameField } from "../../components/account/NameField";
import { StepIntroduction } from "../../components/account/StepIntroduction";
import { useAuthentication } from "../../hooks/session/useSession";
import { useUpdateUser } from "../../hooks/session/useUpdateUser";
import { useUser } from "../../hooks/session/useUser";
import { isAreaPreferenceComplete } from "../../i18n/areaUnits";

export function ProfileSetupScreen() {
  const { t } = useTranslation("account");
  const { signOut } = useAuthentication();
  const user = useUser();
  const updateUser = useUpdateUser();
  const nameInputRef = useRef<TextInput>(null);
  const bighaInputRef = useRef<TextInput>(null);
  const form = useFormik({
    initialValues: {
      name: "",
      area: { areaUnit: user.areaUnit, bighasPerAcre: user.bighasPerAcre },
    },
    // Focusing an invalid input scrolls its error into view.
    onSubmit: async ({ name, area }) => {
      if (name.trim() === "") return nameInputRef.current?.focus();
      if (!isAreaPreferenceComplete(area)) return bighaInputRef.current?.focus();
      playHaptic("success");
      updateUser({ name: name.trim(), ...area });
    },
  });
  const isSubmitted = form.submitCount > 0;

  return (
    <Screen
      header={<BackHeader onBack={signOut} />}
      footer={<Button label={t("profile.save")} onPress={form.submitForm} />}
    >
      <StepIntroduction icon="person" title={t("profile.title")} message={t("profile.subtitle")} />
      <View style={styles.form}>
        <NameField
          ref={nameInputRef}
          value={form.values.name}
          onChange={form.handleChange("name")}
          isSubmitted={isSubmitted}
        />
        <FormField label={t("profile.language")}>
          <LanguageChooser
            value={user.language}
            onChange={(language) => updateUser({ language })}
          />
        </FormField>
        <AreaUnitChooser
          value={form.values.area}
          onChange={(area) => form.setFieldValue("area", area)}
          isSubmitted={isSubmitted}
          bighaInputRef={bighaInputRef}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: 20 },
});
