import { ConfirmSheet, ListGroup, ListRow, Screen, Skeleton } from "@neerbhoomi/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSensorReport } from "../../hooks/sensor/useSensorReport";
import { useSensors } from "../../hooks/sensor/useSensors";
import { useSyncServices } from "../../hooks/sensor/useSyncServices";
import { useFormatters } from "../../hooks/useFormatters";
import type { Field } from "../../services/fields/field";
import type { Sensor } from "../../services/sensor/sensor";
import { syncSensor, unpairSensor } from "../../state/sensor/sensorSync";
import { SoilCheckRequest } from "../checks/SoilCheckRequest";
import { OfflineNotice } from "../query/OfflineNotice";
import { QueryView } from "../query/QueryView";
import { WeatherCredit } from "../weather/WeatherCredit";
import { MoistureCard } from "./MoistureCard";
import { SensorChartCard } from "./SensorChartCard";
import { SensorNotices } from "./SensorNotices";
import { SensorPositionCard } from "./SensorPositionCard";
import { SensorScale } from "./SensorScale";
import { WateringQuestion } from "./WateringQuestion";

interface PairedSensorProps {
  field: Field;
  sensor: Sensor;
  header: ReactNode;
}

/** The Sensor screen of a field that has a sensor. */
export function PairedSensor({ field, sensor, header }: PairedSensorProps) {
  const { t } = useTranslation("sensor");
  const { formatPercent } = useFormatters();
  const services = useSyncServices();
  const sensorsQuery = useSensors();
  const reportQuery = useSensorReport(field.id);
  const [isUnpairing, setIsUnpairing] = useState(false);
  const fullMoisturePct = reportQuery.data?.fullMoisturePct;

  function refreshScreen() {
    void syncSensor(services, sensor);
    return Promise.all([sensorsQuery.refetch(), reportQuery.refetch()]);
  }

  return (
    <Screen header={header} onRefresh={refreshScreen}>
      <OfflineNotice query={sensorsQuery} />
      <MoistureCard sensor={sensor} report={reportQuery.data} />
      <SensorNotices sensor={sensor} exclusions={reportQuery.data?.setAside} />
      {!sensor.scale && <SensorScale sensor={sensor} />}
      <SoilCheckRequest field={field} />
      <WateringQuestion field={field} jump={reportQuery.data?.unexplainedJump} />
      {!sensor.position && <SensorPositionCard field={field} position={null} />}
      {sensor.isOnServer && (
        <QueryView
          query={reportQuery}
          hasOfflineNotice={false}
          skeleton={<Skeleton height={360} />}
        >
          {(report) => (
            <>
              <SensorChartCard field={field} report={report} />
              <WeatherCredit />
            </>
          )}
        </QueryView>
      )}
      {sensor.position && <SensorPositionCard field={field} position={sensor.position} />}
      {sensor.scale && <SensorScale sensor={sensor} />}
      <ListGroup>
        <ListRow
          icon="bluetooth"
          tone="water"
          title={sensor.name}
          subtitle={
            fullMoisturePct
              ? t("calibration", { moisture: formatPercent(fullMoisturePct) })
              : sensor.id
          }
        />
        <ListRow
          icon="unlink"
          tone="danger"
          title={t("unpair.action")}
          onPress={() => setIsUnpairing(true)}
        />
      </ListGroup>
      <ConfirmSheet
        isOpen={isUnpairing}
        onClose={() => setIsUnpairing(false)}
        title={t("unpair.title")}
        message={t("unpair.message")}
        confirmLabel={t("unpair.confirm")}
        isDestructive
        onConfirm={() => unpairSensor(services, field.id)}
      />
    </Screen>
  );
}
