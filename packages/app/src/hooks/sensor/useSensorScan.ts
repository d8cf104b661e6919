import { focusManager } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { Advertisement } from "../../services/platform/bluetooth";
import { identifySensor, type NearbySensor } from "../../services/sensor/discovery";
import type { BluetoothProblem } from "../../state/sensor/syncStatus";
import { usePlatform } from "../usePlatform";

type ScanStatus = "idle" | "scanning" | "finished" | BluetoothProblem;

export interface SensorScan {
  status: ScanStatus;
  /** In the order of discovery, so that a row never moves under the finger. */
  sensors: NearbySensor[];
  startScan(): Promise<void>;
  stopScan(): void;
}

export function useSensorScan(): SensorScan {
  const { bluetooth } = usePlatform();
  const [status, setStatus] = useState<ScanStatus>("idle");
  const [sensors, setSensors] = useState<NearbySensor[]>([]);
  const controllerRef = useRef<AbortController>(null);

  function addSensor(advertisement: Advertisement) {
    const sensor = identifySensor(advertisement);
    if (!sensor) return;
    setSensors((known) =>
      known.some(({ deviceId }) => deviceId === sensor.deviceId) ? known : [...known, sensor],
    );
  }

  function stopScan() {
    controllerRef.current?.abort();
  }

  async function scanIfReady() {
    stopScan();
    const controller = new AbortController();
    controllerRef.current = controller;
    const state = await bluetooth.getState();
    if (state !== "ready") return setStatus(state);
    setSensors([]);
    setStatus("scanning");
    // A scan fails when Bluetooth is switched off, which the state then shows.
    await bluetooth.scan(addSensor, controller.signal).catch(() => {});
    const finalState = await bluetooth.getState();
    if (controllerRef.current !== controller) return;
    setStatus(finalState === "ready" ? "finished" : finalState);
  }

  async function startScan() {
    await bluetooth.requestPermission();
    await scanIfReady();
  }

  const resumeAfterSettings = useEffectEvent((isFocused: boolean) => {
    if (isFocused && !["idle", "scanning", "finished"].includes(status)) void scanIfReady();
  });
  useEffect(() => focusManager.subscribe((isFocused) => resumeAfterSettings(isFocused)), []);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return { status, sensors, startScan, stopScan };
}
