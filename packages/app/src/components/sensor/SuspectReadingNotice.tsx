import { Notice } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

/** For the Irrigation screen, where a sensor that is stuck on wet would zero the need every day. */
export function SuspectReadingNotice({ fieldId }: { fieldId: string }) {
  const { t } = useTranslation("sensor");
  const router = useRouter();
  return (
    <Notice
      tone="warning"
      title={t("suspect.title")}
      message={t("suspect.message")}
      action={{
        label: t("suspect.action"),
        onPress: () => router.push(`/field/${fieldId}/sensor`),
      }}
    />
  );
}
