import { ListGroup, ListRow } from "@neerbhoomi/ui";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSoilCheckAdvice } from "../../hooks/checks/useSoilCheckAdvice";
import { useSelectedField } from "../../hooks/fields/useSelectedField";
import type { Field } from "../../services/fields/field";
import { isFieldEmpty } from "../../services/seasons/season";
import { SoilCheckSheet } from "../checks/SoilCheckSheet";
import { ReportSheet } from "../report/ReportSheet";
import { ChangeCropSheet } from "../seasons/ChangeCropSheet";
import { SeasonLink } from "../seasons/SeasonLink";

export function FieldActions({ field }: { field: Field }) {
  const { t } = useTranslation(["satellite", "ar", "insights", "report"]);
  const router = useRouter();
  const { selectField } = useSelectedField();
  const [isChangingCrop, setIsChangingCrop] = useState(false);
  const isPonded = useSoilCheckAdvice(field)?.isPonded;
  const [isChecking, setIsChecking] = useState(false);
  const [isReportOpen, setIsReportOpen] = useState(false);
  const hasCrop = !isFieldEmpty(field);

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
        <SeasonLink fieldId={field.id} />
        {hasCrop && !isPonded && (
          <ListRow
            title={t("insights:soilCheck.action")}
            icon="hand-left"
            tone="warning"
            onPress={() => setIsChecking(true)}
          />
        )}
        <ListRow
          title={t("actions.sensor")}
          icon="bluetooth"
          tone="water"
          onPress={() => router.push(`/field/${field.id}/sensor`)}
        />
        {hasCrop && (
          <ListRow
            title={t("ar:title")}
            subtitle={t("ar:description")}
            icon="camera"
            tone="primary"
            onPress={() => router.push(`/field/${field.id}/ar`)}
          />
        )}
        <ListRow
          title={t("report:title")}
          subtitle={t("report:description")}
          icon="document-text"
          tone="primary"
          onPress={() => setIsReportOpen(true)}
        />
        {hasCrop && (
          <ListRow
            title={t("actions.changeCrop")}
            icon="leaf"
            tone="primary"
            onPress={() => setIsChangingCrop(true)}
          />
        )}
      </ListGroup>
      <SoilCheckSheet field={field} isOpen={isChecking} onClose={() => setIsChecking(false)} />
      <ReportSheet field={field} isOpen={isReportOpen} onClose={() => setIsReportOpen(false)} />
      <ChangeCropSheet
        field={field}
        isOpen={isChangingCrop}
        onClose={() => setIsChangingCrop(false)}
      />
    </>
  );
}
