import { ListGroup, ListRow } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelectedField } from "../../hooks/fields/useSelectedField";
import type { Field } from "../../services/fields/fieldOverlay";
import { ChangeCropSheet } from "../seasons/ChangeCropSheet";

export function FieldActions({ field }: { field: Field }) {
  const { t } = useTranslation("satellite");
  const router = useRouter();
  const { selectField } = useSelectedField();
  const [isChangingCrop, setIsChangingCrop] = useState(false);

  function openIrrigation() {
    selectField(field.id);
    router.dismissTo("/");
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={t("actions.irrigation")}
          icon="water"
          tone="water"
          onPress={openIrrigation}
        />
        <ListRow
          title={t("actions.sensor")}
          icon="bluetooth"
          tone="water"
          onPress={() => router.push(`/field/${field.id}/sensor`)}
        />
        <ListRow
          title={t("actions.changeCrop")}
          icon="leaf"
          tone="primary"
          onPress={() => setIsChangingCrop(true)}
        />
      </ListGroup>
      <ChangeCropSheet
        field={field}
        isOpen={isChangingCrop}
        onClose={() => setIsChangingCrop(false)}
      />
    </>
  );
}
