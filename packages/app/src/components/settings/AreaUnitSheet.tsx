import { Button, playHaptic, Sheet } from "@neerbhoomi/ui";
import { useFormik } from "formik";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { useUpdateUser } from "../../hooks/session/useUpdateUser";
import { useUser } from "../../hooks/session/useUser";
import { isAreaPreferenceComplete } from "../../i18n/areaUnits";
import { AreaUnitChooser } from "../account/AreaUnitChooser";

export function AreaUnitSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation(["settings", "common"]);
  const { areaUnit, bighasPerAcre } = useUser();
  const updateUser = useUpdateUser();
  const bighaInputRef = useRef<TextInput>(null);
  const form = useFormik({
    initialValues: { areaUnit, bighasPerAcre },
    enableReinitialize: true,
    onSubmit: async (preference) => {
      // Focusing the invalid input scrolls its error into view.
      if (!isAreaPreferenceComplete(preference)) return bighaInputRef.current?.focus();
      playHaptic("success");
      updateUser(preference);
      onClose();
    },
  });

  function discardChoice() {
    form.resetForm();
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={discardChoice}
      title={t("areaUnit")}
      footer={<Button label={t("common:actions.save")} onPress={form.submitForm} />}
    >
      <AreaUnitChooser
        value={form.values}
        onChange={(preference) => form.setValues(preference)}
        isSubmitted={form.submitCount > 0}
        bighaInputRef={bighaInputRef}
      />
    </Sheet>
  );
}
