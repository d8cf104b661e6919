import { Button, playHaptic } from "@neerbhoomi/ui";
import { useState } from "react";
import { useTranslation } from "react-i18next";

/** A stopwatch for the drum test. */
export function DrumTimer({ onMeasure }: { onMeasure: (seconds: number) => void }) {
  const { t } = useTranslation("irrigation");
  const [startTimeMs, setStartTimeMs] = useState<number | null>(null);
  const isRunning = startTimeMs !== null;

  function toggleTimer() {
    playHaptic("selection");
    setStartTimeMs(isRunning ? null : Date.now());
    if (isRunning) onMeasure(Math.round((Date.now() - startTimeMs) / 100) / 10);
  }

  return (
    <Button
      label={t(isRunning ? "setup.stopTimer" : "setup.startTimer")}
      icon={isRunning ? "stop" : "stopwatch-outline"}
      variant={isRunning ? "danger" : "tonal"}
      onPress={toggleTimer}
    />
  );
}
