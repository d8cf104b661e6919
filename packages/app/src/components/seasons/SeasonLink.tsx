import { ListRow } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

/** The row that opens a field's Season screen. */
export function SeasonLink({ fieldId, subtitle }: { fieldId: string; subtitle?: string }) {
  const { t } = useTranslation("seasons");
  const router = useRouter();
  return (
    <ListRow
      icon="book"
      tone="primary"
      title={t("title")}
      subtitle={subtitle ?? t("description")}
      onPress={() => router.push(`/field/${fieldId}/season`)}
    />
  );
}
