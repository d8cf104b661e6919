import { Button, GradientCard, IconButton, playHaptic, Sheet, Text } from "@neerbhoomi/ui";
import { useFormik } from "formik";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useUpdateUser } from "../../hooks/session/useUpdateUser";
import { useUser } from "../../hooks/session/useUser";
import { formatPhone } from "../../services/account/phoneNumbers";
import { NameField } from "../account/NameField";

export function ProfileCard() {
  const { t } = useTranslation(["settings", "common"]);
  const user = useUser();
  const updateUser = useUpdateUser();
  const [isEditing, setIsEditing] = useState(false);
  // The form outlives the sheet, so closing the sheet by accident keeps what was typed.
  const form = useFormik({
    initialValues: { name: user.name },
    enableReinitialize: true,
    onSubmit: async ({ name }) => {
      if (name.trim() === "") return;
      playHaptic("success");
      updateUser({ name: name.trim() });
      setIsEditing(false);
    },
  });
  const [initial] = user.name.toUpperCase();

  return (
    <>
      <GradientCard gradient="crop">
        <View style={styles.row}>
          <View aria-hidden style={styles.avatar}>
            <Text variant="heading" color="onGradient" maxFontSizeMultiplier={1}>
              {initial}
            </Text>
          </View>
          <View style={styles.texts}>
            <Text variant="heading" color="onGradient" maxFontSizeMultiplier={1.15}>
              {user.name}
            </Text>
            <Text color="onGradientSecondary" maxFontSizeMultiplier={1.15}>
              {formatPhone(user.phone)}
            </Text>
          </View>
          <IconButton
            icon="pencil"
            variant="onGradient"
            label={t("editName")}
            onPress={() => setIsEditing(true)}
          />
        </View>
      </GradientCard>
      <Sheet
        isOpen={isEditing}
        onClose={() => setIsEditing(false)}
        title={t("editName")}
        footer={<Button label={t("common:actions.save")} onPress={form.submitForm} />}
      >
        <NameField
          value={form.values.name}
          onChange={form.handleChange("name")}
          isSubmitted={form.submitCount > 0}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  avatar: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radii.full,
    backgroundColor: theme.colors.gradientOverlay,
  },
  texts: { flex: 1 },
}));
