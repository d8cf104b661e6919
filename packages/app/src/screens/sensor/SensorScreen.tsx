import { BackHeader, Screen, Skeleton } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { FieldRoute } from "../../components/fields/FieldRoute";
import { QueryView } from "../../components/query/QueryView";
import { PairedSensor } from "../../components/sensor/PairedSensor";
import { SensorPairing } from "../../components/sensor/SensorPairing";
import { useSensor } from "../../hooks/sensor/useSensors";
import { useGoBack } from "../../hooks/useGoBack";
import type { Field } from "../../services/fields/field";

export function SensorScreen() {
  const { t } = useTranslation("sensor");
  return <FieldRoute title={t("title")}>{(field) => <FieldSensor field={field} />}</FieldRoute>;
}

function FieldSensor({ field }: { field: Field }) {
  const { t } = useTranslation("sensor");
  const goBack = useGoBack();
  const query = useSensor(field.id);
  const header = <BackHeader title={t("title")} subtitle={field.name} onBack={goBack} />;

  if (query.data) return <PairedSensor field={field} sensor={query.data} header={header} />;
  if (query.data === null) return <SensorPairing fieldId={field.id} header={header} />;

  const skeleton = (
    <>
      <Skeleton height={280} />
      <Skeleton height={360} />
    </>
  );
  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={skeleton}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
