import { focusManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useSensors } from "../../hooks/sensor/useSensors";
import { useSyncServices } from "../../hooks/sensor/useSyncServices";
import { getCurrentTime } from "../../services/clock";
import { cancelAllSyncs, syncSensor } from "../../state/sensor/sensorSync";

/** Soil changes slowly, and each connection drains the sensor's coin cell. */
const MIN_SYNC_INTERVAL_MS = 15 * 60_000;

/** Reads the account's sensors whenever the app opens. It never asks for a permission. */
export function SensorSync() {
  const services = useSyncServices();
  const sensors = useSensors().data ?? [];
  const sensorIds = sensors.map(({ id }) => id).join();

  const syncDueSensors = useEffectEvent(() => {
    for (const sensor of sensors) {
      const ageMs = sensor.lastSync ? getCurrentTime() - Date.parse(sensor.lastSync) : Infinity;
      if (ageMs >= MIN_SYNC_INTERVAL_MS) void syncSensor(services, sensor);
    }
  });

  useEffect(() => {
    if (!sensorIds) return;
    syncDueSensors();
    return focusManager.subscribe((isFocused) => isFocused && syncDueSensors());
  }, [sensorIds]);
  useEffect(() => cancelAllSyncs, []);

  return null;
}
