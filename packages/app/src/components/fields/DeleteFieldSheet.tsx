import { ConfirmSheet, useToast } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";
import { usePumpActions } from "../../hooks/farm/usePumpActions";
import { useQueue } from "../../hooks/queue/useQueue";
import type { Field } from "../../services/fields/field";

interface DeleteFieldSheetProps {
  field: Field;
  isOpen: boolean;
  onClose: () => void;
}

export function DeleteFieldSheet({ field, isOpen, onClose }: DeleteFieldSheetProps) {
  const { t } = useTranslation("fields");
  const router = useRouter();
  const queue = useQueue();
  const showToast = useToast();
  const { removeTimer } = usePumpActions();

  function deleteField() {
    queue.enqueue("DELETE /fields/{fieldId}", { path: { fieldId: field.id } });
    removeTimer(field.id);
    onClose();
    router.dismissTo("/fields");
    showToast({ message: t("delete.done", { name: field.name }) });
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("delete.title", { name: field.name })}
      message={t("delete.message")}
      confirmLabel={t("menu.delete")}
      onConfirm={deleteField}
      isDestructive
    />
  );
}
