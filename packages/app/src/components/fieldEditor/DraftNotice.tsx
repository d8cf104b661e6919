import { Notice } from "@neerbhoomi/ui";
import { useFocusEffect, useRouter } from "expo-router";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSession } from "../../hooks/session/useSession";
import type { Field } from "../../services/fields/field";
import { hasStoredDraft } from "../../services/fields/formDraft";

/** Offers to resume the unsaved form of `field`, or of a new field, if there is one. */
export function DraftNotice({ field }: { field?: Field }) {
  const { t } = useTranslation("fields");
  const router = useRouter();
  const { storage } = useSession();
  const [hasDraft, setHasDraft] = useState(false);
  const fieldId = field?.id;
  useFocusEffect(
    useCallback(() => setHasDraft(hasStoredDraft(storage, fieldId)), [storage, fieldId]),
  );

  if (!hasDraft) return null;
  return (
    <Notice
      tone="water"
      icon="create"
      title={field ? t("draft.edit", { name: field.name }) : t("draft.new")}
      action={{
        label: t("draft.resume"),
        onPress: () => router.push(field ? `/field/${field.id}/edit` : "/field/new"),
      }}
    />
  );
}
