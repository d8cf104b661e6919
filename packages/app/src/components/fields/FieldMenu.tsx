import { IconButton, OptionSheet } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Field } from "../../services/fields/field";
import { DeleteFieldSheet } from "./DeleteFieldSheet";

/** The button on a field's map that opens its less frequent actions. */
export function FieldMenu({ field }: { field: Field }) {
  const { t } = useTranslation(["fields", "seasons"]);
  const router = useRouter();
  const [openSheet, setOpenSheet] = useState<"menu" | "delete" | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function runAction(action: "edit" | "season" | "delete") {
    if (action === "delete") setOpenSheet("delete");
    else router.push(`/field/${field.id}/${action}`);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="onMap"
        label={t("menu.label")}
        onPress={() => setOpenSheet("menu")}
      />
      <OptionSheet
        isOpen={openSheet === "menu"}
        onClose={closeSheet}
        title={field.name}
        options={[
          { value: "edit", label: t("menu.edit"), icon: "create", tone: "primary" },
          { value: "season", label: t("seasons:title"), icon: "book", tone: "primary" },
          { value: "delete", label: t("menu.delete"), icon: "trash", tone: "danger" },
        ]}
        onSelect={runAction}
      />
      <DeleteFieldSheet field={field} isOpen={openSheet === "delete"} onClose={closeSheet} />
    </>
  );
}
